import { screen } from "@testing-library/react-native";

import { MEMBERS } from "../../../test/builders/members";
import { renderApp } from "../../../test/renderApp";
import {
  renderSettings,
  renderSettingsPage,
} from "../../../test/renderSettings";
import { flushUpdates } from "../../../test/userActions";

test("an admin's rows show their current values", async () => {
  await renderSettings({ shop: { nextInvoiceNo: 1042 } });

  expect(screen.getByText("$80.00 an hour · GST 10%")).toBeOnTheScreen();
  expect(screen.getByText("Perth · km · kW")).toBeOnTheScreen();
  expect(screen.getByText("Next is INV-1042")).toBeOnTheScreen();
});

test("an admin signs out from their profile", async () => {
  await renderSettingsPage(/Profile/);

  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

test("the front desk gets sign-out and no shop settings", async () => {
  await renderSettings({ role: "front_desk" });

  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  expect(screen.queryByText("Rates and tax")).toBeNull();
});

test("a mechanic gets Profile in place of Settings", async () => {
  await renderApp({ role: "mechanic" });

  expect(screen.getByLabelText("Profile")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Settings")).toBeNull();
});

test.each([
  [/Branding/, "Colour code"],
  [/Parts catalogue/, "API key"],
])("%s does not open on the free plan", async (rowName, fieldLabel) => {
  await renderSettingsPage(rowName, { shop: { plan: "free" } });

  expect(screen.queryByLabelText(fieldLabel)).toBeNull();
});

test("an open page closes when its admin is demoted", async () => {
  const { server } = await renderSettingsPage(/Rates and tax/);

  server.records.saveRecord("members", { ...MEMBERS.admin, role: "mechanic" });
  await flushUpdates();

  expect(screen.queryByLabelText("Labour rate")).toBeNull();
});
