import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "../context/BrandThemeProvider";

/** Keeps every screen clear of a camera cutout or navigation bar in landscape. */
export function HorizontalSafeArea({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.container}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.background },
  }),
);
