import type { LocalDate } from "../../domain/localDate";
import {
  getOccurrenceReference,
  type Occurrence,
  type OccurrenceFields,
  type OccurrenceReference,
} from "../../domain/occurrences";
import {
  differsOnlyInEnd,
  formatRecurrenceRule,
  type Recurrence,
} from "../../domain/recurrence";
import type { Booking, MutationInput } from "../../types/api";
import { SeriesSplitError } from "../../types/SeriesSplitError";
import { pickChangedFields } from "../../utils/changedFields";
import { type CustomerSelection, resolveCustomer } from "../customerService";
import type { ShopServices } from "../shopServices";
import { resolveVehicle, type VehicleDescription } from "../vehicleService";
import type { BookingDetails, SeriesPosition } from "./bookingDetailsService";
import {
  buildDeleteMutations,
  buildRuleMutations,
  buildSplitMutations,
  buildTruncateMutations,
  buildUpdateMutations,
  type SeriesTail,
} from "./bookingMutations";
import { findSplitConflict } from "./findSplitConflict";

export interface BookingInput extends Omit<
  OccurrenceFields,
  "customerId" | "vehicleId"
> {
  customer: CustomerSelection | null;
  /** Requires `customer`, because every vehicle has an owner. */
  vehicle: VehicleDescription | null;
  recurrence: Recurrence | null;
}

export type BookingSlot = Pick<Occurrence, "start" | "memberId">;

/** Whether an edit applies to one occurrence of a series, or also to the later ones. */
export type EditScope = "occurrence" | "following";

export type UndoAction = () => Promise<void>;

/** Returns the booking's fields, and the mutations that save its customer and vehicle. */
async function resolveFields(
  services: ShopServices,
  input: BookingInput,
  original?: BookingDetails,
): Promise<{ fields: OccurrenceFields; mutations: MutationInput[] }> {
  const { memberId, start, durationMin, notes } = input;
  const fields = {
    memberId,
    start,
    durationMin,
    notes,
    customerId: null,
    vehicleId: null,
  };
  if (!input.customer) return { fields, mutations: [] };
  const { customerId, mutations } = resolveCustomer(services, input.customer);
  if (!input.vehicle) return { fields: { ...fields, customerId }, mutations };

  // Resolving an unchanged vehicle would undo a later change of its owner.
  const vehicle =
    original?.vehicle?.registration === input.vehicle.registration &&
    original.occurrence.customerId === customerId
      ? { vehicleId: original.vehicle.id, mutations: [] }
      : await resolveVehicle(services, input.vehicle, customerId);
  return {
    fields: { ...fields, customerId, vehicleId: vehicle.vehicleId },
    mutations: [...mutations, ...vehicle.mutations],
  };
}

function listOriginalDates(bookings: readonly Booking[]): LocalDate[] {
  return bookings.flatMap(({ originalDate }) => originalDate ?? []);
}

export async function loadSeriesTail(
  { database }: ShopServices,
  position: SeriesPosition,
): Promise<SeriesTail> {
  const bookings = await database
    .selectFrom("bookings")
    .selectAll()
    .where("originalDate", ">=", position.originalDate)
    .where("seriesId", "=", position.series.id)
    .execute();
  const detachedBookings = bookings.filter(({ deletedAt }) => !deletedAt);
  return {
    ...position,
    detachedBookings,
    deletedDates: listOriginalDates(
      bookings.filter(({ deletedAt }) => deletedAt),
    ),
    convertedDates: listOriginalDates(
      detachedBookings.filter(({ jobId }) => jobId),
    ),
  };
}

export async function createBooking(
  services: ShopServices,
  input: BookingInput,
): Promise<void> {
  const { fields, mutations } = await resolveFields(services, input);
  const recurrenceRule =
    input.recurrence && formatRecurrenceRule(input.recurrence);
  await services.replica.enqueueMutations(...mutations, {
    type: "booking.create",
    recordId: services.adapters.device.generateUuid(),
    fields: { ...fields, recurrenceRule },
  });
}

/** A booking that has a job, or has outlived its series, cannot start a series. */
export function canChangeRecurrence({
  occurrence,
  seriesPosition,
}: BookingDetails): boolean {
  return !occurrence.jobId && (!occurrence.seriesId || seriesPosition !== null);
}

/**
 * Saves what differs from `original`. A changed recurrence applies from this occurrence
 * on, whatever `scope` is. Resolves to the occurrence's new reference, or rejects with
 * `SeriesSplitError` and saves nothing.
 */
export async function updateBooking(
  services: ShopServices,
  original: BookingDetails,
  input: BookingInput,
  scope: EditScope = "occurrence",
): Promise<OccurrenceReference> {
  const { occurrence, seriesPosition } = original;
  const { recurrence } = input;
  const { fields, mutations } = await resolveFields(services, input, original);
  const changes = pickChangedFields(occurrence, fields);
  const tail =
    seriesPosition && (await loadSeriesTail(services, seriesPosition));
  let reference = getOccurrenceReference(occurrence);

  if (!tail) {
    const patch = recurrence
      ? { ...changes, recurrenceRule: formatRecurrenceRule(recurrence) }
      : changes;
    mutations.push(...buildUpdateMutations(occurrence, patch));
  } else if (!recurrence) {
    mutations.push(
      ...buildUpdateMutations(occurrence, changes),
      ...buildRuleMutations(tail, {
        ...tail.remainingRecurrence,
        occurrenceCount: null,
        endDate: tail.originalDate,
      }),
    );
  } else if (
    scope === "occurrence" &&
    !pickChangedFields(tail.remainingRecurrence, recurrence)
  ) {
    mutations.push(...buildUpdateMutations(occurrence, changes));
  } else if (
    !changes &&
    differsOnlyInEnd(tail.remainingRecurrence, recurrence, tail.originalDate)
  ) {
    // Keeping the series keeps its moved and cancelled occurrences.
    const occurrenceCount =
      recurrence.occurrenceCount && recurrence.occurrenceCount + tail.index;
    mutations.push(
      ...buildRuleMutations(tail, { ...recurrence, occurrenceCount }),
    );
  } else {
    const conflict = findSplitConflict(tail, fields.start, recurrence);
    if (conflict) throw new SeriesSplitError(conflict);
    const bookingId = services.adapters.device.generateUuid();
    mutations.push(...buildSplitMutations(tail, bookingId, fields, recurrence));
    reference = { bookingId, originalDate: null };
  }
  if (mutations.length > 0)
    await services.replica.enqueueMutations(...mutations);
  return reference;
}

export async function moveOccurrence(
  { replica }: ShopServices,
  occurrence: Occurrence,
  slot: BookingSlot,
): Promise<UndoAction> {
  const previousSlot = {
    start: occurrence.start,
    memberId: occurrence.memberId,
  };
  const saveSlot = (source: BookingSlot, target: BookingSlot) =>
    replica.enqueueMutations(
      ...buildUpdateMutations(occurrence, pickChangedFields(source, target)),
    );
  await saveSlot(previousSlot, slot);
  return () => saveSlot(slot, previousSlot);
}

function buildRestoreMutations(
  mutations: readonly MutationInput[],
): MutationInput[] {
  return mutations
    .filter(({ type }) => type === "booking.delete")
    .map(({ recordId }) => ({ type: "booking.restore", recordId }));
}

export async function deleteOccurrence(
  { replica }: ShopServices,
  occurrence: Occurrence,
): Promise<UndoAction> {
  const mutations = buildDeleteMutations(occurrence);
  await replica.enqueueMutations(...mutations);
  return () => replica.enqueueMutations(...buildRestoreMutations(mutations));
}

/** Deletes the occurrence, and every later one of its series that has no job. */
export async function deleteFollowingOccurrences(
  services: ShopServices,
  occurrence: Occurrence,
  position: SeriesPosition,
): Promise<UndoAction> {
  const { id, recurrenceRule } = position.series;
  const mutations = buildTruncateMutations(
    await loadSeriesTail(services, position),
  );
  if (occurrence.jobId) mutations.push(...buildDeleteMutations(occurrence));
  await services.replica.enqueueMutations(...mutations);
  return () =>
    services.replica.enqueueMutations(...buildRestoreMutations(mutations), {
      type: "booking.update",
      recordId: id,
      fields: { recurrenceRule },
    });
}
