import { fireEvent, screen } from "@testing-library/react-native";

import { buildPartLine } from "../../../test/builders/jobLines";
import { buildJob, buildJobCard } from "../../../test/builders/jobs";
import { renderJobCard } from "../../../test/renderJobCard";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../test/userActions";

const jobCard = buildJobCard();
const { job, vehicle } = jobCard;
const earlierJob = buildJob(vehicle, { status: "complete" });
const oil = { description: "Engine oil", partNo: "EO-1", qty: "4.5" };
const earlierLine = buildPartLine(earlierJob, { ...oil, unitPrice: "14" });
const records = { jobs: [job, earlierJob], partLines: [earlierLine] };

test("a vehicle's suggestion fills the part and quantity, without a price", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "mechanic",
    records,
  });

  await pressButton("Add part");
  await pressButton(/on this vehicle/);
  await pressButton("Add part");

  expect(server.records.listRecords("partLines").at(-1)).toMatchObject({
    ...oil,
    jobId: job.id,
    unitPrice: null,
  });
});

test("the part form offers the front desk the last price", async () => {
  await renderJobCard(jobCard, { role: "front_desk", records });
  await pressButton("Add part");
  await pressButton(/Engine oil/);

  await pressButton("Use last price $14.00");

  expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("14");
});

test("the last price replaces a half-typed price", async () => {
  const line = buildPartLine(job, oil);
  const { server } = await renderJobCard(jobCard, {
    records: { ...records, partLines: [earlierLine, line] },
  });
  const label = "Unit price of Engine oil";
  fireEvent(screen.getByLabelText(label), "focus");
  await fillField(label, "9");

  await pressButton("Use last price $14.00");
  fireEvent(screen.getByLabelText(label), "blur");
  await flushUpdates();

  expect(server.records.findRecord("partLines", line.id)?.unitPrice).toBe("14");
});

test("Add another saves the part and empties the open form", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });
  await pressButton("Add part");
  await fillField("Description", "Sump plug");

  await pressButton("Add another");

  expect(screen.getByText("Added 1× Sump plug")).toBeOnTheScreen();
  expect(screen.getByLabelText("Description")).toHaveDisplayValue("");
});

test("Add another requires a description", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });
  await pressButton("Add part");

  await pressButton("Add another");

  expect(screen.getByText("Say what the part is.")).toBeOnTheScreen();
});

test("a quick duration sets the labour minutes", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Add labour");
  await pressControl("radio", "1 h 30 min");
  await pressButton("Add labour");

  expect(server.records.listRecords("labourEntries")).toMatchObject([
    { minutes: 90 },
  ]);
});

test.each([
  ["mechanic", ["Start", "No parts on this job.", "Total so far"]],
  ["front_desk", ["No parts on this job.", "Total so far", "Start timer"]],
] as const)(
  "role=%s sees the sections in the order %j",
  async (role, expectedTexts) => {
    await renderJobCard(jobCard, { role });

    const elements = screen.getAllByText(
      /^(Start|Start timer|No parts.*|Total so far)$/,
    );

    expect(elements.map(({ props }) => props.children)).toEqual(expectedTexts);
  },
);
