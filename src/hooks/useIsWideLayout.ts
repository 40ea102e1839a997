import { useWindowDimensions } from "react-native";

const MIN_WIDE_LAYOUT_WIDTH = 900;

/** Whether a list and its detail fit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
