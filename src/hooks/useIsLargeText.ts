import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size is too large for controls to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
