import { screen } from "@testing-library/react-native";

import { buildLabourEntry } from "../../../../test/builders/jobLines";
import { buildJobCard } from "../../../../test/builders/jobs";
import { advanceClock, MINUTE_MS } from "../../../../test/clock";
import { renderJobCard } from "../../../../test/renderJobCard";
import { fillField, pressButton } from "../../../../test/userActions";

const jobCard = buildJobCard();

test("a timer keeps running across a restart", async () => {
  const { server, restartApp } = await renderJobCard(jobCard, {
    role: "mechanic",
  });
  await pressButton("Start timer");

  advanceClock(9.5 * MINUTE_MS);
  await restartApp();
  await pressButton("Stop timer");

  expect(server.records.listRecords("labourEntries")).toMatchObject([
    { minutes: 10 },
  ]);
});

test("manual labour accepts decimal hours", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Add labour");
  await fillField("Hours", "1.5");
  await pressButton("Add labour");

  expect(screen.getByRole("button", { name: /1 h 30 min/ })).toBeOnTheScreen();
});

test("manual labour requires a duration", async () => {
  await renderJobCard(jobCard, { role: "mechanic" });

  await pressButton("Add labour");
  await pressButton("Add labour");

  expect(screen.getByText("Enter how long it took.")).toBeOnTheScreen();
});

test("the front desk corrects a mechanic's timer", async () => {
  const labourEntries = [
    buildLabourEntry(jobCard.job, { source: "timer", minutes: 60 }),
  ];
  const { server } = await renderJobCard(jobCard, {
    role: "front_desk",
    records: { labourEntries },
  });

  await pressButton(/1 h/);
  await fillField("Minutes", "15");
  await pressButton("Save");

  expect(server.records.listRecords("labourEntries")).toMatchObject([
    { minutes: 75, source: "corrected" },
  ]);
});
