import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { useAdapters } from "../../../context/AdaptersContext";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useFeedback } from "../../../context/FeedbackProvider";

interface Props {
  isPermissionDenied: boolean;
  onRetry(): void;
}

export function CameraUnavailable({ isPermissionDenied, onRetry }: Props) {
  const styles = useStyles();
  const { camera } = useAdapters();
  const { showError } = useFeedback();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {isPermissionDenied ? (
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
      ) : (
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
