import type { Booking } from "../../src/types/api";
import { buildCommonFields } from "./commonFields";

export const WEEKLY_RULE = "FREQ=WEEKLY;INTERVAL=1";

/** Starts at 9:00 in the test shop on the test clock's date, Tuesday 10 March 2026. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    ...buildCommonFields(),
    vehicleId: null,
    customerId: null,
    memberId: null,
    start: "2026-03-10T01:00:00.000Z",
    durationMin: 60,
    notes: "Fleet check",
    recurrenceRule: null,
    seriesId: null,
    originalDate: null,
    jobId: null,
    reminderSentAt: null,
    ...overrides,
  };
}
