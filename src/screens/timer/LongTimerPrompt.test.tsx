import { fireEvent, screen } from "@testing-library/react-native";

import { buildRunningTimer } from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { advanceClock, getTimestamp, HOUR_MS } from "../../../test/clock";
import { renderApp } from "../../../test/renderApp";
import { flushUpdates, pressButton } from "../../../test/userActions";

const { job, records } = buildJobCard();

function renderWithTimer(startedAt: string) {
  const labourEntries = [buildRunningTimer(job, { startedAt })];
  return renderApp({
    role: "mechanic",
    records: { ...records, labourEntries },
  });
}

function pickEndTime(timeMs: number): void {
  fireEvent(screen.getByLabelText("End time"), "change", new Date(timeMs));
}

test("the prompt opens when a timer passes 12 hours", async () => {
  await renderWithTimer(getTimestamp(-11 * HOUR_MS));
  expect(screen.queryByText("Was your timer left on?")).not.toBeOnTheScreen();

  advanceClock(2 * HOUR_MS);
  await flushUpdates();

  expect(screen.getByText("Was your timer left on?")).toBeOnTheScreen();
});

test("Keep records the whole duration, rounded up", async () => {
  const { server } = await renderWithTimer(getTimestamp(-13 * HOUR_MS));

  await pressButton(/^Keep/);

  expect(server.records.listRecords("labourEntries")).toMatchObject([
    { minutes: 13 * 60 + 1 },
  ]);
});

test("Save records the entered end time", async () => {
  const startedAt = getTimestamp(-13 * HOUR_MS);
  const { server } = await renderWithTimer(startedAt);

  pickEndTime(Date.parse(startedAt) + 2 * HOUR_MS);
  await pressButton("Save 2 h");

  expect(server.records.listRecords("labourEntries")).toMatchObject([
    { minutes: 120 },
  ]);
});

test("a future end time cannot be saved", async () => {
  await renderWithTimer(getTimestamp(-13 * HOUR_MS));

  pickEndTime(Date.now() + HOUR_MS);
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});
