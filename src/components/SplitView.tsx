import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { createStylesHook } from "../context/BrandThemeProvider";
import { useIsWideLayout } from "../hooks/useIsWideLayout";

/** A tab's list, with `detail` beside it in a wide layout. */
export function SplitView({
  list,
  detail,
}: {
  list: ReactNode;
  detail: ReactNode;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    // The tab bar below already clears the home bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.fullPane}>{list}</View>
        {isWide && <View style={styles.fullPane}>{detail}</View>}
      </View>
    </SafeAreaInsetsContext>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    listPane: {
      width: 390,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    fullPane: { flex: 1 },
  }),
);
