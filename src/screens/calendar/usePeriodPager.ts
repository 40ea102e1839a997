import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { addPeriods, type CalendarView } from "../../domain/calendarPeriod";
import type { LocalDate } from "../../domain/localDate";

const PAGE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
const SWIPE_ACTIVATION_DISTANCE = 12;
// A released swipe continues at its velocity for this long before it snaps to a page.
const MOMENTUM_SECONDS = 0.3;

/** An endless row of pages, each showing one period of the view. */
export interface PeriodPager {
  pageIndex: number;
  /** The scroll position in pages. It equals `pageIndex` at rest. */
  position: SharedValue<number>;
  /** The scroll position, in points, inside a page whose columns overflow it. */
  columnOffset: SharedValue<number>;
  /** The view sets this to the current page's overflow. */
  maxColumnOffset: SharedValue<number>;
  /** Scrolls the columns if they can move in its direction, and otherwise the pages. */
  swipeGesture: PanGesture;
  /** A date in the current page's period. */
  anchorDate: LocalDate;
  getAnchorDate(pageIndex: number): LocalDate;
  isScrolling(): boolean;
  scrollByPages(pageCount: number): void;
  showDate(date: LocalDate): void;
}

export function usePeriodPager(
  view: CalendarView,
  today: LocalDate,
): PeriodPager {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  // Jumping to a date relabels the pages, so `position` never has to reset.
  const [origin, setOrigin] = useState({ pageIndex, date: today });
  const [previousToday, setPreviousToday] = useState(today);
  const position = useSharedValue(0);
  const columnOffset = useSharedValue(0);
  const maxColumnOffset = useSharedValue(0);
  const isColumnSwipe = useSharedValue(false);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onBegin(() => {
      cancelAnimation(columnOffset);
      isColumnSwipe.set(false);
    })
    .onChange(({ changeX }) => {
      const maxOffset = maxColumnOffset.get();
      const offset = Math.min(columnOffset.get(), maxOffset);
      const nextOffset = clamp(offset - changeX, 0, maxOffset);
      if (nextOffset !== offset && Number.isInteger(position.get()))
        isColumnSwipe.set(true);
      if (isColumnSwipe.get()) columnOffset.set(nextOffset);
      else position.set(position.get() - changeX / width);
    })
    .onEnd(({ velocityX }) => {
      if (isColumnSwipe.get()) {
        columnOffset.set(
          withDecay({
            velocity: -velocityX,
            clamp: [0, maxColumnOffset.get()],
          }),
        );
        return;
      }
      const projectedIndex = Math.round(
        position.get() - (velocityX * MOMENTUM_SECONDS) / width,
      );
      const targetIndex = pageIndex + Math.sign(projectedIndex - pageIndex);
      position.set(withTiming(targetIndex, PAGE_ANIMATION));
      scheduleOnRN(setPageIndex, targetIndex);
    });

  function getAnchorDate(index: number): LocalDate {
    return addPeriods(view, origin.date, index - origin.pageIndex);
  }

  // The tab stays mounted overnight, and would otherwise open on the previous day.
  if (today !== previousToday) {
    setPreviousToday(today);
    if (getAnchorDate(pageIndex) === previousToday)
      setOrigin({ pageIndex, date: today });
  }

  return {
    pageIndex,
    position,
    columnOffset,
    maxColumnOffset,
    swipeGesture,
    anchorDate: getAnchorDate(pageIndex),
    getAnchorDate,
    isScrolling: () => isColumnSwipe.get() || !Number.isInteger(position.get()),
    scrollByPages(pageCount) {
      position.set(withTiming(pageIndex + pageCount, PAGE_ANIMATION));
      setPageIndex(pageIndex + pageCount);
    },
    showDate: (date) => setOrigin({ pageIndex, date }),
  };
}
