import { StyleSheet, View, type ViewProps } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { spacing } from "../theme/tokens";
import { Button, type ButtonProps } from "./Button";

// Fits an icon and a ten-letter word at 200% text.
const LARGE_TEXT_BUTTON_WIDTH = 240;

/** The buttons of a screen's or sheet's footer. Large text wraps them onto more rows. */
export function FooterRow({ style, ...viewProps }: ViewProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.row, isLargeText && styles.largeTextRow, style]}
      {...viewProps}
    />
  );
}

/** A button that shares the width of a `FooterRow` with its siblings. */
export function FooterButton(buttonProps: ButtonProps) {
  const isLargeText = useIsLargeText();
  return (
    <Button
      {...buttonProps}
      style={isLargeText ? styles.largeTextButton : styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  largeTextRow: { flexWrap: "wrap" },
  button: { flex: 1 },
  largeTextButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: LARGE_TEXT_BUTTON_WIDTH,
  },
});
