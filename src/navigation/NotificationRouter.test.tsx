import { act, screen } from "@testing-library/react-native";

import { buildJobCard } from "../../test/builders/jobs";
import { MEMBERS } from "../../test/builders/members";
import { renderApp, type TestApp } from "../../test/renderApp";
import { flushUpdates, pressButton } from "../../test/userActions";

const { job, records } = buildJobCard();
const JOB_DATA = { memberId: MEMBERS.admin.id, jobId: job.id };

async function tapNotification(
  { adapters }: TestApp,
  data: unknown,
): Promise<void> {
  act(() => adapters.push.taps.emitEvent(data));
  await flushUpdates();
}

function queryJobCard() {
  return screen.queryByRole("button", { name: "Add part" });
}

async function renderOfflineWithoutJob(): Promise<TestApp> {
  const app = await renderApp();
  app.network.isOffline = true;
  app.server.records.saveRecords(records);
  return app;
}

test("a tap opens a local job without the network", async () => {
  const app = await renderApp({ records });
  app.network.isOffline = true;

  await tapNotification(app, JOB_DATA);

  expect(queryJobCard()).toBeOnTheScreen();
});

test("a cold start pulls the tapped job and opens it", async () => {
  const app = await renderOfflineWithoutJob();
  app.adapters.push.launchData = JOB_DATA;
  app.network.isOffline = false;

  await app.restartApp();
  await flushUpdates();

  expect(queryJobCard()).toBeOnTheScreen();
});

test("Try again opens a job whose first pull failed", async () => {
  const app = await renderOfflineWithoutJob();
  await tapNotification(app, JOB_DATA);
  app.network.isOffline = false;

  await pressButton("Try again");

  expect(queryJobCard()).toBeOnTheScreen();
});

test("a tap on another member's notification opens nothing", async () => {
  const app = await renderApp({ role: "mechanic", records });

  await tapNotification(app, JOB_DATA);

  expect(queryJobCard()).toBeNull();
});

test("a received notification triggers a pull", async () => {
  const app = await renderOfflineWithoutJob();
  app.network.isOffline = false;

  app.adapters.push.arrivals.emitEvent(JOB_DATA);
  await flushUpdates();

  expect(screen.getByText(job.description)).toBeOnTheScreen();
});

test("a cold start opens the tapped thread", async () => {
  const app = await renderApp({ shop: { smsAddon: true } });
  app.adapters.push.launchData = {
    memberId: MEMBERS.admin.id,
    customerPhone: "+61491570156",
  };

  await app.restartApp();

  expect(screen.getByLabelText("Reply by text")).toBeOnTheScreen();
});
