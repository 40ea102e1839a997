import { StyleSheet, View, type ViewProps } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { radii, shadows, spacing } from "../theme/tokens";

interface Props extends ViewProps {
  /** Leave it off for rows, which bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
      overflow: "hidden",
    },
    padded: { padding: spacing.lg, gap: spacing.md },
  }),
);
