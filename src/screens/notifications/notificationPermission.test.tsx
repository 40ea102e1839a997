import { screen } from "@testing-library/react-native";

import { renderApp, type TestApp } from "../../../test/renderApp";
import { flushUpdates, pressButton, pressTab } from "../../../test/userActions";
import type { PushPermission } from "../../types/push";

const PROMPT_TITLE = "Know when a job is yours";

async function setSystemPermission(
  { adapters }: TestApp,
  permission: PushPermission,
): Promise<void> {
  adapters.push.permission = permission;
  adapters.device.foregroundEvents.emitEvent();
  await flushUpdates();
}

async function renderMechanicApp(permission: PushPermission): Promise<TestApp> {
  const app = await renderApp({ role: "mechanic" });
  await setSystemPermission(app, permission);
  return app;
}

async function renderProfile(permission: PushPermission): Promise<TestApp> {
  const app = await renderMechanicApp(permission);
  await pressTab("Profile");
  return app;
}

test("a mechanic is prompted before the first assignment", async () => {
  await renderMechanicApp("undetermined");

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
});

test("the app's prompt precedes the system's", async () => {
  const { adapters } = await renderMechanicApp("undetermined");

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(adapters.push.requestPermission).not.toHaveBeenCalled();
});

test("Turn on registers the device", async () => {
  const { server } = await renderMechanicApp("undetermined");

  await pressButton("Turn on notifications");

  expect(server.sessionTokensByPushToken.has("device-token")).toBe(true);
});

test("a refusal closes the prompt even if the system can ask again", async () => {
  const { adapters } = await renderMechanicApp("undetermined");
  adapters.push.promptResult = "undetermined";

  await pressButton("Turn on notifications");

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test("Not now persists across a restart", async () => {
  const { restartApp } = await renderMechanicApp("undetermined");

  await pressButton("Not now");
  await restartApp();

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test("the Profile row turns notifications on", async () => {
  await renderProfile("undetermined");

  await pressButton(/Notifications/);

  expect(screen.getByText("Jobs assigned to you")).toBeOnTheScreen();
});

test("the Profile row shows a pending registration while offline", async () => {
  const { network } = await renderProfile("undetermined");
  network.isOffline = true;

  await pressButton(/Notifications/);

  expect(screen.getByText("Waiting to connect")).toBeOnTheScreen();
});

test("the denied row opens the system's settings", async () => {
  const { adapters } = await renderProfile("denied");

  await pressButton(/Blocked on this device/);

  expect(adapters.push.openSystemSettings).toHaveBeenCalled();
});

test("the row reflects a permission granted in the system's settings", async () => {
  const app = await renderProfile("denied");

  await setSystemPermission(app, "granted");

  expect(screen.getByText("Jobs assigned to you")).toBeOnTheScreen();
});
