import { getCalendarPeriod, getDefaultBookingStart } from "./calendarPeriod";

const SUNDAY = "2026-03-15";

test("a week runs from Monday to Sunday", () => {
  expect(getCalendarPeriod("week", SUNDAY)).toEqual({
    firstDate: "2026-03-09",
    dayCount: 7,
  });
});

test("a weekend shows the work week ahead", () => {
  expect(getCalendarPeriod("workWeek", SUNDAY)).toEqual({
    firstDate: "2026-03-16",
    dayCount: 5,
  });
});

test("a month is padded to whole weeks", () => {
  expect(getCalendarPeriod("month", SUNDAY)).toEqual({
    firstDate: "2026-02-23",
    dayCount: 42,
  });
});

test.each([
  ["week", "2026-03-15"],
  ["month", "2026-03-01"],
  ["workWeek", "2026-03-16"],
] as const)(
  "where weeks start on Sunday, the %s starts on %s",
  (view, expectedDate) => {
    expect(getCalendarPeriod(view, SUNDAY, 0).firstDate).toBe(expectedDate);
  },
);

describe("a new booking", () => {
  const MONDAY_MORNING = { date: "2026-03-16", minuteOfDay: 8 * 60 };

  test("starts at the next whole hour today", () => {
    const now = { date: SUNDAY, minuteOfDay: 10 * 60 + 5 };

    expect(getDefaultBookingStart("day", SUNDAY, now)).toEqual({
      date: SUNDAY,
      minuteOfDay: 11 * 60,
    });
  });

  test("starts the next morning after 23:00", () => {
    const now = { date: SUNDAY, minuteOfDay: 23 * 60 + 5 };

    expect(getDefaultBookingStart("day", SUNDAY, now)).toEqual(MONDAY_MORNING);
  });

  test("skips a weekend that the work week hides", () => {
    const now = { date: SUNDAY, minuteOfDay: 10 * 60 };

    expect(getDefaultBookingStart("workWeek", SUNDAY, now)).toEqual(
      MONDAY_MORNING,
    );
  });
});
