import Ionicons from "@expo/vector-icons/Ionicons";

import { useBrandTheme } from "../context/BrandThemeProvider";
import type { ColorName } from "../theme/createTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = "text" }: Props) {
  const { colors } = useBrandTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
