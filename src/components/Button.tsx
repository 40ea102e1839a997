import { ActivityIndicator, StyleSheet } from "react-native";

import { useBrandTheme } from "../context/BrandThemeProvider";
import type { ColorName } from "../theme/createTheme";
import { radii, sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const BORDER_WIDTH = 1;

const VARIANTS = {
  primary: { background: "brand", foreground: "onBrand" },
  secondary: { background: "tint", foreground: "link" },
  destructive: { background: "dangerBackground", foreground: "danger" },
  timer: { background: "timerStart", foreground: "white" },
  onTimer: { background: "white", foreground: "timerEnd" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isLoading,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useBrandTheme();
  const { background, foreground } = VARIANTS[variant];
  const border = variant === "primary" ? "brandBorder" : background;
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      )}
      {!isLoading && icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
