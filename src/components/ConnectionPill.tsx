import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useDelayedFlag } from "../hooks/useDelayedFlag";
import { useIsNarrowLayout } from "../hooks/useIsNarrowLayout";
import { useSyncStatus } from "../hooks/useSync";
import { radii, spacing } from "../theme/tokens";
import { joinDetails } from "../utils/formatText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface ConnectionSummary {
  label: string;
  /** Replaces `label` in a narrow layout. */
  shortLabel?: string;
  icon?: IconName;
}

function useConnectionSummary(): ConnectionSummary {
  const connection = useSyncStatus("connection");
  const pendingCount = useSyncStatus("pendingCount");
  const pullProgress = useSyncStatus("pullProgress");
  const isBusy = useDelayedFlag(pendingCount > 0 || pullProgress !== null);
  if (connection === "offline") {
    return {
      icon: "cloud-offline",
      label: joinDetails(
        "Offline",
        pendingCount > 0 && `${pendingCount} waiting`,
      ),
      shortLabel: joinDetails(
        "Offline",
        pendingCount > 0 && String(pendingCount),
      ),
    };
  }
  return connection === "connecting" || isBusy
    ? { icon: "sync", label: "Syncing" }
    : { label: "Live" };
}

export function ConnectionPill({ isCompact }: { isCompact?: boolean }) {
  const styles = useStyles();
  const { label, shortLabel = label, icon } = useConnectionSummary();
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      accessible
      role="status"
      accessibilityLabel={`Connection: ${label}`}
      style={styles.pill}
    >
      {icon ? (
        <Icon name={icon} size={14} color="onBrand" />
      ) : (
        <View style={styles.dot} />
      )}
      {!isCompact && (
        <AppText
          variant="captionStrong"
          color="onBrand"
          maxFontSizeMultiplier={1.3}
        >
          {isNarrow ? shortLabel : label}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    pill: {
      minHeight: 26,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.brandOverlay,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.onlineIndicator,
    },
  }),
);
