/** Builds the mutations behind each calendar action. Each mutation changes one row. */
import { deriveOccurrenceId } from "../../domain/bookingIds";
import {
  buildGeneratedOccurrence,
  findSeriesOccurrence,
  getOccurrenceId,
  type Occurrence,
  type OccurrenceFields,
  pickOccurrenceFields,
} from "../../domain/occurrences";
import { addDays, type LocalDate } from "../../domain/localDate";
import { formatRecurrenceRule, type Recurrence } from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";
import type { Booking, MutationInput, Schemas } from "../../types/api";
import type { SeriesPosition } from "./bookingDetailsService";

/** A series from one occurrence on. */
export interface SeriesTail extends SeriesPosition {
  /** The detached occurrences that are not deleted, from `originalDate` on. */
  detachedBookings: Booking[];
  /** The original dates of the deleted occurrences, from `originalDate` on. */
  deletedDates: LocalDate[];
  /** The original dates of the `detachedBookings` that have a job. */
  convertedDates: LocalDate[];
}

/** Gives a generated occurrence its own row. Any other occurrence has one already. */
export function buildDetachMutations(occurrence: Occurrence): MutationInput[] {
  const { recurrenceRule, seriesId, originalDate } = occurrence;
  if (!recurrenceRule || !seriesId || !originalDate) return [];
  const fields = {
    ...pickOccurrenceFields(occurrence),
    seriesId,
    originalDate,
  };
  return [
    { type: "booking.detach", recordId: getOccurrenceId(occurrence), fields },
  ];
}

/** The edit is separate from the detach, so that two devices' edits merge per field. */
export function buildUpdateMutations(
  occurrence: Occurrence,
  fields: Schemas["BookingPatch"] | null,
): MutationInput[] {
  if (!fields) return [];
  return [
    ...buildDetachMutations(occurrence),
    { type: "booking.update", recordId: getOccurrenceId(occurrence), fields },
  ];
}

export function buildDeleteMutations(occurrence: Occurrence): MutationInput[] {
  return [
    ...buildDetachMutations(occurrence),
    { type: "booking.delete", recordId: getOccurrenceId(occurrence) },
  ];
}

/**
 * Replaces the series' rule, or deletes the series if `recurrence` is null. Detached
 * occurrences outside the new rule are deleted, unless they have a job.
 */
export function buildRuleMutations(
  { series, detachedBookings, timeZone }: SeriesTail,
  recurrence: Recurrence | null,
): MutationInput[] {
  const recurrenceRule = recurrence && formatRecurrenceRule(recurrence);
  const isInSeries = ({ originalDate }: Booking) =>
    originalDate &&
    findSeriesOccurrence({ ...series, recurrenceRule }, originalDate, timeZone);
  return [
    recurrenceRule
      ? {
          type: "booking.update",
          recordId: series.id,
          fields: { recurrenceRule },
        }
      : { type: "booking.delete", recordId: series.id },
    ...detachedBookings
      .filter((booking) => !booking.jobId && !isInSeries(booking))
      .flatMap(buildDeleteMutations),
  ];
}

/** Ends the series before the first occurrence of `tail`. */
export function buildTruncateMutations(tail: SeriesTail): MutationInput[] {
  const recurrence = {
    ...tail.remainingRecurrence,
    occurrenceCount: null,
    endDate: addDays(tail.originalDate, -1),
  };
  return buildRuleMutations(tail, tail.index === 0 ? null : recurrence);
}

/**
 * Replaces `tail` with a new series, which skips the converted occurrences and, after its
 * own start, the deleted ones. Check `findSplitConflict` first.
 */
export function buildSplitMutations(
  tail: SeriesTail,
  newSeriesId: string,
  occurrenceFields: OccurrenceFields,
  recurrence: Recurrence,
): MutationInput[] {
  const { timeZone } = tail;
  const fields = {
    ...occurrenceFields,
    recurrenceRule: formatRecurrenceRule(recurrence),
  };
  const newSeries = { ...tail.series, ...fields, id: newSeriesId };
  const startDate = getLocalDate(fields.start, timeZone);
  const skippedDates = [
    ...tail.convertedDates,
    ...tail.deletedDates.filter((date) => date > startDate),
  ];
  const skippedOccurrences = skippedDates
    .flatMap((date) => findSeriesOccurrence(newSeries, date, timeZone) ?? [])
    .map((occurrence) => buildGeneratedOccurrence(newSeries, occurrence));
  return [
    ...buildTruncateMutations(tail),
    {
      type: "booking.create",
      recordId: newSeriesId,
      fields,
      replacedOccurrenceId: deriveOccurrenceId(
        tail.series.id,
        tail.originalDate,
      ),
    },
    ...skippedOccurrences.flatMap(buildDeleteMutations),
  ];
}
