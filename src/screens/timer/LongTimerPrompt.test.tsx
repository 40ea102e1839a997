import { fireEvent, screen } from "@testing-library/react-native";

import { buildRunningTimer } from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { advanceClock, getTimestamp, HOUR_MS } from "../../../test/clock";
import { renderApp } from "../../../test/renderApp";
import {
  advanceTimers,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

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

describe("when the timer passes 12 hours behind another sheet", () => {
  async function renderWithOpenSheet() {
    const labourEntries = [
      buildRunningTimer(job, { startedAt: getTimestamp(-11 * HOUR_MS) }),
      buildRunningTimer(job, { memberId: MEMBERS.admin.id }),
    ];
    const app = await renderApp({
      role: "mechanic",
      records: { ...records, labourEntries },
    });
    await pressButton("Timer running on AB12CD");
    await pressButton("Complete");
    advanceClock(2 * HOUR_MS);
    await flushUpdates();
    return app;
  }

  test("the prompt does not open as a second modal", async () => {
    await renderWithOpenSheet();

    expect(screen.queryByText("Was your timer left on?")).not.toBeOnTheScreen();
  });

  test("the prompt opens after the sheet closes", async () => {
    await renderWithOpenSheet();

    await pressButton("Cancel");
    await advanceTimers(1000);

    expect(screen.getByText("Was your timer left on?")).toBeOnTheScreen();
  });

  test("the sheet cannot stop the unconfirmed timer", async () => {
    const { server } = await renderWithOpenSheet();

    await pressButton("Stop and complete");

    expect(screen.getByText(/check its time first/)).toBeOnTheScreen();
    expect(server.records.listRecords("labourEntries")).toMatchObject([
      { endedAt: null },
      { endedAt: null },
    ]);
  });
});
