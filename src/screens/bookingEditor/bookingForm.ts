import { type InferType, object, string } from "yup";

import { buildCustomerSelection } from "../../components/form/customerSelectionForm";
import type {
  CustomerValues,
  VehicleValues,
} from "../../components/form/vehicleAndCustomerValues";
import {
  longTextSchema,
  registrationSchema,
  shortTextSchema,
  wholeNumberSchema,
} from "../../domain/fieldSchemas";
import {
  getBookingWindow,
  MAX_BOOKING_MINUTES,
} from "../../domain/occurrences";
import type { Recurrence, TimeWindow } from "../../domain/recurrence";
import { getLocalDate } from "../../domain/timeZone";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import {
  type BookingInput,
  type BookingSlot,
  canChangeRecurrence,
} from "../../services/bookings/bookingService";
import type { Shop } from "../../types/api";
import { pickChangedFields } from "../../utils/changedFields";
import {
  buildRecurrence,
  buildRecurrenceValues,
  createRecurrenceSchema,
  RECURRENCE_FIELD_NAMES,
  type RecurrenceValues,
} from "./recurrenceForm";
import {
  buildVehicleAndCustomerValues,
  createVehicleAndCustomerSchema,
} from "./vehicleAndCustomerForm";

const DEFAULT_DURATION_MINUTES = 60;

export interface BookingValues
  extends VehicleValues, CustomerValues, RecurrenceValues, BookingSlot {
  hours: string;
  minutes: string;
  notes: string;
}

/** `original` is null for a new booking. */
export function buildBookingValues(
  { start, memberId }: BookingSlot,
  original: BookingDetails | null,
  timeZone: string,
): BookingValues {
  const durationMin =
    original?.occurrence.durationMin ?? DEFAULT_DURATION_MINUTES;
  return {
    ...buildVehicleAndCustomerValues(
      original ?? { vehicle: null, customer: null },
    ),
    start,
    hours: String(Math.floor(durationMin / 60)),
    minutes: String(durationMin % 60),
    memberId,
    notes: original?.occurrence.notes ?? "",
    ...buildRecurrenceValues(
      original?.seriesPosition?.remainingRecurrence ?? null,
      getLocalDate(start, timeZone),
    ),
  };
}

/** Returns whether `values` differs from `original` in more than its recurrence. */
export function hasOccurrenceEdits(
  values: BookingValues,
  original: BookingDetails,
  timeZone: string,
): boolean {
  const changes = pickChangedFields(
    buildBookingValues(original.occurrence, original, timeZone),
    values,
  );
  return Object.keys(changes ?? {}).some(
    (name) => !RECURRENCE_FIELD_NAMES.includes(name),
  );
}

/** Returns whether the edit can apply either to one occurrence or to all following. */
export function canChooseEditScope(
  values: BookingValues,
  recurrence: Recurrence | null,
  original: BookingDetails | null,
): boolean {
  if (!recurrence || !original?.seriesPosition) return false;
  const { remainingRecurrence, timeZone } = original.seriesPosition;
  const { endDate } = recurrence;
  return (
    canChangeRecurrence(original) &&
    hasOccurrenceEdits(values, original, timeZone) &&
    !pickChangedFields(remainingRecurrence, recurrence) &&
    // A series that starts after its end date would have no occurrence.
    (!endDate || endDate >= getLocalDate(values.start, timeZone))
  );
}

function sumDuration({
  hours,
  minutes,
}: {
  hours: number | null;
  minutes: number | null;
}): number {
  return (hours ?? 0) * 60 + (minutes ?? 0);
}

const durationSchema = object({
  hours: wholeNumberSchema.test("duration", (_, { parent, createError }) => {
    const durationMin = sumDuration(parent);
    if (durationMin === 0)
      return createError({ message: "Enter how long it will take." });
    if (durationMin > MAX_BOOKING_MINUTES)
      return createError({ message: "A booking can last up to 7 days." });
    return true;
  }),
  minutes: wholeNumberSchema,
});

/** Returns the time that the form's booking takes, or null while its duration is invalid. */
export function parseBookingWindow({
  start,
  hours,
  minutes,
}: BookingValues): TimeWindow | null {
  if (!durationSchema.isValidSync({ hours, minutes })) return null;
  const durationMin = sumDuration(durationSchema.cast({ hours, minutes }));
  return getBookingWindow({ start, durationMin });
}

export function createBookingSchema(
  { country, timeZone }: Pick<Shop, "country" | "timeZone">,
  currentYear: number,
  originalRecurrence: Recurrence | null,
) {
  return createVehicleAndCustomerSchema(country, currentYear)
    .shape({
      registration: registrationSchema
        .notRequired()
        .test(
          "vehicle",
          "Enter the registration.",
          (registration, { parent }) =>
            Boolean(
              registration || !(parent.make || parent.model || parent.year),
            ),
        )
        .test(
          "subject",
          "Enter a registration, a customer or a note.",
          (registration, { parent }) =>
            Boolean(registration || parent.customerName || parent.notes),
        ),
      customerName: shortTextSchema.test(
        "customer",
        "Enter the customer’s name.",
        (name, { parent }) =>
          Boolean(
            name || !(parent.registration || parent.phone || parent.email),
          ),
      ),
      memberId: string().nullable().defined(),
      notes: longTextSchema,
    })
    .concat(durationSchema)
    .concat(createRecurrenceSchema(timeZone, originalRecurrence));
}

export function buildBookingInput(
  output: InferType<ReturnType<typeof createBookingSchema>>,
): BookingInput {
  const { registration, make, model, year, customerName } = output;
  return {
    vehicle: registration ? { registration, make, model, year } : null,
    customer: customerName
      ? buildCustomerSelection({ ...output, customerName })
      : null,
    start: output.start,
    durationMin: sumDuration(output),
    memberId: output.memberId,
    notes: output.notes,
    recurrence: buildRecurrence(output),
  };
}
