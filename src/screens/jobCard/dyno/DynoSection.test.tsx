import { screen } from "@testing-library/react-native";

import { buildDynoRun } from "../../../../test/builders/dynoRuns";
import {
  buildInvoicedFields,
  buildJobCard,
} from "../../../../test/builders/jobs";
import { renderJobCard } from "../../../../test/renderJobCard";
import { fillField, pressButton } from "../../../../test/userActions";

const jobCard = buildJobCard();
const records = {
  dynoRuns: [
    buildDynoRun(jobCard.job),
    buildDynoRun(jobCard.job, { runNo: 2, peakPowerKw: "204" }),
  ],
};

test("the chart describes each run to a screen reader", async () => {
  await renderJobCard(jobCard, { records });

  expect(
    screen.getByLabelText(
      "Dyno chart. Run 1: 168 kW, 342 Nm. Run 2: 204 kW, 342 Nm.",
    ),
  ).toBeOnTheScreen();
});

test("a later run shows its gain over the first", async () => {
  await renderJobCard(jobCard, { records });

  expect(screen.getByText("+36 kW")).toBeOnTheScreen();
});

test("a run entered in horsepower is stored in kW and Nm", async () => {
  const { server } = await renderJobCard(jobCard, {
    shop: { powerUnit: "hp" },
  });

  await pressButton("Add dyno run");
  await fillField("Peak power (hp)", "300");
  await fillField("Peak torque (lb-ft)", "300");
  await pressButton("Add run");

  expect(server.records.listRecords("dynoRuns")).toMatchObject([
    { peakPowerKw: "223.71", peakTorqueNm: "406.745" },
  ]);
});

test("editing the note does not round the stored peaks", async () => {
  const { server } = await renderJobCard(jobCard, {
    shop: { powerUnit: "hp" },
    records,
  });

  await pressButton(/Run 1/);
  await fillField("Note", "Baseline");
  await pressButton("Save");

  expect(server.records.listRecords("dynoRuns").at(-1)).toMatchObject({
    note: "Baseline",
    peakPowerKw: "168",
  });
});

test.each([
  ["Peak power (kW)", "16800", "Enter 3000 or less."],
  ["Peak torque (Nm)", "0", "Enter more than 0."],
  ["RPM at peak power", "59", "Enter an engine speed from 100 to 25000 rpm."],
])("%s of %s gets a field error", async (label, text, expectedMessage) => {
  await renderJobCard(jobCard);

  await pressButton("Add dyno run");
  await fillField(label, text);
  await pressButton("Add run");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("Undo restores a deleted run", async () => {
  await renderJobCard(jobCard, { records });
  await pressButton(/Run 2/);
  await pressButton("Delete dyno run");

  await pressButton("Undo");

  expect(screen.getByText("Run 2 · 204 kW · 342 Nm")).toBeOnTheScreen();
});

test("an invoiced job's runs are read-only", async () => {
  const invoicedCard = buildJobCard({ job: buildInvoicedFields() });

  await renderJobCard(invoicedCard, {
    records: { dynoRuns: [buildDynoRun(invoicedCard.job)] },
  });

  expect(screen.getByText(/Run 1/)).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Run 1|Add dyno run/ }),
  ).not.toBeOnTheScreen();
});

test("no string is rendered outside Text, which is an error on a phone", async () => {
  await renderJobCard(jobCard, { records });

  const views = screen.UNSAFE_root.findAll(
    ({ type }) => String(type) === "View",
  );

  const children = views.flatMap((view) => view.children);
  expect(children.filter((child) => typeof child === "string")).toEqual([]);
});

async function addDynoRunWithGraph(): Promise<void> {
  await pressButton("Add dyno run");
  await fillField(/^Peak power/, "204");
  await fillField(/^Peak torque/, "405");
  await pressButton("Add graph photo");
  await pressButton("Take photo");
  await pressButton("Add run");
}

test("a dyno run opens its graph photo", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });
  await addDynoRunWithGraph();

  await pressButton("View graph");

  expect(screen.getByText("Photo 1 of 1")).toBeOnTheScreen();
});

test("a dyno run is saved without a graph photo that the server rejected", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });
  server.getRejectionCode = ({ type }) =>
    type === "photo.create" ? "pro_plan_required" : null;

  await addDynoRunWithGraph();

  expect(server.records.listRecords("dynoRuns")).toMatchObject([
    { photoId: null },
  ]);
});
