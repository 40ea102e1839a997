import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { TextButton } from "../../components/TextButton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useFeedback } from "../../context/FeedbackProvider";
import { useSessionManager } from "../../context/SessionProvider";
import { useManualSync, useSyncStatus } from "../../hooks/useSync";
import { radii, spacing } from "../../theme/tokens";
import { LaunchScreen } from "./LaunchScreen";

export function FirstSyncScreen() {
  const isOffline = useSyncStatus("connection") === "offline";
  return (
    <LaunchScreen>
      {isOffline ? <OfflineMessage /> : <DownloadProgress />}
    </LaunchScreen>
  );
}

function DownloadProgress() {
  const styles = useStyles();
  const progress = useSyncStatus("pullProgress");
  const percent = progress
    ? Math.round(
        (100 * progress.loadedCount) /
          (progress.loadedCount + progress.remainingCount),
      )
    : 0;
  return (
    <>
      <AppText
        variant="heading"
        color="onBrand"
        role="heading"
        style={styles.text}
      >
        Getting your workshop ready
      </AppText>
      <View
        accessible
        role="progressbar"
        accessibilityLabel="Download progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="detail" color="onBrand" style={styles.text}>
        Copying your jobs to this device, so they open even without a signal.
      </AppText>
    </>
  );
}

function OfflineMessage() {
  const styles = useStyles();
  const sessionManager = useSessionManager();
  const { showError } = useFeedback();
  const { isSyncing, syncNow } = useManualSync();
  return (
    <>
      <AppText
        variant="heading"
        color="onBrand"
        role="heading"
        style={styles.text}
      >
        Connect to finish setting up
      </AppText>
      <AppText variant="detail" color="onBrand" style={styles.text}>
        This device needs a connection to copy your jobs. It will carry on from
        where it stopped.
      </AppText>
      <Button
        variant="secondary"
        icon="refresh"
        label="Try again"
        isLoading={isSyncing}
        onPress={syncNow}
        style={styles.button}
      />
      <TextButton
        color="onBrand"
        label="Sign out"
        onPress={() => sessionManager.signOut().catch(showError)}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    text: { maxWidth: 320, textAlign: "center" },
    track: {
      width: 240,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.brandOverlay,
    },
    bar: {
      minWidth: 16,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.onBrand,
    },
    button: { paddingHorizontal: spacing.xl },
  }),
);
