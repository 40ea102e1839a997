import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  type LocalDate,
  MINUTES_PER_DAY,
  MONDAY,
} from "./localDate";
import type { LocalTime } from "./timeZone";

const DEFAULT_START_MINUTE = 8 * 60;
const WORK_WEEK_DAY_COUNT = 5;
const WEEKEND_DAY_COUNT = 2;
const DAYS_PER_PERIOD = {
  day: 1,
  threeDays: 3,
  workWeek: DAYS_PER_WEEK,
  week: DAYS_PER_WEEK,
  agenda: 4 * DAYS_PER_WEEK,
};

export type CalendarView = keyof typeof DAYS_PER_PERIOD | "month";

export interface CalendarPeriod {
  firstDate: LocalDate;
  dayCount: number;
}

/** Returns the days that `view` shows for `anchorDate`. */
export function getCalendarPeriod(
  view: CalendarView,
  anchorDate: LocalDate,
  firstWeekday: number = MONDAY,
): CalendarPeriod {
  switch (view) {
    case "day":
    case "threeDays":
    case "agenda":
      return { firstDate: anchorDate, dayCount: DAYS_PER_PERIOD[view] };
    case "week":
      return {
        firstDate: getWeekStart(anchorDate, firstWeekday),
        dayCount: DAYS_PER_WEEK,
      };
    case "workWeek":
      // A weekend belongs to the work week that follows it.
      return {
        firstDate: getWeekStart(addDays(anchorDate, WEEKEND_DAY_COUNT), MONDAY),
        dayCount: WORK_WEEK_DAY_COUNT,
      };
    case "month": {
      const monthStart = getMonthStart(anchorDate);
      const firstDate = getWeekStart(monthStart, firstWeekday);
      const weekCount = Math.ceil(
        countDaysBetween(firstDate, addMonths(monthStart, 1)) / DAYS_PER_WEEK,
      );
      return { firstDate, dayCount: weekCount * DAYS_PER_WEEK };
    }
  }
}

export function addPeriods(
  view: CalendarView,
  anchorDate: LocalDate,
  periodCount: number,
): LocalDate {
  return view === "month"
    ? addMonths(anchorDate, periodCount)
    : addDays(anchorDate, periodCount * DAYS_PER_PERIOD[view]);
}

/** Returns 8:00 on a day that `view` shows, or the next whole hour if that has passed today. */
export function getDefaultBookingStart(
  view: CalendarView,
  anchorDate: LocalDate,
  now: LocalTime,
): LocalTime {
  const { firstDate } = getCalendarPeriod(view, anchorDate);
  const date = anchorDate < firstDate ? firstDate : anchorDate;
  const nextHourMinute =
    date === now.date ? Math.ceil(now.minuteOfDay / 60) * 60 : 0;
  return nextHourMinute < MINUTES_PER_DAY
    ? { date, minuteOfDay: Math.max(nextHourMinute, DEFAULT_START_MINUTE) }
    : { date: addDays(date, 1), minuteOfDay: DEFAULT_START_MINUTE };
}
