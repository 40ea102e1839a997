/** Arithmetic on calendar dates, which have no time zone. */
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** A date as `YYYY-MM-DD`, which sorts as text. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
export const DAYS_PER_WEEK = 7;
/** Weekdays are numbered from Sunday, which is 0. */
export const MONDAY = 1;

export function getUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps the day to the last day of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return getUtcDate(dayjs.utc(date).add(monthCount, "month").valueOf());
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Returns the `firstWeekday` on or before `date`. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  const dayIndex =
    (dayjs.utc(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}
