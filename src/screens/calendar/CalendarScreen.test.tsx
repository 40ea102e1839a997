import { act, screen } from "@testing-library/react-native";

import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { MEMBERS } from "../../../test/builders/members";
import {
  openCalendarTab,
  renderCalendar,
  selectCalendarView,
} from "../../../test/renderCalendar";
import { flushUpdates, pressButton } from "../../../test/userActions";

const records = { bookings: [buildBooking({ recurrenceRule: WEEKLY_RULE })] };

function queryBookings() {
  return screen.queryAllByRole("button", { name: /^Fleet check,/ });
}

test("a booking shows at the shop's time", async () => {
  await renderCalendar({ records });

  expect(
    screen.getByRole("button", { name: /10 March, 9:00.am to 10:00.am/ }),
  ).toBeOnTheScreen();
});

test("a colleague's new booking appears with their name", async () => {
  const { server } = await renderCalendar();

  act(() =>
    server.records.saveRecord(
      "bookings",
      buildBooking({ updatedBy: MEMBERS.admin.id }),
    ),
  );
  await flushUpdates();

  expect(queryBookings()[0]).toHaveTextContent(/Ada, /);
});

test("the chosen view survives a restart", async () => {
  const { restartApp } = await renderCalendar();
  await selectCalendarView("Work week");

  await restartApp();
  await openCalendarTab();

  expect(
    screen.getByRole("button", { name: "View: Work week" }),
  ).toBeOnTheScreen();
});

test("the week starts on the device's first weekday", async () => {
  const { adapters } = await renderCalendar();
  adapters.device.firstWeekday = 0;

  await selectCalendarView("Week");

  expect(
    screen.getByRole("heading", { name: /Sunday.* 8 March/ }),
  ).toBeOnTheScreen();
});

test("Today returns from a later period", async () => {
  await renderCalendar({ records });
  await pressButton("Later");
  expect(queryBookings()).toHaveLength(0);

  await pressButton("Today");

  expect(queryBookings()).toHaveLength(1);
});

test("the bookings of a period that is off screen are not rendered", async () => {
  await renderCalendar({ records });

  await selectCalendarView("Week");

  expect(
    screen.getAllByLabelText(/^Fleet check,/, { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test("a day in the month opens the day view", async () => {
  await renderCalendar({ records });
  await selectCalendarView("Month");

  await pressButton(/17 March, 1 booking/);

  expect(screen.getByRole("heading", { name: /17 Mar/ })).toBeOnTheScreen();
});

test("the agenda lists four weeks of a series", async () => {
  await renderCalendar({ records });

  await selectCalendarView("Agenda");

  expect(queryBookings()).toHaveLength(4);
});

test("the mechanic filter hides other bookings", async () => {
  await renderCalendar({ records });

  await pressButton("Mechanic: Everyone");
  await pressButton(MEMBERS.mechanic.name);

  expect(queryBookings()).toHaveLength(0);
});

test("a period without bookings for the filtered mechanic says so", async () => {
  await renderCalendar({ records });

  await pressButton("Mechanic: Everyone");
  await pressButton(MEMBERS.mechanic.name);

  expect(screen.getByText("Nothing booked for Mick")).toBeOnTheScreen();
});

test("a booking that spans a whole day shows there as all day", async () => {
  await renderCalendar({
    records: { bookings: [buildBooking({ durationMin: 48 * 60 })] },
  });

  expect(
    screen.getByRole("button", { name: /11 March, All day/ }),
  ).toBeOnTheScreen();
});

test("a mechanic cannot add a booking", async () => {
  await renderCalendar({ role: "mechanic", records });

  expect(screen.queryByRole("button", { name: "Booking" })).toBeNull();
});

test("a free shop without bookings is offered Pro", async () => {
  await renderCalendar({ role: "admin", shop: { plan: "free" } });

  expect(
    screen.getByRole("button", { name: "Get the calendar with Pro" }),
  ).toBeOnTheScreen();
});

test("a downgraded shop can still read its bookings", async () => {
  await renderCalendar({ role: "admin", shop: { plan: "free" }, records });

  expect(queryBookings()).toHaveLength(1);
});

test("a read-only member is told who can make changes", async () => {
  await renderCalendar({ shop: { plan: "free" }, records });

  expect(screen.getByText(/^Only Ada/)).toBeOnTheScreen();
});
