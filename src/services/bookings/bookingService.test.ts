import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { buildJobCard } from "../../../test/builders/jobs";
import { createTestDevice } from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { Recurrence } from "../../domain/recurrence";
import { getDayOfMonth } from "../../domain/localDate";
import { deleteJob } from "../jobService";
import type { ShopServices } from "../shopServices";
import { findBookingDetails } from "./bookingDetailsService";
import { convertToJob } from "./bookingJobService";
import {
  type BookingInput,
  deleteFollowingOccurrences,
  deleteOccurrence,
  type EditScope,
  moveOccurrence,
  updateBooking,
} from "./bookingService";
import { loadCalendarDays } from "./calendarService";

const TIME_ZONE = "Australia/Perth";
const WEEKLY: Recurrence = {
  frequency: "weekly",
  interval: 1,
  occurrenceCount: null,
  endDate: null,
};

const { job: jobFields, records } = buildJobCard();
// Its occurrences in March are on days 10, 17, 24 and 31.
const series = buildBooking({ recurrenceRule: WEEKLY_RULE });

let services: ShopServices;

beforeEach(async () => {
  const server = createShopServer({
    records: { ...records, bookings: [series] },
  });
  ({ services } = await createTestDevice(server, "admin"));
});

/** Lists the day of the month of each booking in March. */
async function listBookedDays(): Promise<number[]> {
  const days = await loadCalendarDays(
    services,
    { firstDate: "2026-03-01", dayCount: 31 },
    { timeZone: TIME_ZONE, memberId: null },
  );
  return days
    .flatMap(({ segments }) => segments)
    .map(({ date }) => getDayOfMonth(date));
}

async function loadDetails(day: number) {
  const reference = { bookingId: series.id, originalDate: `2026-03-${day}` };
  const details = await findBookingDetails(services, reference, TIME_ZONE);
  if (!details?.seriesPosition) throw new Error(`day=${day} has no occurrence`);
  return { ...details, seriesPosition: details.seriesPosition };
}

async function moveToDay(day: number, targetDay: number) {
  const { occurrence } = await loadDetails(day);
  return moveOccurrence(services, occurrence, {
    start: `2026-03-${targetDay}T01:00:00.000Z`,
    memberId: null,
  });
}

async function editOccurrence(
  day: number,
  changes: Partial<BookingInput>,
  scope?: EditScope,
) {
  const details = await loadDetails(day);
  await updateBooking(
    services,
    details,
    {
      ...details.occurrence,
      customer: null,
      vehicle: null,
      recurrence: WEEKLY,
      ...changes,
    },
    scope,
  );
}

async function deleteFromDay(day: number) {
  const { occurrence, seriesPosition } = await loadDetails(day);
  return deleteFollowingOccurrences(services, occurrence, seriesPosition);
}

async function convertOccurrence(day: number): Promise<string> {
  return convertToJob(services, (await loadDetails(day)).occurrence, jobFields);
}

test("moving an occurrence leaves the rest of its series", async () => {
  await moveToDay(17, 19);

  expect(await listBookedDays()).toEqual([10, 19, 24, 31]);
});

test("undoing a move returns the occurrence", async () => {
  const undoMove = await moveToDay(17, 19);

  await undoMove();

  expect(await listBookedDays()).toEqual([10, 17, 24, 31]);
});

test("a moved occurrence differs from its series", async () => {
  await moveToDay(17, 19);

  expect((await loadDetails(17)).seriesPosition.isModified).toBe(true);
});

test("an occurrence matches its series again after Undo", async () => {
  const undoMove = await moveToDay(17, 19);

  await undoMove();

  expect((await loadDetails(17)).seriesPosition.isModified).toBe(false);
});

test("an occurrence follows a change to its series after Undo", async () => {
  const undoMove = await moveToDay(24, 26);
  await undoMove();

  await editOccurrence(17, { recurrence: { ...WEEKLY, interval: 2 } });

  expect(await listBookedDays()).toEqual([10, 17, 31]);
});

test("editing an occurrence changes no other", async () => {
  await editOccurrence(17, { notes: "Also wipers" });

  expect((await loadDetails(17)).occurrence.notes).toBe("Also wipers");
  expect((await loadDetails(24)).occurrence.notes).toBe(series.notes);
});

test("deleting the first occurrence keeps the series", async () => {
  await deleteOccurrence(services, (await loadDetails(10)).occurrence);

  expect(await listBookedDays()).toEqual([17, 24, 31]);
});

test("deleting all following includes moved occurrences", async () => {
  await moveToDay(24, 26);

  await deleteFromDay(17);

  expect(await listBookedDays()).toEqual([10]);
});

test("deleting all following keeps a later occurrence that has a job", async () => {
  await convertOccurrence(24);

  await deleteFromDay(10);

  expect(await listBookedDays()).toEqual([24]);
});

test.each([10, 17])(
  "deleting all following from day %i can be undone",
  async (day) => {
    await moveToDay(24, 26);
    const undoDeletion = await deleteFromDay(day);

    await undoDeletion();

    expect(await listBookedDays()).toEqual([10, 17, 26, 31]);
  },
);

test("a new interval applies from the edited occurrence on", async () => {
  await editOccurrence(17, { recurrence: { ...WEEKLY, interval: 2 } });

  expect(await listBookedDays()).toEqual([10, 17, 31]);
});

test("a new interval does not duplicate an occurrence that has a job", async () => {
  await convertOccurrence(31);

  await editOccurrence(17, { recurrence: { ...WEEKLY, interval: 2 } });

  expect(await listBookedDays()).toEqual([10, 17, 31]);
});

test("a new start for all following leaves the earlier occurrences", async () => {
  await editOccurrence(17, { start: "2026-03-16T01:00:00.000Z" }, "following");

  expect(await listBookedDays()).toEqual([10, 16, 23, 30]);
});

test("an edit of all following keeps a deleted occurrence deleted", async () => {
  await deleteOccurrence(services, (await loadDetails(24)).occurrence);

  await editOccurrence(17, { durationMin: 120 }, "following");

  expect(await listBookedDays()).toEqual([10, 17, 31]);
});

test("all following can start on the day of a deleted occurrence", async () => {
  await deleteOccurrence(services, (await loadDetails(24)).occurrence);

  await editOccurrence(17, { start: "2026-03-24T01:00:00.000Z" }, "following");

  expect(await listBookedDays()).toEqual([10, 24, 31]);
});

test("an edit of all following does not duplicate a moved occurrence that has a job", async () => {
  await moveToDay(24, 26);
  await convertOccurrence(24);

  await editOccurrence(17, { durationMin: 120 }, "following");

  expect(await listBookedDays()).toEqual([10, 17, 26, 31]);
});

test("a new weekday for all following replaces a moved occurrence", async () => {
  await moveToDay(24, 26);

  await editOccurrence(17, { start: "2026-03-16T01:00:00.000Z" }, "following");

  expect(await listBookedDays()).toEqual([10, 16, 23, 30]);
});

describe.each<[string, Partial<BookingInput>]>([
  ["weekday", { start: "2026-03-16T01:00:00.000Z" }],
  ["interval", { recurrence: { ...WEEKLY, interval: 3 } }],
  ["frequency", { recurrence: { ...WEEKLY, frequency: "monthly" } }],
])("a new %s for all following", (_, changes) => {
  test("is refused if it cannot skip a deleted occurrence", async () => {
    await deleteOccurrence(services, (await loadDetails(24)).occurrence);

    await expect(
      editOccurrence(17, changes, "following"),
    ).rejects.toMatchObject({ conflict: "deletedOccurrence" });
    expect(await listBookedDays()).toEqual([10, 17, 31]);
  });

  test("is refused if it cannot skip an occurrence that has a job", async () => {
    await convertOccurrence(24);

    await expect(
      editOccurrence(17, changes, "following"),
    ).rejects.toMatchObject({ conflict: "convertedOccurrence" });
    expect(await listBookedDays()).toEqual([10, 17, 24, 31]);
  });
});

test("changing only the count keeps moved occurrences", async () => {
  await moveToDay(24, 26);

  await editOccurrence(17, { recurrence: { ...WEEKLY, occurrenceCount: 2 } });

  expect(await listBookedDays()).toEqual([10, 17, 26]);
});

test("removing the recurrence ends the series at the edited occurrence", async () => {
  await editOccurrence(17, { recurrence: null });

  expect(await listBookedDays()).toEqual([10, 17]);
});

test("a booking whose job was deleted converts to a new job", async () => {
  await deleteJob(services, await convertOccurrence(17));

  const jobId = await convertOccurrence(17);

  expect((await loadDetails(17)).job).toMatchObject({
    id: jobId,
    deletedAt: null,
  });
});
