import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { createContext, type ReactNode, type Ref, use, useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useToastClearance } from "../hooks/useToastClearance";
import { sizes, spacing } from "../theme/tokens";
import { FooterRow } from "./FooterButton";

// Measured from the caret. Keeps the error or button under a field clear of the footer.
const FOCUSED_FIELD_OFFSET = 172;

/** Limits the width of `ScreenContent` and `ScreenFooter`. */
export const MaxContentWidthContext = createContext<number>(
  sizes.maxContentWidth,
);

export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** A scrolling column of cards. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = use(MaxContentWidthContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        styles.content,
        { maxWidth, paddingBottom: spacing.lg + insets.bottom },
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
  const maxWidth = use(MaxContentWidthContext);
  // Inside a tab, the keyboard covers the tab bar before it reaches the footer.
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const isInNavigator = use(NavigationContext) !== undefined;
  const [rowHeight, setRowHeight] = useState<number>(sizes.mainAction);
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight + paddingBottom - spacing.md }}
    >
      <View style={[styles.footer, { paddingBottom }]}>
        <FooterRow
          onLayout={({ nativeEvent }) =>
            setRowHeight(Math.round(nativeEvent.layout.height))
          }
          style={[styles.column, { maxWidth }]}
        >
          {children}
        </FooterRow>
      </View>
      {isInNavigator && <FooterToastClearance rowHeight={rowHeight} />}
    </KeyboardStickyView>
  );
}

/** Toasts already clear one line of buttons. This adds the height of wrapped lines. */
function FooterToastClearance({ rowHeight }: { rowHeight: number }) {
  useToastClearance(Math.max(rowHeight - sizes.mainAction, 0));
  return null;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
      width: "100%",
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
  }),
);
