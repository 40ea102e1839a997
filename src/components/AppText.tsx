import { StyleSheet, Text, type TextProps } from "react-native";

import { useBrandTheme } from "../context/BrandThemeProvider";
import type { ColorName } from "../theme/createTheme";
import { typography } from "../theme/tokens";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Gives digits equal widths, for money and time. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useBrandTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
