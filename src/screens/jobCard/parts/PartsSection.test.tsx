import { screen } from "@testing-library/react-native";

import { buildPartLine } from "../../../../test/builders/jobLines";
import { buildJobCard } from "../../../../test/builders/jobs";
import { renderJobCard } from "../../../../test/renderJobCard";
import {
  fillAndBlurField,
  fillField,
  pressButton,
} from "../../../../test/userActions";

const jobCard = buildJobCard();
const records = { partLines: [buildPartLine(jobCard.job)] };

test("a mechanic adds a part with a decimal quantity", async () => {
  const { server } = await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Add part");
  await fillField("Description", "Engine oil");
  await fillField("Quantity", "4,5");
  await pressButton("Add part");

  expect(server.records.listRecords("partLines")).toMatchObject([
    { qty: "4.5", unitPrice: null },
  ]);
});

test("the stepper increments the quantity", async () => {
  await renderJobCard(jobCard, { role: "mechanic", records });

  await pressButton(/Brake pads/);
  await pressButton("One more");
  await pressButton("Save");

  expect(screen.getByText("2×")).toBeOnTheScreen();
});

test("the unit price is read-only for a mechanic", async () => {
  await renderJobCard(jobCard, { role: "mechanic", records });

  await pressButton(/Brake pads/);

  expect(screen.getByLabelText("Unit price")).toHaveProp("readOnly", true);
});

test("the front desk prices a part in place", async () => {
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records,
  });

  await fillAndBlurField("Unit price of Brake pads", "$89.95");

  expect(server.records.listRecords("partLines")).toMatchObject([
    { unitPrice: "89.95" },
  ]);
});

test("a negative price shows a field error", async () => {
  await renderJobCard(jobCard, { role: "front_desk", records });

  await fillAndBlurField("Unit price of Brake pads", "-5");

  expect(screen.getByText("This can’t be negative.")).toBeOnTheScreen();
});

test("Undo restores a deleted part", async () => {
  await renderJobCard(jobCard, { role: "mechanic", records });
  await pressButton(/Brake pads/);
  await pressButton("Delete part");
  expect(screen.queryByText("Brake pads")).not.toBeOnTheScreen();

  await pressButton("Undo");

  expect(screen.getByText("Brake pads")).toBeOnTheScreen();
});
