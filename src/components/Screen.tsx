import type { ReactNode } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../context/BrandThemeProvider";
import { sizes, spacing } from "../theme/tokens";

// Keeps a focused field and its error clear of the footer above the keyboard.
const FOCUSED_FIELD_OFFSET = 140;

export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** A scrolling column of cards. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        styles.content,
        { paddingBottom: spacing.lg + insets.bottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

/** A screen's main actions, fixed above the home bar or the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.footer, { paddingBottom }]}>
        <View style={[styles.column, styles.actions]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
      width: "100%",
      maxWidth: sizes.maxContentWidth,
      alignSelf: "center",
      paddingHorizontal: spacing.lg,
    },
    content: { flexGrow: 1, paddingTop: spacing.lg, gap: spacing.md },
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    actions: { flexDirection: "row", gap: spacing.sm },
  }),
);
