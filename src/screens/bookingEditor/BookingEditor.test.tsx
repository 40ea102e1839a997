import { fireEvent, screen } from "@testing-library/react-native";

import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { MEMBERS } from "../../../test/builders/members";
import { renderCalendar } from "../../../test/renderCalendar";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../test/userActions";
import { deriveOccurrenceId } from "../../domain/bookingIds";
import type { Booking } from "../../types/api";

async function openNewBooking(bookings: Booking[] = []) {
  const app = await renderCalendar({ records: { bookings } });
  await pressButton("Booking");
  await fillField("Notes", "Tow-in");
  return app;
}

async function selectDate(date: string): Promise<void> {
  fireEvent(
    screen.getByLabelText("Date"),
    "change",
    new Date(`${date}T04:00:00Z`),
  );
  await flushUpdates();
}

async function saveBookingOnDate(date: string): Promise<void> {
  await openNewBooking();
  await selectDate(date);
  await pressButton("Save booking");
}

async function selectOption(field: RegExp, option: string): Promise<void> {
  await pressButton(field);
  await pressButton(option);
}

test("a repeating booking is saved with its rule", async () => {
  const { server } = await openNewBooking();

  await selectOption(/^Repeats:/, "Every few weeks");
  await selectOption(/^Ends:/, "After a number of visits");
  await pressButton("Save booking");

  expect(server.records.listRecords("bookings")).toMatchObject([
    { recurrenceRule: "FREQ=WEEKLY;INTERVAL=2;COUNT=6" },
  ]);
});

test("the recurrence is summarised in words", async () => {
  await openNewBooking();

  await selectOption(/^Repeats:/, "Every few weeks");

  expect(screen.getByText("Every 2 weeks on Tuesday")).toBeOnTheScreen();
});

test("a vehicle needs a customer", async () => {
  await openNewBooking();

  await fillField("Registration", "xy99z");
  await pressButton("Save booking");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter the customer’s name.",
  );
});

test("a zero duration is a field error", async () => {
  await openNewBooking();

  await fillField("Duration (hours)", "0");
  await pressButton("Save booking");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter how long it will take.",
  );
});

test.each(["Weeks between visits", "Number of visits"])(
  "zero in %s is a field error",
  async (label) => {
    await openNewBooking();
    await selectOption(/^Repeats:/, "Every few weeks");
    await selectOption(/^Ends:/, "After a number of visits");

    await fillField(label, "0");
    await pressButton("Save booking");

    expect(screen.getByRole("alert")).toHaveTextContent(
      /Enter a number from 1/,
    );
  },
);

test("an end date before the start is a field error", async () => {
  await openNewBooking();
  await selectOption(/^Repeats:/, "Every week");
  await selectOption(/^Ends:/, "On a date");

  fireEvent(
    screen.getByLabelText("End date"),
    "change",
    new Date("2026-03-09T04:00:00Z"),
  );
  await flushUpdates();

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Choose a date on or after the start.",
  );
});

test("a mechanic's clash warns without blocking", async () => {
  const { server } = await openNewBooking([
    buildBooking({ memberId: MEMBERS.mechanic.id, durationMin: 720 }),
  ]);

  await pressControl("radio", /Mick T/);
  expect(screen.getByText("Mick is already booked then")).toBeOnTheScreen();
  await pressButton("Save booking");

  expect(server.records.listRecords("bookings")).toHaveLength(2);
});

test("changing the recurrence returns to the booking in its new series", async () => {
  await renderCalendar({
    records: { bookings: [buildBooking({ recurrenceRule: WEEKLY_RULE })] },
  });
  await pressButton(/Fleet check,/);
  await pressButton("Edit");

  await selectOption(/^Repeats:/, "Every month");
  await pressButton("Save booking");

  expect(screen.getByRole("heading", { name: "Booking" })).toBeOnTheScreen();
  expect(screen.getByText("Every month on day 10")).toBeOnTheScreen();
});

test("the calendar moves to a new booking outside its period", async () => {
  await saveBookingOnDate("2026-05-20");

  expect(screen.getByRole("heading", { name: "May" })).toBeOnTheScreen();
});

test("the calendar keeps a period that contains the new booking", async () => {
  await saveBookingOnDate("2026-03-11");

  expect(screen.getByRole("heading", { name: /Tuesday/ })).toBeOnTheScreen();
});

describe("a new end on an occurrence moved from Tuesday to Wednesday", () => {
  beforeEach(async () => {
    const series = buildBooking({ recurrenceRule: WEEKLY_RULE });
    const movedOccurrence = buildBooking({
      id: deriveOccurrenceId(series.id, "2026-03-10"),
      seriesId: series.id,
      originalDate: "2026-03-10",
      start: "2026-03-11T01:00:00.000Z",
    });
    await renderCalendar({ records: { bookings: [series, movedOccurrence] } });
    await pressButton(/Fleet check,/);
    await pressButton("Edit");
    await selectOption(/^Ends:/, "After a number of visits");
  });

  test("is summarised with the weekday of the series", () => {
    expect(
      screen.getByText("Every week on Tuesday, 6 times"),
    ).toBeOnTheScreen();
  });

  test("is summarised with its own weekday once another field changes", async () => {
    await fillField("Notes", "Fleet check and wipers");

    expect(
      screen.getByText("Every week on Wednesday, 6 times"),
    ).toBeOnTheScreen();
  });
});

describe("saving an edited occurrence", () => {
  async function openOccurrenceEditor(recurrenceRule = WEEKLY_RULE) {
    const series = buildBooking({ recurrenceRule });
    const { server } = await renderCalendar({
      records: { bookings: [series] },
    });
    await pressButton(/Fleet check,/);
    await pressButton("Edit");
    const listBookings = () =>
      server.records
        .listRecords("bookings")
        .filter(({ deletedAt }) => !deletedAt);
    return { listBookings };
  }

  test("This one leaves the series unchanged", async () => {
    const { listBookings } = await openOccurrenceEditor();
    await fillField("Duration (hours)", "2");

    await pressButton("Save booking");
    await pressButton(/^This one/);

    expect(listBookings()).toMatchObject([
      { recurrenceRule: WEEKLY_RULE, durationMin: 60 },
      { originalDate: "2026-03-10", durationMin: 120 },
    ]);
  });

  test("All following replaces the series", async () => {
    const { listBookings } = await openOccurrenceEditor();
    await fillField("Duration (hours)", "2");

    await pressButton("Save booking");
    await pressButton(/^All following/);

    expect(listBookings()).toMatchObject([
      { recurrenceRule: WEEKLY_RULE, durationMin: 120 },
    ]);
  });

  test("a start after the end date changes only that occurrence", async () => {
    const { listBookings } = await openOccurrenceEditor(
      `${WEEKLY_RULE};UNTIL=20260317`,
    );
    await selectDate("2026-03-20");

    await pressButton("Save booking");

    expect(listBookings()).toMatchObject([
      { start: "2026-03-10T01:00:00.000Z" },
      { originalDate: "2026-03-10", start: "2026-03-20T04:00:00.000Z" },
    ]);
  });
});

describe("a series with a later deleted occurrence", () => {
  const EXPLANATION = /^A later visit was deleted/;

  beforeEach(async () => {
    const series = buildBooking({ recurrenceRule: WEEKLY_RULE });
    const deletedOccurrence = buildBooking({
      id: deriveOccurrenceId(series.id, "2026-03-24"),
      seriesId: series.id,
      originalDate: "2026-03-24",
      deletedAt: series.updatedAt,
    });
    await renderCalendar({
      records: { bookings: [series, deletedOccurrence] },
    });
    await pressButton(/Fleet check,/);
    await pressButton("Edit");
  });

  test("does not offer All following for another weekday", async () => {
    await selectDate("2026-03-11");

    await pressButton("Save booking");

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^All following/ })).toBeNull();
  });

  test("explains why its frequency cannot change", async () => {
    await selectOption(/^Repeats:/, "Every month");

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  });

  test("reports that a new frequency was not saved", async () => {
    await selectOption(/^Repeats:/, "Every month");

    await pressButton("Save booking");

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });
});
