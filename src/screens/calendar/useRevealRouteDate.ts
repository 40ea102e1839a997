import { type RouteProp, useRoute } from "@react-navigation/native";
import { useState } from "react";

import { useAdapters } from "../../context/AdaptersContext";
import {
  type CalendarView,
  getCalendarPeriod,
} from "../../domain/calendarPeriod";
import { listDates } from "../../domain/localDate";
import type { TabRouteParams } from "../../types/navigation";
import type { PeriodPager } from "./usePeriodPager";

/** On each navigation with a `date` param, moves `pager` to it unless it is in view. */
export function useRevealRouteDate(
  view: CalendarView,
  pager: PeriodPager,
): void {
  const { params } = useRoute<RouteProp<TabRouteParams, "Calendar">>();
  const { firstWeekday } = useAdapters().device;
  const [previousParams, setPreviousParams] = useState(params);
  if (!params || params === previousParams) return;

  setPreviousParams(params);
  const period = getCalendarPeriod(view, pager.anchorDate, firstWeekday);
  if (!listDates(period.firstDate, period.dayCount).includes(params.date))
    pager.showDate(params.date);
}
