import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import type { LocalDate } from "../../domain/localDate";
import { findSeriesOccurrence } from "../../domain/occurrences";
import { parseRecurrenceRule } from "../../domain/recurrence";
import type { SeriesTail } from "./bookingMutations";
import { findSplitConflict } from "./findSplitConflict";

const TIME_ZONE = "Australia/Perth";
const MONTHLY_RULE = "FREQ=MONTHLY;INTERVAL=1";

function buildStart(date: LocalDate): string {
  return `${date}T01:00:00.000Z`;
}

function buildTail(
  recurrenceRule: string,
  firstDate: LocalDate,
  originalDate: LocalDate,
): SeriesTail {
  const series = buildBooking({ recurrenceRule, start: buildStart(firstDate) });
  const occurrence = findSeriesOccurrence(series, originalDate, TIME_ZONE);
  if (!occurrence)
    throw new Error(`originalDate=${originalDate} has no occurrence`);
  return {
    ...occurrence,
    series,
    remainingRecurrence: parseRecurrenceRule(recurrenceRule),
    isModified: false,
    timeZone: TIME_ZONE,
    detachedBookings: [],
    deletedDates: [],
    convertedDates: [],
  };
}

function findConflict(tail: SeriesTail, startDate: LocalDate, rule: string) {
  return findSplitConflict(
    tail,
    buildStart(startDate),
    parseRecurrenceRule(rule),
  );
}

describe("a monthly series on day 31", () => {
  const buildMonthlyTail = (originalDate: LocalDate) =>
    buildTail(MONTHLY_RULE, "2026-01-31", originalDate);

  test.each(["2026-02-28", "2026-04-30"])("cannot restart on %s", (date) => {
    expect(findConflict(buildMonthlyTail(date), date, MONTHLY_RULE)).toBe(
      "clampedMonthDay",
    );
  });

  test("can restart on day 31", () => {
    const tail = buildMonthlyTail("2026-03-31");

    expect(findConflict(tail, "2026-03-31", MONTHLY_RULE)).toBeNull();
  });

  test("can move to another day of a shorter month", () => {
    const tail = buildMonthlyTail("2026-04-30");

    expect(findConflict(tail, "2026-04-15", MONTHLY_RULE)).toBeNull();
  });

  test("can become weekly in a shorter month", () => {
    const tail = buildMonthlyTail("2026-04-30");

    expect(findConflict(tail, "2026-04-30", WEEKLY_RULE)).toBeNull();
  });
});

describe("a weekly series", () => {
  const tail = buildTail(WEEKLY_RULE, "2026-03-10", "2026-03-17");

  test.each(["2026-03-09", "2026-03-10"])(
    "cannot restart on %s, which overlaps its previous occurrence",
    (date) => {
      expect(findConflict(tail, date, WEEKLY_RULE)).toBe("earlierOccurrence");
    },
  );

  test("cannot restart on the date of a converted occurrence", () => {
    const convertedTail = { ...tail, convertedDates: ["2026-03-24"] };

    expect(findConflict(convertedTail, "2026-03-24", WEEKLY_RULE)).toBe(
      "convertedOccurrence",
    );
  });

  test("can end before a deleted occurrence", () => {
    const deletedTail = { ...tail, deletedDates: ["2026-03-31"] };

    expect(
      findConflict(deletedTail, "2026-03-17", `${WEEKLY_RULE};COUNT=2`),
    ).toBeNull();
  });

  test("can move although an occurrence after its end was deleted", () => {
    const rule = `${WEEKLY_RULE};UNTIL=20260324`;
    const endedTail = {
      ...buildTail(rule, "2026-03-10", "2026-03-17"),
      deletedDates: ["2026-03-31"],
    };

    expect(findConflict(endedTail, "2026-03-16", rule)).toBeNull();
  });
});
