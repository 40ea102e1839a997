import { useCallback } from "react";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  clamp,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type DragPointer, GRID_HEIGHT } from "./gridGeometry";

const VERTICAL_EDGE_SIZE = 56;
const HORIZONTAL_EDGE_SIZE = 32;
const PAGE_CHANGE_EDGE_SIZE = 16;
const MAX_SCROLL_POINTS_PER_MS = 0.5;
const PAGE_CHANGE_DELAY_MS = 700;

/** The visible part of the time grid's columns. */
export interface GridViewport {
  width: number;
  height: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  columnOffset: SharedValue<number>;
  overflowWidth: number;
  scrollByPages(pageCount: number): void;
}

/** Returns points per millisecond, which is zero further than `edgeSize` from both ends. */
function calculateEdgeVelocity(
  position: number,
  length: number,
  edgeSize: number,
): number {
  "worklet";
  const edgeDepth = position - clamp(position, edgeSize, length - edgeSize);
  return clamp(edgeDepth / edgeSize, -1, 1) * MAX_SCROLL_POINTS_PER_MS;
}

/** Scrolls the hours or columns, or changes the period, while `pointer` is at an edge. */
export function useEdgeScrolling(
  pointer: SharedValue<DragPointer>,
  {
    width,
    height,
    scrollRef,
    scrollOffset,
    columnOffset,
    overflowWidth,
    scrollByPages,
  }: GridViewport,
): void {
  const edgeDurationMs = useSharedValue(0);

  // A new callback would restart the frame timer on every render.
  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame: elapsedMs }: FrameInfo) => {
      "worklet";
      const { x, y, hasMoved } = pointer.get();
      if (!hasMoved || !elapsedMs) return;

      const velocityY = calculateEdgeVelocity(y, height, VERTICAL_EDGE_SIZE);
      if (velocityY !== 0) {
        const maxOffsetY = GRID_HEIGHT - height + VERTICAL_EDGE_SIZE;
        const offsetY = scrollOffset.get() + velocityY * elapsedMs;
        scrollTo(scrollRef, 0, clamp(offsetY, 0, maxOffsetY), false);
      }

      const velocityX = calculateEdgeVelocity(x, width, HORIZONTAL_EDGE_SIZE);
      const offsetX = clamp(
        columnOffset.get() + velocityX * elapsedMs,
        0,
        overflowWidth,
      );
      const isScrollingColumns = offsetX !== columnOffset.get();
      columnOffset.set(offsetX);

      const isAtSide = x < 0 || x > width - PAGE_CHANGE_EDGE_SIZE;
      edgeDurationMs.set(
        isAtSide && !isScrollingColumns ? edgeDurationMs.get() + elapsedMs : 0,
      );
      if (edgeDurationMs.get() > PAGE_CHANGE_DELAY_MS) {
        edgeDurationMs.set(0);
        scheduleOnRN(scrollByPages, Math.sign(x));
      }
    },
    [
      columnOffset,
      edgeDurationMs,
      height,
      overflowWidth,
      pointer,
      scrollByPages,
      scrollOffset,
      scrollRef,
      width,
    ],
  );
  useFrameCallback(scrollAtEdge);
}
