import {
  deriveJobId,
  deriveOccurrenceId,
} from "../../../src/domain/bookingIds";
import {
  type Action,
  FRONT_DESK_ROLES,
  toggleDeletion,
  withRecord,
} from "./Action";

/** Few dates make it likely that two devices detach the same occurrence. */
const OCCURRENCE_DATES = ["2026-03-11", "2026-03-18"] as const;
const START_TIME = "T01:00:00.000Z";

const addBooking = withRecord("vehicles", (vehicle, { services, random }) =>
  services.replica.enqueueMutations({
    type: "booking.create",
    recordId: random.generateUuid(),
    fields: {
      vehicleId: vehicle.id,
      customerId: vehicle.customerId,
      memberId: null,
      start: OCCURRENCE_DATES[0] + START_TIME,
      durationMin: 60,
      notes: null,
      recurrenceRule: random.pickItem(["FREQ=WEEKLY;INTERVAL=1", null]),
    },
  }),
);

const editBooking = withRecord("bookings", ({ id }, { services, random }) =>
  services.replica.enqueueMutations({
    type: "booking.update",
    recordId: id,
    fields: random.pickItem([
      { notes: random.generateText() },
      { durationMin: random.generateInteger(15, 480) },
    ]),
  }),
);

const detachOccurrence = withRecord(
  "bookings",
  (series, { services, random }) => {
    const {
      id: seriesId,
      vehicleId,
      customerId,
      memberId,
      durationMin,
      notes,
    } = series;
    const originalDate = random.pickItem(OCCURRENCE_DATES);
    const recordId = deriveOccurrenceId(seriesId, originalDate);
    const start = originalDate + START_TIME;
    return services.replica.enqueueMutations(
      {
        type: "booking.detach",
        recordId,
        fields: {
          seriesId,
          originalDate,
          start,
          vehicleId,
          customerId,
          memberId,
          durationMin,
          notes,
        },
      },
      {
        type: "booking.update",
        recordId,
        fields: { notes: random.generateText() },
      },
    );
  },
  (booking) => !booking.deletedAt && booking.recurrenceRule !== null,
);

const convertBooking = withRecord(
  "bookings",
  async ({ id, vehicleId, customerId }, { services, random }) => {
    if (!vehicleId || !customerId) return;
    const jobId = deriveJobId(id, null);
    await services.replica.enqueueMutations(
      {
        type: "bookingJob.create",
        recordId: jobId,
        fields: {
          vehicleId,
          customerId,
          description: random.generateText(),
          assignedMemberId: null,
          odometer: null,
        },
      },
      { type: "booking.linkJob", recordId: id, fields: { jobId } },
    );
  },
  (booking) => !booking.deletedAt && !booking.recurrenceRule && !booking.jobId,
);

export const BOOKING_ACTIONS: Action[] = [
  { weight: 5, roles: FRONT_DESK_ROLES, run: addBooking },
  { weight: 2, roles: FRONT_DESK_ROLES, run: editBooking },
  { weight: 5, roles: FRONT_DESK_ROLES, run: detachOccurrence },
  { weight: 5, roles: FRONT_DESK_ROLES, run: convertBooking },
  {
    weight: 2,
    roles: FRONT_DESK_ROLES,
    run: toggleDeletion("bookings", "booking"),
  },
];
