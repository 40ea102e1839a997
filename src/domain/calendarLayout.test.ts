import { buildBooking } from "../../test/builders/bookings";
import { MEMBERS } from "../../test/builders/members";
import type { Booking } from "../types/api";
import {
  calculateMovedStart,
  type CalendarDay,
  groupOccurrencesByDay,
  layOutDateColumn,
  layOutMemberColumns,
} from "./calendarLayout";

function buildDays(...bookings: Partial<Booking>[]): CalendarDay[] {
  const occurrences = bookings.map((fields) => ({
    ...buildBooking(fields),
    registration: null,
    customerName: null,
  }));
  return groupOccurrencesByDay(
    occurrences,
    { firstDate: "2026-03-10", dayCount: 2 },
    "UTC",
  );
}

const OVERNIGHT_BOOKING = {
  start: "2026-03-10T23:00:00.000Z",
  durationMin: 120,
};

test("a booking past midnight has a segment on both days", () => {
  expect(buildDays(OVERNIGHT_BOOKING)).toMatchObject([
    { segments: [{ startMinute: 1380, endMinute: 1440 }] },
    { segments: [{ startMinute: 0, endMinute: 60 }] },
  ]);
});

test("a booking that ends at midnight is absent from the next day", () => {
  expect(
    buildDays({ ...OVERNIGHT_BOOKING, durationMin: 60 })[1]?.segments,
  ).toEqual([]);
});

test("only overlapping bookings share their column's width", () => {
  const [column] = buildDays(
    { start: "2026-03-10T08:00:00.000Z", durationMin: 120 },
    { start: "2026-03-10T08:00:00.000Z" },
    { start: "2026-03-10T09:00:00.000Z" },
    { start: "2026-03-10T10:00:00.000Z" },
  ).map(layOutDateColumn);

  expect(column?.segments).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

test("the day has columns for mechanics, booked members and unassigned work", () => {
  const [columns = []] = buildDays(
    { memberId: MEMBERS.admin.id },
    { memberId: null },
  ).map((day) => layOutMemberColumns(day, Object.values(MEMBERS)));

  expect(columns.map(({ memberId }) => memberId)).toEqual([
    MEMBERS.admin.id,
    MEMBERS.mechanic.id,
    null,
  ]);
});

test("moving a booking's second day shifts its start equally", () => {
  const [, start] = buildDays(OVERNIGHT_BOOKING)
    .flatMap(({ segments }) => segments)
    .map((segment) =>
      calculateMovedStart(
        segment,
        { date: "2026-03-12", minuteOfDay: 30 },
        "UTC",
      ),
    );

  expect(start).toBe("2026-03-11T23:30:00.000Z");
});
