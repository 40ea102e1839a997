import { getDayOfMonth, type LocalDate } from "../../domain/localDate";
import { findSeriesOccurrence, getDateWindow } from "../../domain/occurrences";
import {
  expandRecurrence,
  formatRecurrenceRule,
  type Recurrence,
} from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";
import type { SplitConflict } from "../../types/SeriesSplitError";
import type { SeriesTail } from "./bookingMutations";

function removeEnd(recurrence: Recurrence): Recurrence {
  return { ...recurrence, occurrenceCount: null, endDate: null };
}

/** A monthly series takes its day from its start, so one that starts here would lose day 31. */
function isClampedMonthDay(tail: SeriesTail, date: LocalDate): boolean {
  const firstDate = getLocalDate(tail.series.start, tail.timeZone);
  return (
    tail.remainingRecurrence.frequency === "monthly" &&
    date === tail.originalDate &&
    getDayOfMonth(date) < getDayOfMonth(firstDate)
  );
}

/** Returns whether an occurrence that precedes `tail` falls on or after `date`. */
function overlapsEarlierOccurrence(tail: SeriesTail, date: LocalDate): boolean {
  const { startMs } = getDateWindow(date, 1, tail.timeZone);
  const occurrences = expandRecurrence(
    removeEnd(tail.remainingRecurrence),
    Date.parse(tail.series.start),
    tail.timeZone,
    { startMs, endMs: tail.startMs },
  );
  return occurrences.length > 0;
}

/**
 * Returns null if a series with `start` and `recurrence` can replace `tail`. It can skip
 * a deleted or converted occurrence only if it repeats on that occurrence's date.
 */
export function findSplitConflict(
  tail: SeriesTail,
  start: string,
  recurrence: Recurrence,
): SplitConflict | null {
  const { series, convertedDates, deletedDates, timeZone } = tail;
  const startDate = getLocalDate(start, timeZone);
  const recurrenceRule = formatRecurrenceRule(removeEnd(recurrence));
  const isRescheduled = (date: LocalDate) =>
    findSeriesOccurrence(series, date, timeZone) !== null &&
    findSeriesOccurrence({ start, recurrenceRule }, date, timeZone) === null;

  if (recurrence.frequency === "monthly" && isClampedMonthDay(tail, startDate))
    return "clampedMonthDay";
  if (overlapsEarlierOccurrence(tail, startDate)) return "earlierOccurrence";
  if (convertedDates.some((date) => date === startDate || isRescheduled(date)))
    return "convertedOccurrence";
  if (deletedDates.some((date) => date > startDate && isRescheduled(date)))
    return "deletedOccurrence";
  return null;
}
