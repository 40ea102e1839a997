import type { ColorName } from "../theme/createTheme";
import { IconButton } from "./IconButton";
import type { TouchableProps } from "./Touchable";

export function CloseButton(
  buttonProps: TouchableProps & { color?: ColorName },
) {
  return (
    <IconButton
      icon="close"
      size={26}
      accessibilityLabel="Close"
      {...buttonProps}
    />
  );
}
