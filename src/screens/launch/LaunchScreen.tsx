import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppMark } from "../../components/AppMark";
import { BrandGradient } from "../../components/BrandGradient";
import { spacing } from "../../theme/tokens";

/** Continues the splash screen while the session and the database open. */
export function LaunchScreen({ children }: { children?: ReactNode }) {
  return (
    <BrandGradient glowHeight={280} glowColor="highlight" style={styles.screen}>
      <AppMark size={96} color="onBrand" />
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
