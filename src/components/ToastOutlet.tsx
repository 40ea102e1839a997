import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";

import { createStylesHook } from "../context/BrandThemeProvider";
import {
  type Toast,
  useCurrentToast,
  useFeedback,
  useToastOffset,
} from "../context/FeedbackProvider";
import { useTopModalId } from "../context/ModalStackProvider";
import { useWindowInsets } from "../context/WindowInsetsProvider";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { radii, shadows, sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

// Clears a screen's footer or the tab bar.
const BOTTOM_OFFSET = 88;
// A detail pane's footer is above the tab bar, so this clears both.
const WIDE_BOTTOM_OFFSET = 146;

/** The app's root and each modal have an outlet. Only the topmost shows the toast. */
export function ToastOutlet({ modalId }: { modalId?: string }) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const baseOffset = useIsWideLayout() ? WIDE_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const bottomOffset = baseOffset + useToastOffset();
  const toast = useCurrentToast();
  const isTopmost = useTopModalId() === modalId;
  if (!toast || !isTopmost) return null;

  const toastView = <ToastView key={toast.message} toast={toast} />;
  // A modal's fields and buttons are at the bottom, so its toast is at the top.
  return modalId ? (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      {toastView}
    </View>
  ) : (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + bottomOffset }]}
    >
      {toastView}
    </KeyboardStickyView>
  );
}

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { hideToast } = useFeedback();

  function handleActionPress(): void {
    hideToast();
    toast.action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
      <Pressable
        accessibilityHint="Dismisses this message"
        onPress={hideToast}
        style={styles.message}
      >
        <AppText variant="detail" color="white">
          {toast.message}
        </AppText>
      </Pressable>
      {toast.action && (
        <TextButton
          color="white"
          label={toast.action.label}
          onPress={handleActionPress}
        />
      )}
    </Animated.View>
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
