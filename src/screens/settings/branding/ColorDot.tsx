import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../../../context/BrandThemeProvider";
import { radii } from "../../../theme/tokens";

export function ColorDot({ color, size }: { color: string; size: number }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: color },
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    dot: {
      borderWidth: 1,
      borderRadius: radii.pill,
      borderColor: colors.fieldBorder,
    },
  }),
);
