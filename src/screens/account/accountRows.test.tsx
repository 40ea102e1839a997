import { screen } from "@testing-library/react-native";

import { buildFounder, MEMBERS } from "../../../test/builders/members";
import { buildShop } from "../../../test/builders/shops";
import { PULL_INTERVAL_MS } from "../../../test/fakes/createFakeAdapters";
import { renderApp } from "../../../test/renderApp";
import { renderSettingsPage } from "../../../test/renderSettings";
import { FakeServer } from "../../../test/server/FakeServer";
import {
  advanceTimers,
  fillField,
  pressButton,
  pressTab,
} from "../../../test/userActions";

async function renderMechanicProfile() {
  const app = await renderApp({ role: "mechanic" });
  await pressTab("Profile");
  return app;
}

async function renderOnlyMemberProfile(): Promise<void> {
  const server = new FakeServer();
  server.records.saveRecords({
    shops: [buildShop({ name: "Bayside Auto" })],
    members: [MEMBERS.admin],
  });
  await renderSettingsPage(/Profile/, { server });
}

async function confirmAccountDeletion(): Promise<void> {
  await pressButton("Delete account");
  await pressButton("Delete account");
}

test("a member edits their own name", async () => {
  await renderMechanicProfile();

  await pressButton("Edit name");
  await fillField("Your name", "Michael Taylor");
  await pressButton("Save");

  expect(screen.getByText("Michael Taylor")).toBeOnTheScreen();
});

test("account deletion erases the device's data", async () => {
  const { adapters } = await renderMechanicProfile();

  await confirmAccountDeletion();

  expect(adapters.sqlite.listDatabaseNames()).toEqual([]);
  expect(await adapters.keyValueStore.getAllKeys()).toEqual([]);
});

test("deletion on another device erases this device's data", async () => {
  const { adapters, server, restartApp } = await renderMechanicProfile();

  server.deletedUserIds.add(MEMBERS.mechanic.userId);
  await restartApp();

  expect(adapters.sqlite.listDatabaseNames()).toEqual([]);
  expect(await adapters.keyValueStore.getAllKeys()).toEqual([]);
});

test("a deletion whose response is lost completes at the next pull", async () => {
  const { network } = await renderMechanicProfile();
  network.dropsResponses = true;
  await confirmAccountDeletion();

  network.dropsResponses = false;
  await advanceTimers(PULL_INTERVAL_MS);

  expect(screen.getByText("Your account has been deleted.")).toBeOnTheScreen();
});

test("deletion without an Apple token explains manual revocation", async () => {
  await renderMechanicProfile();

  await confirmAccountDeletion();

  expect(screen.getByText(/your Apple Account settings/)).toBeOnTheScreen();
});

test("deletion offline asks for a connection", async () => {
  const { network } = await renderMechanicProfile();
  network.isOffline = true;

  await confirmAccountDeletion();

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
});

test("a team's only admin is told to appoint another first", async () => {
  await renderSettingsPage(/Profile/);

  await pressButton("Delete account");

  expect(screen.getByText(/needs at least one admin/)).toBeOnTheScreen();
});

test("an admin of a Pro shop is warned that billing continues", async () => {
  await renderSettingsPage(/Profile/, {
    records: { members: [buildFounder()] },
  });

  await pressButton("Delete account");

  expect(screen.getByText(/until you cancel it/)).toBeOnTheScreen();
});

test("a user without a shop can delete their account", async () => {
  await renderApp({ role: null });
  await pressButton("Sign in with Apple");

  await confirmAccountDeletion();

  expect(screen.getByText("Your account has been deleted.")).toBeOnTheScreen();
});

test.each([
  ["Bayside Auto", /account has been deleted/],
  ["Bayside", /isn’t the shop’s name/],
])("the only member typing %s sees %s", async (shopName, expectedMessage) => {
  await renderOnlyMemberProfile();

  await pressButton("Delete account");
  await fillField("Shop name", shopName);
  await pressButton("Delete account and shop");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
