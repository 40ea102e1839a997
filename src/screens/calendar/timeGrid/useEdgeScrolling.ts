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
const HORIZONTAL_EDGE_SIZE = 16;
const MAX_SCROLL_POINTS_PER_MS = 0.5;
const PAGE_CHANGE_DELAY_MS = 700;

/** The visible part of the time grid's columns. */
export interface GridViewport {
  width: number;
  height: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  scrollByPages(pageCount: number): void;
}

/** Scrolls the hours, or changes the period, while `pointer` is at an edge of the grid. */
export function useEdgeScrolling(
  pointer: SharedValue<DragPointer>,
  { width, height, scrollRef, scrollOffset, scrollByPages }: GridViewport,
): void {
  const edgeDurationMs = useSharedValue(0);

  // A new callback would restart the frame timer on every render.
  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const { x, y, hasMoved } = pointer.get();
      if (!hasMoved || !timeSincePreviousFrame) return;

      const edgeDepth =
        y - clamp(y, VERTICAL_EDGE_SIZE, height - VERTICAL_EDGE_SIZE);
      if (edgeDepth !== 0) {
        const velocity =
          clamp(edgeDepth / VERTICAL_EDGE_SIZE, -1, 1) *
          MAX_SCROLL_POINTS_PER_MS;
        const offset = scrollOffset.get() + velocity * timeSincePreviousFrame;
        scrollTo(
          scrollRef,
          0,
          clamp(offset, 0, GRID_HEIGHT - height + VERTICAL_EDGE_SIZE),
          false,
        );
      }

      const isAtSide = x < 0 || x > width - HORIZONTAL_EDGE_SIZE;
      edgeDurationMs.set(
        isAtSide ? edgeDurationMs.get() + timeSincePreviousFrame : 0,
      );
      if (edgeDurationMs.get() > PAGE_CHANGE_DELAY_MS) {
        edgeDurationMs.set(0);
        scheduleOnRN(scrollByPages, Math.sign(x));
      }
    },
    [
      edgeDurationMs,
      height,
      pointer,
      scrollByPages,
      scrollOffset,
      scrollRef,
      width,
    ],
  );
  useFrameCallback(scrollAtEdge);
}
