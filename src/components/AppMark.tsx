import Svg, { Path, Rect } from "react-native-svg";

import { useBrandTheme } from "../context/BrandThemeProvider";
import type { ColorName } from "../theme/createTheme";

const CAR_PATH =
  "M37 17h22a6 6 0 0 1 5.6 3.9L68.5 31A7 7 0 0 1 73 37.5V52a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3v-3H33v3a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3V37.5a7 7 0 0 1 4.5-6.5l3.9-10.1A6 6 0 0 1 37 17zm-.5 5-3 8.5h29l-3-8.5zM32 36.5a3.3 3.3 0 1 0 0 6.6 3.3 3.3 0 0 0 0-6.6zm32 0a3.3 3.3 0 1 0 0 6.6 3.3 3.3 0 0 0 0-6.6z";

export function AppMark({ size, color }: { size: number; color: ColorName }) {
  const { colors } = useBrandTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill={colors[color]}
      aria-hidden
    >
      <Rect x={6} y={12} width={11} height={74} rx={4} />
      <Rect x={79} y={12} width={11} height={74} rx={4} />
      <Rect x={12} y={58} width={72} height={8} />
      <Path fillRule="evenodd" d={CAR_PATH} />
    </Svg>
  );
}
