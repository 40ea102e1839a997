import { screen } from "@testing-library/react-native";

import { buildNoteActivity } from "../../../../test/builders/activity";
import { buildJobCard } from "../../../../test/builders/jobs";
import { MINUTE_MS } from "../../../../test/clock";
import { renderApp, type TestApp } from "../../../../test/renderApp";
import {
  advanceTimers,
  flushUpdates,
  pressButton,
} from "../../../../test/userActions";

const { job, records } = buildJobCard();

async function renderJobList(entryCount: number): Promise<TestApp> {
  const app = await renderApp({ records });
  app.server.activityByJobId.set(job.id, buildNoteActivity(entryCount));
  return app;
}

test("the activity refreshes when the job's version changes", async () => {
  const { server } = await renderJobList(1);
  await pressButton(/AB12CD/);

  server.activityByJobId.set(job.id, buildNoteActivity(2));
  server.records.saveRecord("jobs", { ...job, version: job.version + 1 });
  await flushUpdates();

  expect(screen.getAllByText("Added a note")).toHaveLength(2);
});

test("fetched entries are shown before their stored copy is read", async () => {
  const { adapters, server } = await renderApp({ records });
  // From the request on, the stored copy cannot be read back.
  jest.spyOn(server.activityByJobId, "get").mockImplementation(() => {
    adapters.sqlite.failurePattern = /^select .* from "jobActivity"/;
    return buildNoteActivity(1);
  });

  await pressButton(/AB12CD/);

  expect(screen.getByText("Added a note")).toBeOnTheScreen();
});

test("an entry says Just now for its first minute", async () => {
  await renderJobList(1);
  await pressButton(/AB12CD/);
  expect(screen.getByText(/Just now/)).toBeOnTheScreen();

  await advanceTimers(MINUTE_MS);

  expect(screen.queryByText(/Just now/)).not.toBeOnTheScreen();
});

test("earlier entries are shown on request", async () => {
  await renderJobList(8);
  await pressButton(/AB12CD/);

  await pressButton("Show earlier activity");

  expect(screen.getAllByText("Added a note")).toHaveLength(8);
});

test("loaded entries survive an offline restart", async () => {
  const { network, restartApp } = await renderJobList(1);
  await pressButton(/AB12CD/);
  network.isOffline = true;

  await restartApp();
  await pressButton(/AB12CD/);

  expect(screen.getByText("Added a note")).toBeOnTheScreen();
  expect(
    screen.getByText("Newer activity will appear when you reconnect."),
  ).toBeOnTheScreen();
});

test("a failed request can be retried", async () => {
  const { network } = await renderJobList(1);
  network.failingPath = `/jobs/${job.id}/activity`;
  await pressButton(/AB12CD/);
  network.failingPath = null;

  await pressButton("Reload activity");

  expect(screen.getByText("Added a note")).toBeOnTheScreen();
});
