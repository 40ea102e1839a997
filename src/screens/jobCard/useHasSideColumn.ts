import { useWindowDimensions } from "react-native";

// Fits the job list, the parts with their price inputs, and the totals.
const MIN_WINDOW_WIDTH = 1080;

/** Whether the card, at the user's font scale, has room for its second column. */
export function useHasSideColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH;
}
