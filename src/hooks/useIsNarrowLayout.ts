import { useWindowDimensions } from "react-native";

const MIN_REGULAR_LAYOUT_WIDTH = 360;

/** Whether the window, at the user's font scale, is too narrow for secondary labels. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;
}
