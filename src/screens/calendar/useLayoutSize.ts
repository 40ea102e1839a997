import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is the window's until measured, and its `onLayout`. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers can report a size of zero.
    if (layout.width > 0) setSize(layout);
  }

  return [size, handleLayout];
}
