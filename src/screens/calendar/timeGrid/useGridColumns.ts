import type { UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "../../../context/AdaptersContext";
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
import { calculateColumnWidth } from "./gridGeometry";

export interface GridPageOptions {
  view: CalendarView;
  anchorDate: LocalDate;
  memberId: string | null;
  pageWidth: number;
}

interface GridColumns {
  columns: GridColumn[];
  columnWidth: number;
  /** How far the columns extend past `pageWidth`. */
  overflowWidth: number;
  query: UseQueryResult<CalendarDay[]>;
}

/** The columns of one page, which are empty while its bookings load. */
export function useGridColumns({
  view,
  anchorDate,
  memberId,
  pageWidth,
}: GridPageOptions): GridColumns {
  const { firstWeekday } = useAdapters().device;
  const members = useMembers();
  const period = getCalendarPeriod(view, anchorDate, firstWeekday);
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
  const columnWidth = calculateColumnWidth(columns, pageWidth);
  const overflowWidth = Math.round(columnWidth * columns.length - pageWidth);
  return { columns, columnWidth, overflowWidth, query };
}
