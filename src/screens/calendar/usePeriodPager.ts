import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  type SharedValue,
  useSharedValue,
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
  initialDate: LocalDate,
): PeriodPager {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  // Jumping to a date relabels the pages, so `position` never has to reset.
  const [origin, setOrigin] = useState({ pageIndex, date: initialDate });
  const position = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => position.set(position.get() - changeX / width))
    .onEnd(({ velocityX }) => {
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

  return {
    pageIndex,
    position,
    swipeGesture,
    anchorDate: getAnchorDate(pageIndex),
    getAnchorDate,
    isScrolling: () => !Number.isInteger(position.get()),
    scrollByPages(pageCount) {
      position.set(withTiming(pageIndex + pageCount, PAGE_ANIMATION));
      setPageIndex(pageIndex + pageCount);
    },
    showDate: (date) => setOrigin({ pageIndex, date }),
  };
}
