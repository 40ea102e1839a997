import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";
import { FakeServer } from "../../../test/server/FakeServer";
import { fillField, pressButton } from "../../../test/userActions";

async function signInWithoutShop() {
  const app = await renderApp({ role: null, server: new FakeServer() });
  await pressButton("Sign in with Apple");
  return app;
}

async function submitShop(): Promise<void> {
  await fillField("Shop name", "Bayside Auto");
  await fillField("Your name", "Casey Lee");
  await fillField("Labour rate", "$120");
  await pressButton("Create shop");
}

test("a new shop takes its defaults from the device's country", async () => {
  const { server } = await signInWithoutShop();

  await submitShop();

  expect(screen.getByRole("heading", { name: "Jobs" })).toBeOnTheScreen();
  expect(server.records.listRecords("shops")).toMatchObject([
    { currency: "AUD", taxRate: "0.1", labourRate: "120" },
  ]);
});

test("choosing a country updates the currency and tax rate", async () => {
  await signInWithoutShop();

  await pressButton(/^Country/);
  await fillField("Search options", "zeal");
  await pressButton(/New Zealand/);

  expect(
    screen.getByRole("button", { name: /^Currency.*NZD/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Tax rate (%)")).toHaveDisplayValue("15");
});

test("an empty form shows its field errors", async () => {
  await signInWithoutShop();

  await pressButton("Create shop");

  expect(screen.getByText("Enter your shop’s name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your hourly rate.")).toBeOnTheScreen();
});

test("a failed request keeps what was typed", async () => {
  const { network } = await signInWithoutShop();
  network.isOffline = true;

  await submitShop();

  expect(screen.getByText(/Can’t reach Hoistbook/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Shop name")).toHaveDisplayValue("Bayside Auto");
});

test("a draft survives a restart", async () => {
  const { restartApp } = await signInWithoutShop();
  await fillField("Shop name", "Bayside Auto");

  await restartApp();

  expect(screen.getByLabelText("Shop name")).toHaveDisplayValue("Bayside Auto");
});

test("a restored draft can be discarded", async () => {
  const { restartApp } = await signInWithoutShop();
  await fillField("Shop name", "Bayside Auto");
  await restartApp();

  await pressButton("Discard draft");

  expect(screen.getByLabelText("Shop name")).toHaveDisplayValue("");
});

test("deleting the account deletes its draft", async () => {
  const { adapters } = await signInWithoutShop();
  await fillField("Shop name", "Bayside Auto");

  await pressButton("Delete account");
  await pressButton("Delete account");

  expect(await adapters.keyValueStore.getAllKeys()).toEqual([]);
});
