import { useCallback, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useAdapters } from "../../../context/AdaptersContext";
import { useFeedback } from "../../../context/FeedbackProvider";
import { type DaySegment, getSegmentKey } from "../../../domain/calendarLayout";
import type { DragPointer, Frame } from "./gridGeometry";

const LONG_PRESS_DURATION_MS = 300;
const MIN_DRAG_DISTANCE = 6;

export interface DragSource {
  segment: DaySegment;
  frame: Frame;
  pageIndex: number;
}

export interface BookingDrag {
  /** Null unless a drag is in progress or being saved. */
  source: DragSource | null;
  pointer: SharedValue<DragPointer>;
  isSegmentDragged(segment: DaySegment): boolean;
  createGesture(segment: DaySegment, frame: Frame): PanGesture;
  endDrag(): void;
}

interface Options {
  isEnabled: boolean;
  pageIndex: number;
  scrollOffset: SharedValue<number>;
  columnOffset: SharedValue<number>;
  /** The drag preview stays until this resolves. */
  onDrop(segment: DaySegment, pointer: DragPointer): Promise<void>;
}

/** Tracks a long-press drag on the UI thread. React renders only its start and end. */
export function useBookingDrag({
  isEnabled,
  pageIndex,
  scrollOffset,
  columnOffset,
  onDrop,
}: Options): BookingDrag {
  const { haptics } = useAdapters();
  const { showError } = useFeedback();
  const [source, setSource] = useState<DragSource | null>(null);
  const pointer = useSharedValue<DragPointer>({
    x: 0,
    y: 0,
    offsetX: 0,
    offsetY: 0,
    hasMoved: false,
  });
  // The window position of the visible columns. The block's own moves as the grid scrolls.
  const viewportOrigin = useSharedValue({ x: 0, y: 0 });
  const endDrag = useCallback(() => setSource(null), []);

  function isSegmentDragged(segment: DaySegment): boolean {
    return (
      source !== null &&
      getSegmentKey(source.segment) === getSegmentKey(segment)
    );
  }

  function createGesture(segment: DaySegment, frame: Frame): PanGesture {
    const startDrag = () => {
      haptics.playFeedback("impact");
      setSource({ segment, frame, pageIndex });
    };
    const dropSegment = (finalPointer: DragPointer) => {
      haptics.playFeedback("impact");
      onDrop(segment, finalPointer).catch(showError).finally(endDrag);
    };

    // Every gesture writes `pointer`, so a second finger would change the first's target.
    const isBlocked = source !== null && !isSegmentDragged(segment);
    return Gesture.Pan()
      .enabled(isEnabled && !isBlocked)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart((event) => {
        const x = frame.left + event.x - columnOffset.get();
        const y = frame.top + event.y - scrollOffset.get();
        viewportOrigin.set({ x: event.absoluteX - x, y: event.absoluteY - y });
        pointer.set({
          x,
          y,
          offsetX: event.x,
          offsetY: event.y,
          hasMoved: false,
        });
        scheduleOnRN(startDrag);
      })
      .onUpdate((event) => {
        const distance = Math.hypot(event.translationX, event.translationY);
        pointer.set({
          ...pointer.get(),
          x: event.absoluteX - viewportOrigin.get().x,
          y: event.absoluteY - viewportOrigin.get().y,
          hasMoved: pointer.get().hasMoved || distance > MIN_DRAG_DISTANCE,
        });
      })
      .onEnd((_event, isReleased) => {
        const finalPointer = pointer.get();
        // Stops edge scrolling while the move is saved.
        pointer.set({ ...finalPointer, hasMoved: false });
        if (isReleased && finalPointer.hasMoved)
          scheduleOnRN(dropSegment, finalPointer);
        else scheduleOnRN(endDrag);
      });
  }

  return { source, pointer, isSegmentDragged, createGesture, endDrag };
}
