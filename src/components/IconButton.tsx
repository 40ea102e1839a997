import { StyleSheet } from "react-native";

import type { ColorName } from "../theme/createTheme";
import { sizes } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  color = "muted",
  size = 24,
  style,
  ...touchableProps
}: Props) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
