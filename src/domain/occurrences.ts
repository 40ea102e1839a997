import type { Booking, Schemas } from "../types/api";
import { deriveOccurrenceId } from "./bookingIds";
import {
  addDays,
  DAYS_PER_WEEK,
  type LocalDate,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from "./localDate";
import {
  expandRecurrence,
  parseRecurrenceRule,
  type SeriesOccurrence,
  type TimeWindow,
} from "./recurrence";
import { convertToTimeMs } from "./timeZone";

export const MAX_BOOKING_MINUTES = DAYS_PER_WEEK * MINUTES_PER_DAY;

export type OccurrenceFields = Omit<Schemas["BookingFields"], "recurrenceRule">;

/**
 * One visit on the calendar. An occurrence that a series generates has no row of its
 * own: it has the series' `id` and `recurrenceRule`.
 */
export type Occurrence = OccurrenceFields &
  Pick<
    Booking,
    "id" | "recurrenceRule" | "seriesId" | "originalDate" | "jobId"
  >;

export interface OccurrenceSummary extends Occurrence {
  registration: string | null;
  customerName: string | null;
}

/** Identifies an occurrence, whether or not it is detached. */
export interface OccurrenceReference {
  /** The series' id if `originalDate` is set. */
  bookingId: string;
  originalDate: LocalDate | null;
}

type OccurrenceIdentity = Pick<Occurrence, "id" | "seriesId" | "originalDate">;

export function getOccurrenceReference({
  id,
  seriesId,
  originalDate,
}: OccurrenceIdentity): OccurrenceReference {
  return { bookingId: seriesId ?? id, originalDate };
}

/** As stable as `getOccurrenceId`, without the cost of hashing. */
export function getOccurrenceKey({
  id,
  seriesId,
  originalDate,
}: OccurrenceIdentity): string {
  return seriesId ? `${seriesId}/${originalDate}` : id;
}

/** `occurrenceKey` is null for a new booking. */
export function getBookingDraftKey(occurrenceKey: string | null): string {
  return `booking/${occurrenceKey ?? "new"}`;
}

/** The id of the occurrence's own row, which exists only once it is detached. */
export function getOccurrenceId({
  id,
  seriesId,
  originalDate,
}: OccurrenceIdentity): string {
  return seriesId && originalDate
    ? deriveOccurrenceId(seriesId, originalDate)
    : id;
}

export function pickOccurrenceFields(
  source: OccurrenceFields,
): OccurrenceFields {
  const { vehicleId, customerId, memberId, start, durationMin, notes } = source;
  return { vehicleId, customerId, memberId, start, durationMin, notes };
}

export function getBookingWindow({
  start,
  durationMin,
}: Pick<Occurrence, "start" | "durationMin">): TimeWindow {
  const startMs = Date.parse(start);
  return { startMs, endMs: startMs + durationMin * MINUTE_MS };
}

export function getDateWindow(
  firstDate: LocalDate,
  dayCount: number,
  timeZone: string,
): TimeWindow {
  const getMidnightMs = (date: LocalDate) =>
    convertToTimeMs({ date, minuteOfDay: 0 }, timeZone);
  return {
    startMs: getMidnightMs(firstDate),
    endMs: getMidnightMs(addDays(firstDate, dayCount)),
  };
}

/** The window that holds the start of every booking that overlaps `window`. */
export function getStartWindow(window: TimeWindow): TimeWindow {
  return {
    ...window,
    startMs: window.startMs - MAX_BOOKING_MINUTES * MINUTE_MS,
  };
}

export function findSeriesOccurrence(
  { start, recurrenceRule }: Pick<Occurrence, "start" | "recurrenceRule">,
  date: LocalDate,
  timeZone: string,
): SeriesOccurrence | null {
  if (!recurrenceRule) return null;
  const [occurrence = null] = expandRecurrence(
    parseRecurrenceRule(recurrenceRule),
    Date.parse(start),
    timeZone,
    getDateWindow(date, 1, timeZone),
  );
  return occurrence;
}

export function buildGeneratedOccurrence<Series extends Occurrence>(
  series: Series,
  { originalDate, startMs }: SeriesOccurrence,
): Series {
  return {
    ...series,
    seriesId: series.id,
    originalDate,
    start: new Date(startMs).toISOString(),
  };
}

/** Lists, in order, the occurrences of `bookings` that overlap `window`. */
export function expandBookings(
  bookings: readonly OccurrenceSummary[],
  detachedKeys: ReadonlySet<string>,
  timeZone: string,
  window: TimeWindow,
): OccurrenceSummary[] {
  return bookings
    .flatMap((booking) => {
      if (!booking.recurrenceRule) return booking;
      return expandRecurrence(
        parseRecurrenceRule(booking.recurrenceRule),
        Date.parse(booking.start),
        timeZone,
        getStartWindow(window),
      )
        .map((occurrence) => buildGeneratedOccurrence(booking, occurrence))
        .filter(
          (occurrence) => !detachedKeys.has(getOccurrenceKey(occurrence)),
        );
    })
    .map((occurrence) => ({ occurrence, ...getBookingWindow(occurrence) }))
    .filter(
      ({ startMs, endMs }) => startMs < window.endMs && endMs > window.startMs,
    )
    .sort(
      (first, second) =>
        first.startMs - second.startMs || second.endMs - first.endMs,
    )
    .map(({ occurrence }) => occurrence);
}
