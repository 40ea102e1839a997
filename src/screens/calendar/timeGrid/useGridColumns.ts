import type { UseQueryResult } from "@tanstack/react-query";

import { useMembers } from "../../../context/ShopProvider";
import {
  type CalendarDay,
  type GridColumn,
  layOutDateColumn,
  layOutMemberColumns,
} from "../../../domain/calendarLayout";
import {
  type CalendarView,
  getCalendarPeriod,
} from "../../../domain/calendarPeriod";
import { listDates, type LocalDate } from "../../../domain/localDate";
import { useCalendarDays } from "../../../hooks/useBookings";

export interface GridPageOptions {
  view: CalendarView;
  anchorDate: LocalDate;
  memberId: string | null;
}

/** The columns of one page, which are empty while its bookings load. */
export function useGridColumns({
  view,
  anchorDate,
  memberId,
}: GridPageOptions): {
  columns: GridColumn[];
  query: UseQueryResult<CalendarDay[]>;
} {
  const members = useMembers();
  const period = getCalendarPeriod(view, anchorDate);
  const query = useCalendarDays(period, memberId);
  const days =
    query.data ??
    listDates(period.firstDate, period.dayCount).map((date) => ({
      date,
      segments: [],
    }));
  const columns = days.flatMap((day) => {
    if (view !== "day") return layOutDateColumn(day);
    return memberId
      ? { ...layOutDateColumn(day), memberId }
      : layOutMemberColumns(day, members);
  });
  return { columns, query };
}
