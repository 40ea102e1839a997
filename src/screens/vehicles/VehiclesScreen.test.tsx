import { screen } from "@testing-library/react-native";

import { buildJob, buildJobCard } from "../../../test/builders/jobs";
import {
  renderApp,
  type RenderAppOptions,
  type TestApp,
} from "../../../test/renderApp";
import { renderJobCard } from "../../../test/renderJobCard";
import { fillField, pressButton, pressTab } from "../../../test/userActions";

const jobCard = buildJobCard({ customer: { phone: "+61491570157" } });
const { records } = jobCard;

async function renderVehicleHistory(
  options?: RenderAppOptions,
): Promise<TestApp> {
  const app = await renderApp({ records, ...options });
  await pressTab("Vehicles");
  await pressButton(/AB12CD/);
  return app;
}

test("a shop without vehicles says how to add one", async () => {
  await renderApp();

  await pressTab("Vehicles");

  expect(screen.getByText("No vehicles yet")).toBeOnTheScreen();
});

test("a search without matches says so", async () => {
  await renderApp({ records });
  await pressTab("Vehicles");

  await fillField("Search vehicles", "ZZ");

  expect(screen.getByText("No vehicles match")).toBeOnTheScreen();
});

test("a search without matches offers a new job", async () => {
  await renderApp({ records });
  await pressTab("Vehicles");
  await fillField("Search vehicles", "ZZ");

  await pressButton("New job");

  expect(screen.getByLabelText("Registration")).toBeOnTheScreen();
});

test("the history keeps the tab bar", async () => {
  await renderVehicleHistory();

  expect(screen.getByLabelText("Calendar")).toBeOnTheScreen();
});

test("a job in the history opens its card", async () => {
  await renderVehicleHistory();

  await pressButton(/Front brakes squeal/);

  expect(screen.getByRole("heading", { name: "Parts" })).toBeOnTheScreen();
});

test("the job card links to the history", async () => {
  await renderJobCard(jobCard);

  await pressButton("History of AB12CD");

  expect(screen.getByRole("heading", { name: "Owner" })).toBeOnTheScreen();
});

test("the call button dials the owner", async () => {
  const { adapters } = await renderVehicleHistory();

  await pressButton("Call Priya Shah");

  expect(adapters.device.openUrl).toHaveBeenCalledWith("tel:+61491570157");
});

test("the history is read-only for a mechanic", async () => {
  await renderVehicleHistory({ role: "mechanic" });

  expect(
    screen.queryByRole("button", { name: /Edit|New job/ }),
  ).not.toBeOnTheScreen();
});

test("a new job uses the vehicle and its owner", async () => {
  const { server } = await renderVehicleHistory();

  await pressButton("New job");
  await fillField("What needs doing", "Service");
  await pressButton("Create job");

  expect(server.records.listRecords("jobs").at(-1)).toMatchObject({
    description: "Service",
    vehicleId: jobCard.vehicle.id,
    customerId: jobCard.customer.id,
  });
});

test("a new job at the free plan's limit opens the paywall", async () => {
  const jobs = Array.from({ length: 5 }, () => buildJob(jobCard.vehicle));
  await renderVehicleHistory({
    shop: { plan: "free" },
    records: { ...records, jobs },
  });

  await pressButton("New job");

  expect(screen.getByText("All 5 free job slots are in use")).toBeOnTheScreen();
});

test.each([
  ["Year", "19", /Enter a year from 1886/],
  ["Odometer (km)", "99999999", /That reading is too high/],
])("%s of %s gets a field error", async (label, text, expectedMessage) => {
  await renderVehicleHistory();
  await pressButton("Edit");
  await pressButton(/Edit vehicle/);

  await fillField(label, text);
  await pressButton("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a registration that another vehicle has shows a warning", async () => {
  const { server } = await renderVehicleHistory();
  server.records.saveRecords(
    buildJobCard({ vehicle: { registration: "KTR482" } }).records,
  );
  await pressButton("Edit");
  await pressButton(/Edit vehicle/);

  await fillField("Registration", "ktr-482");

  expect(screen.getByText(/KTR482 is already here/)).toBeOnTheScreen();
});

test("a saved address is shown with the owner", async () => {
  await renderVehicleHistory();
  await pressButton("Edit");
  await pressButton(/Edit customer/);

  await fillField("Address", "4 Wattle St, Coburg");
  await pressButton("Save");

  expect(screen.getByText("4 Wattle St, Coburg")).toBeOnTheScreen();
});

test("a job keeps its customer when the owner changes", async () => {
  await renderVehicleHistory();
  await pressButton("Edit");
  await pressButton(/Change owner/);

  await fillField("Customer name", "Lena Novak");
  await pressButton("Change owner");

  expect(screen.getByText("Owner at the time: Priya Shah")).toBeOnTheScreen();
});
