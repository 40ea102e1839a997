import { screen } from "@testing-library/react-native";

import { buildFounder } from "../../../test/builders/members";
import { buildShop } from "../../../test/builders/shops";
import {
  getServerShop,
  renderSettingsPage,
} from "../../../test/renderSettings";
import {
  fillField,
  flushUpdates,
  pressButton,
} from "../../../test/userActions";

test("an invoice issued while the prefix is edited does not block Save", async () => {
  const app = await renderSettingsPage(/Invoice numbers/);
  await fillField("Prefix", "HM/");
  app.server.records.saveRecord("shops", buildShop({ nextInvoiceNo: 2 }));
  await flushUpdates();

  await pressButton("Save");

  expect(getServerShop(app)?.invoicePrefix).toBe("HM/");
});

test("a synced change does not overwrite an edited field", async () => {
  const { server } = await renderSettingsPage(/Shop details/);
  await fillField("Shop name", "Bayside Auto");

  server.records.saveRecord("shops", buildShop({ name: "Quay Motors" }));
  await flushUpdates();

  expect(screen.getByLabelText("Shop name")).toHaveDisplayValue("Bayside Auto");
});

test("a synced change does not close an open option list", async () => {
  const { server } = await renderSettingsPage(/Time zone and units/);
  await pressButton(/^Country:/);
  await fillField("Search options", "zeal");

  server.records.saveRecord("shops", buildShop({ powerUnit: "hp" }));
  await flushUpdates();

  expect(screen.getByLabelText("Search options")).toHaveDisplayValue("zeal");
});

test.each([
  { rowName: /Shop details/, label: "Shop name" },
  { rowName: /Time zone and units/, label: "Country" },
  { rowName: /Time zone and units/, label: "Odometer" },
])("a read-only admin cannot edit $label", async ({ rowName, label }) => {
  await renderSettingsPage(rowName, {
    shop: { plan: "free" },
    records: { members: [buildFounder()] },
  });

  expect(screen.getByLabelText(label)).toHaveProp("readOnly", true);
});

test.each([
  { rowName: /Branding/, label: "Yellow" },
  { rowName: /Branding/, label: "Choose logo" },
])("becoming read-only disables $label", async ({ rowName, label }) => {
  const { server } = await renderSettingsPage(rowName, {
    records: { members: [buildFounder()] },
  });

  server.records.saveRecord("shops", buildShop({ plan: "free" }));
  await flushUpdates();

  expect(screen.getByLabelText(label)).toBeDisabled();
});
