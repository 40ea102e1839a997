import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../../test/builders/jobs";
import { renderApp } from "../../../test/renderApp";
import { fillField, pressButton } from "../../../test/userActions";

const { vehicle, records } = buildJobCard();

async function openNewJob() {
  const app = await renderApp({ role: "front_desk", records });
  await pressButton("New job");
  return app;
}

test("a job for a new vehicle and customer opens its card", async () => {
  await openNewJob();

  await fillField("Registration", "xy-99 z");
  await fillField("Customer name", "Tom Reid");
  await fillField("What needs doing", "Logbook service");
  await pressButton("Create job");

  expect(screen.getByRole("heading", { name: "Job card" })).toBeOnTheScreen();
  expect(screen.getByText("XY99Z")).toBeOnTheScreen();
});

test("choosing a suggested vehicle reuses it and its owner", async () => {
  const { server } = await openNewJob();

  await fillField("Registration", "ab1");
  await pressButton(/AB12CD/);
  await fillField("What needs doing", "Logbook service");
  await pressButton("Create job");

  expect(server.records.listRecords("jobs").at(-1)).toMatchObject({
    description: "Logbook service",
    vehicleId: vehicle.id,
    customerId: vehicle.customerId,
  });
});

test("a chosen vehicle without a make or model has a generic title", async () => {
  const jobCard = buildJobCard({ vehicle: { make: null, model: null } });
  await renderApp({ role: "front_desk", records: jobCard.records });
  await pressButton("New job");

  await fillField("Registration", "ab1");
  await pressButton(/AB12CD/);

  // The section's heading and the row's title.
  expect(screen.getAllByText("Vehicle")).toHaveLength(2);
});

test("field errors keep what was typed", async () => {
  await openNewJob();

  await fillField("Phone", "12");
  await pressButton("Create job");

  expect(screen.getByText(/Check this phone number/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("12");
});

test("a draft survives a restart", async () => {
  const { restartApp } = await openNewJob();
  await fillField("What needs doing", "Logbook service");

  await restartApp();
  await pressButton("New job");

  expect(screen.getByLabelText("What needs doing")).toHaveDisplayValue(
    "Logbook service",
  );
});

test("Discard clears a restored draft", async () => {
  await openNewJob();
  await fillField("What needs doing", "Logbook service");
  await pressButton("Back");
  await pressButton("New job");

  await pressButton("Discard draft");

  expect(screen.getByLabelText("What needs doing")).toHaveDisplayValue("");
});
