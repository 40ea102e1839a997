import {
  type CalendarView,
  getCalendarPeriod,
} from "../../domain/calendarPeriod";
import { addDays, getMonthStart, type LocalDate } from "../../domain/localDate";
import type { CalendarFormatters } from "../../utils/createCalendarFormatters";

interface TitleOptions {
  today: LocalDate;
  firstWeekday: number;
  formatters: CalendarFormatters;
}

/** Formats as "Tue 12 Jan", "January", "Jan – Feb", or "Jan 2028" in another year. */
export function formatPeriodTitle(
  view: CalendarView,
  anchorDate: LocalDate,
  { today, firstWeekday, formatters }: TitleOptions,
): string {
  if (view === "day") return formatters.formatShortDate(anchorDate);
  const { firstDate, dayCount } =
    view === "month"
      ? { firstDate: anchorDate, dayCount: 1 }
      : getCalendarPeriod(view, anchorDate, firstWeekday);
  const lastDate = addDays(firstDate, dayCount - 1);
  const isCurrentYear = lastDate.slice(0, 4) === today.slice(0, 4);
  if (getMonthStart(firstDate) === getMonthStart(lastDate)) {
    return isCurrentYear
      ? formatters.formatMonth(lastDate)
      : formatters.formatMonthAndYear(lastDate);
  }
  const lastMonth = isCurrentYear
    ? formatters.formatShortMonth(lastDate)
    : formatters.formatMonthAndYear(lastDate);
  return `${formatters.formatShortMonth(firstDate)} – ${lastMonth}`;
}
