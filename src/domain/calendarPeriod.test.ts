import { getCalendarPeriod } from "./calendarPeriod";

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
