import {
  buildGeneratedOccurrence,
  findSeriesOccurrence,
  type OccurrenceReference,
  pickOccurrenceFields,
} from "../../domain/occurrences";
import { deriveOccurrenceId } from "../../domain/bookingIds";
import {
  parseRecurrenceRule,
  type Recurrence,
  type SeriesOccurrence,
} from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";
import type {
  Booking,
  Customer,
  Job,
  SyncedRecord,
  SyncedTableName,
  Vehicle,
} from "../../types/api";
import { pickChangedFields } from "../../utils/changedFields";
import type { Database } from "../database/schema";
import { loadRecords } from "../database/syncedRecords";
import type { ShopServices } from "../shopServices";

/** Where an occurrence is in its series. */
export interface SeriesPosition extends SeriesOccurrence {
  series: Booking;
  /** The series' recurrence, with `occurrenceCount` counted from this occurrence. */
  remainingRecurrence: Recurrence;
  /** Whether it differs from what the series generates. Undo keeps its row but clears this. */
  isModified: boolean;
  timeZone: string;
}

export interface BookingDetails {
  occurrence: Booking;
  /** Null for a single booking, and for one that has outlived its series. */
  seriesPosition: SeriesPosition | null;
  vehicle: Vehicle | null;
  customer: Customer | null;
  job: Job | null;
}

async function findRecord<Table extends SyncedTableName>(
  database: Database,
  tableName: Table,
  recordId: string | null,
): Promise<SyncedRecord<Table> | null> {
  if (!recordId) return null;
  const [record = null] = await loadRecords(database, tableName, [recordId]);
  return record;
}

async function findOccurrence(
  database: Database,
  { bookingId, originalDate }: OccurrenceReference,
  timeZone: string,
): Promise<Booking | null> {
  const booking = await findRecord(database, "bookings", bookingId);
  if (!booking || (!booking.recurrenceRule && !originalDate)) return booking;
  // A single booking that has become a series resolves to its first occurrence.
  const date = originalDate ?? getLocalDate(booking.start, timeZone);
  const detachedBooking = await findRecord(
    database,
    "bookings",
    deriveOccurrenceId(bookingId, date),
  );
  if (detachedBooking) return detachedBooking;
  const occurrence = findSeriesOccurrence(booking, date, timeZone);
  return occurrence && buildGeneratedOccurrence(booking, occurrence);
}

async function findSeriesPosition(
  database: Database,
  booking: Booking,
  timeZone: string,
): Promise<SeriesPosition | null> {
  const { seriesId, originalDate } = booking;
  const series = await findRecord(database, "bookings", seriesId);
  if (!series?.recurrenceRule || series.deletedAt || !originalDate) return null;
  const occurrence = findSeriesOccurrence(series, originalDate, timeZone);
  if (!occurrence) return null;
  const recurrence = parseRecurrenceRule(series.recurrenceRule);
  const occurrenceCount =
    recurrence.occurrenceCount && recurrence.occurrenceCount - occurrence.index;
  const changedFields = pickChangedFields(
    buildGeneratedOccurrence(series, occurrence),
    pickOccurrenceFields(booking),
  );
  return {
    ...occurrence,
    series,
    remainingRecurrence: { ...recurrence, occurrenceCount },
    isModified: changedFields !== null,
    timeZone,
  };
}

/** Resolves to null for an occurrence that is deleted or not on this device. */
export async function findBookingDetails(
  { database }: ShopServices,
  reference: OccurrenceReference,
  timeZone: string,
): Promise<BookingDetails | null> {
  const occurrence = await findOccurrence(database, reference, timeZone);
  if (!occurrence || occurrence.deletedAt) return null;
  const job = await findRecord(database, "jobs", occurrence.jobId);
  return {
    occurrence,
    seriesPosition: await findSeriesPosition(database, occurrence, timeZone),
    vehicle: await findRecord(database, "vehicles", occurrence.vehicleId),
    customer: await findRecord(database, "customers", occurrence.customerId),
    job: job?.deletedAt ? null : job,
  };
}

/** Finds the booking that was converted to the job. */
export async function findJobBooking(
  { database }: ShopServices,
  jobId: string,
): Promise<Booking | null> {
  const booking = await database
    .selectFrom("bookings")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return booking ?? null;
}
