/** Expands a series in the shop's wall-clock time, as the server does. */
import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from "./localDate";
import { convertToLocalTime, convertToTimeMs } from "./timeZone";

// A subset of the RFC 5545 RRULE syntax.
const RULE_PATTERN =
  /^FREQ=(WEEKLY|MONTHLY);INTERVAL=(\d+)(?:;COUNT=(\d+)|;UNTIL=(\d{4})(\d{2})(\d{2}))?$/;
const MAX_DAYS_PER_PERIOD = { weekly: DAYS_PER_WEEK, monthly: 31 };

export interface Recurrence {
  frequency: "weekly" | "monthly";
  interval: number;
  occurrenceCount: number | null;
  /** Inclusive. At most one of `occurrenceCount` and `endDate` is set. */
  endDate: LocalDate | null;
}

/** Includes `startMs` and excludes `endMs`. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export interface SeriesOccurrence {
  /** The number of occurrences before this one in its series. */
  index: number;
  originalDate: LocalDate;
  startMs: number;
}

export function parseRecurrenceRule(rule: string): Recurrence {
  const match = RULE_PATTERN.exec(rule);
  if (!match)
    throw new Error(`rule=${rule} is not a supported recurrence rule`);
  const [, frequency, interval, count, year, month, day] = match;
  return {
    frequency: frequency === "WEEKLY" ? "weekly" : "monthly",
    interval: Number(interval),
    occurrenceCount: count ? Number(count) : null,
    endDate: year ? `${year}-${month}-${day}` : null,
  };
}

export function formatRecurrenceRule({
  frequency,
  interval,
  occurrenceCount,
  endDate,
}: Recurrence): string {
  const rule = `FREQ=${frequency.toUpperCase()};INTERVAL=${interval}`;
  if (occurrenceCount) return `${rule};COUNT=${occurrenceCount}`;
  return endDate ? `${rule};UNTIL=${endDate.replaceAll("-", "")}` : rule;
}

/** False if `edited` ends before `occurrenceDate`, which would drop that occurrence. */
export function differsOnlyInEnd(
  original: Recurrence,
  edited: Recurrence,
  occurrenceDate: LocalDate,
): boolean {
  return (
    edited.frequency === original.frequency &&
    edited.interval === original.interval &&
    (!edited.endDate || edited.endDate >= occurrenceDate)
  );
}

/** Lists the occurrences that start inside `window`. */
export function expandRecurrence(
  { frequency, interval, occurrenceCount, endDate }: Recurrence,
  seriesStartMs: number,
  timeZone: string,
  window: TimeWindow,
): SeriesOccurrence[] {
  const { date: firstDate, minuteOfDay } = convertToLocalTime(
    seriesStartMs,
    timeZone,
  );
  // A lower bound on the window's first index, so that an old series costs no more.
  const elapsedDayCount = countDaysBetween(
    firstDate,
    convertToLocalTime(window.startMs, timeZone).date,
  );
  const firstIndex = Math.max(
    0,
    Math.floor(elapsedDayCount / (MAX_DAYS_PER_PERIOD[frequency] * interval)),
  );

  const occurrences: SeriesOccurrence[] = [];
  for (let index = firstIndex; index < (occurrenceCount ?? Infinity); index++) {
    const date =
      frequency === "weekly"
        ? addDays(firstDate, index * interval * DAYS_PER_WEEK)
        : addMonths(firstDate, index * interval);
    const startMs = convertToTimeMs({ date, minuteOfDay }, timeZone);
    if (startMs >= window.endMs || (endDate && date > endDate)) break;
    if (startMs >= window.startMs)
      occurrences.push({ index, originalDate: date, startMs });
  }
  return occurrences;
}
