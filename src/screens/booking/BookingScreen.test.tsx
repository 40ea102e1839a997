import { screen } from "@testing-library/react-native";

import { buildBooking, WEEKLY_RULE } from "../../../test/builders/bookings";
import { buildJobCard } from "../../../test/builders/jobs";
import { renderCalendar } from "../../../test/renderCalendar";
import { fillField, pressButton } from "../../../test/userActions";
import type { Booking, Role } from "../../types/api";

const { customer, vehicle } = buildJobCard({
  customer: { phone: "+61491570157" },
});

async function openBooking(
  overrides: Partial<Booking> = {},
  role: Role = "front_desk",
) {
  const booking = buildBooking({
    customerId: customer.id,
    vehicleId: vehicle.id,
    ...overrides,
  });
  const app = await renderCalendar({
    role,
    records: {
      customers: [customer],
      vehicles: [vehicle],
      bookings: [booking],
    },
  });
  await pressButton(/Fleet check,/);
  return app;
}

test("Create job opens the new job's card", async () => {
  await openBooking();

  await pressButton("Create job");

  expect(screen.getByRole("heading", { name: "Parts" })).toBeOnTheScreen();
});

test("the job links back to its booking", async () => {
  await openBooking({ recurrenceRule: WEEKLY_RULE });
  await pressButton("Create job");

  await pressButton(/Booked in/);

  expect(screen.getByRole("button", { name: "Open job" })).toBeOnTheScreen();
});

test("converting a booking without a vehicle asks for one", async () => {
  const { server } = await openBooking({ vehicleId: null });
  await pressButton("Create job");

  await fillField("Registration", "xy99z");
  await pressButton("Create job");

  const newVehicle = server.records
    .listRecords("vehicles")
    .find(({ registration }) => registration === "XY99Z");
  expect(server.records.listRecords("jobs")).toMatchObject([
    { vehicleId: newVehicle?.id, customerId: customer.id },
  ]);
});

test("All following ends the series before the occurrence", async () => {
  const { server } = await openBooking({
    start: "2026-03-03T01:00:00.000Z",
    recurrenceRule: WEEKLY_RULE,
  });

  await pressButton("Delete booking");
  await pressButton(/All following/);

  expect(server.records.listRecords("bookings")).toMatchObject([
    { recurrenceRule: `${WEEKLY_RULE};UNTIL=20260309` },
  ]);
});

test("the vehicle opens its history", async () => {
  await openBooking();

  await pressButton(/See history/);

  expect(screen.getByRole("heading", { name: "Owner" })).toBeOnTheScreen();
});

test("the call button dials the customer", async () => {
  const { adapters } = await openBooking();

  await pressButton("Call Priya Shah");

  expect(adapters.device.openUrl).toHaveBeenCalledWith("tel:+61491570157");
});

test("the phone number of a customer without a vehicle can be corrected", async () => {
  const { server } = await openBooking({ vehicleId: null });
  await pressButton("Edit customer");

  await fillField("Phone", "0491 570 158");
  await pressButton("Save");

  expect(server.records.listRecords("customers")).toMatchObject([
    { phone: "+61491570158" },
  ]);
});

test("a mechanic cannot change a booking or its customer", async () => {
  await openBooking({}, "mechanic");

  expect(
    screen.queryByRole("button", { name: /Edit|Delete|Create job/ }),
  ).toBeNull();
});
