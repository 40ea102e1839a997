import { screen } from "@testing-library/react-native";

import { buildJobCard } from "../../test/builders/jobs";
import { MEMBERS } from "../../test/builders/members";
import { renderApp } from "../../test/renderApp";
import { renderJobCard } from "../../test/renderJobCard";
import { flushUpdates, pressButton } from "../../test/userActions";

/** Resolves on the sign-in screen, with the mechanic's "Complete" still queued. */
async function completeJobWithExpiredSession() {
  const app = await renderJobCard(buildJobCard(), { role: "mechanic" });
  app.server.userIdsBySessionToken.clear();
  await pressButton("Complete");
  return app;
}

test("a 401 opens sign-in with an explanation", async () => {
  await completeJobWithExpiredSession();

  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
});

test("signing in after a 401 pushes the queue", async () => {
  const { adapters, server } = await completeJobWithExpiredSession();

  adapters.appleSignIn.userId = MEMBERS.mechanic.userId;
  await pressButton("Sign in with Apple");

  expect(server.records.listRecords("jobs")).toMatchObject([
    { status: "complete" },
  ]);
});

test("another user on the device does not inherit the queue", async () => {
  const { adapters, server } = await completeJobWithExpiredSession();

  adapters.appleSignIn.userId = MEMBERS.admin.userId;
  await pressButton("Sign in with Apple");

  expect(screen.getByRole("button", { name: /AB12CD/ })).toBeOnTheScreen();
  expect(server.records.listRecords("jobs")).toMatchObject([
    { status: "open" },
  ]);
});

test("a removed member's device deletes the shop's data", async () => {
  const { adapters, server } = await renderApp({ role: "mechanic" });

  server.records.saveRecord("members", {
    ...MEMBERS.mechanic,
    status: "removed",
  });
  await flushUpdates();

  expect(adapters.sqlite.listDatabaseNames()).toEqual([]);
  expect(await adapters.keyValueStore.getAllKeys()).toEqual([]);
});
