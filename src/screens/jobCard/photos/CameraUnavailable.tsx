import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { useAdapters } from "../../../context/AdaptersContext";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useFeedback } from "../../../context/FeedbackProvider";

export type UnavailableReason =
  "jobLocked" | "permissionDenied" | "startFailed";

interface Props {
  reason: UnavailableReason;
  onRetry(): void;
}

export function CameraUnavailable({ reason, onRetry }: Props) {
  const styles = useStyles();
  const { camera } = useAdapters();
  const { showError } = useFeedback();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {reason === "jobLocked" && (
        <EmptyState
          icon="lock-closed-outline"
          title="This job has just been invoiced"
          message="You can add more photos once the front desk reopens it."
        />
      )}
      {reason === "permissionDenied" && (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Allow the camera in Settings to take photos for job cards."
          action={{
            label: "Open Settings",
            icon: "settings-outline",
            onPress: () => camera.openSystemSettings().catch(showError),
          }}
        />
      )}
      {reason === "startFailed" && (
        <EmptyState
          icon="alert-circle-outline"
          title="The camera didn’t start"
          message="Close other apps that use it, or choose a photo from your library."
          action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.surface },
    content: { flexGrow: 1 },
  }),
);
