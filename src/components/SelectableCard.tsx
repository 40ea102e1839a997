import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { radii, spacing } from "../theme/tokens";
import { Card } from "./Card";
import { Touchable } from "./Touchable";

interface Props {
  /** True while the item is open beside the list. */
  isSelected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An item of a `SearchResultList`. */
export function SelectableCard({
  isSelected,
  onPress,
  style,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.item}>
      <Card style={style}>{children}</Card>
      {isSelected && <View style={styles.outline} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    item: { marginBottom: spacing.md },
    outline: {
      position: "absolute",
      inset: 0,
      borderWidth: 2,
      borderRadius: radii.card,
      borderColor: colors.link,
      pointerEvents: "none",
    },
  }),
);
