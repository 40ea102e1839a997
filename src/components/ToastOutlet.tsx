import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useCurrentToast, useFeedback } from "../context/FeedbackProvider";
import { radii, shadows, sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

// Clears a screen's footer or the tab bar.
const BOTTOM_OFFSET = 88;

export function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const { hideToast } = useFeedback();
  if (!toast) return null;

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        key={toast.message}
        entering={FadeInDown.duration(180)}
        style={styles.toast}
      >
        <AppText variant="detail" color="white" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <TextButton
            color="white"
            label={toast.action.label}
            onPress={handleActionPress}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: {
      position: "absolute",
      left: spacing.lg,
      right: spacing.lg,
      alignItems: "center",
      pointerEvents: "box-none",
    },
    toast: {
      width: "100%",
      maxWidth: 480,
      minHeight: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.inverse,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: spacing.md },
  }),
);
