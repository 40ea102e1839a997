import { StyleSheet } from "react-native";

import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { useToastClearance } from "../hooks/useToastClearance";
import { radii, shadows, sizes, spacing } from "../theme/tokens";
import { Button } from "./Button";

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.mainAction + spacing.xxl;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  // In a wide layout, toasts already clear a footer, which is taller than this button.
  useToastClearance(useIsWideLayout() ? 0 : sizes.mainAction);
  return (
    <Button icon="add" label={label} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
