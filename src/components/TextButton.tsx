import { StyleSheet } from "react-native";

import type { ColorName } from "../theme/createTheme";
import { sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = "link",
  style,
  ...touchableProps
}: Props) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="detailStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
