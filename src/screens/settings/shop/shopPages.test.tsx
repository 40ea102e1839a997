import { screen } from "@testing-library/react-native";

import { buildInvoice } from "../../../../test/builders/invoices";
import { buildShop } from "../../../../test/builders/shops";
import {
  getServerShop,
  renderSettingsPage,
} from "../../../../test/renderSettings";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "../../../../test/userActions";

describe("Shop details", () => {
  test("saves a typed phone number as E.164", async () => {
    const app = await renderSettingsPage(/Shop details/);

    await fillField("Phone", "(03) 5550 0142");
    await pressButton("Save");

    expect(getServerShop(app)?.phone).toBe("+61355500142");
  });

  test("shows an address saved offline in its row", async () => {
    const { network } = await renderSettingsPage(/Shop details/);
    network.isOffline = true;

    await fillField("Address", "2 Quay Street\nHobart");
    await pressButton("Save");

    expect(screen.getByText("2 Quay Street, Hobart")).toBeOnTheScreen();
  });

  test("keeps another admin's change to a different field", async () => {
    const app = await renderSettingsPage(/Shop details/);
    app.server.records.saveRecord("shops", buildShop({ name: "Quay Motors" }));

    await fillField("Address", "2 Quay Street");
    await pressButton("Save");

    expect(getServerShop(app)).toMatchObject({
      name: "Quay Motors",
      address: "2 Quay Street",
    });
  });

  test("keeps unsaved text as a draft", async () => {
    await renderSettingsPage(/Shop details/);
    await fillField("Shop name", "Quay Motors");

    await pressButton("Back");
    await pressButton(/Shop details/);

    expect(screen.getByLabelText("Shop name")).toHaveDisplayValue(
      "Quay Motors",
    );
  });
});

describe("Time zone and units", () => {
  test("saves a time zone found by its city", async () => {
    const app = await renderSettingsPage(/Time zone and units/);

    await pressButton(/^Time zone:/);
    await fillField("Search options", "new york");
    await pressButton("New York · America");
    await pressButton("Save");

    expect(getServerShop(app)?.timeZone).toBe("America/New_York");
  });

  test("warns that another distance unit converts no reading", async () => {
    await renderSettingsPage(/Time zone and units/);

    await pressControl("radio", "Miles");

    expect(screen.getByText(/900 km will show as 900 mi/)).toBeOnTheScreen();
  });

  test("saves a unit", async () => {
    const app = await renderSettingsPage(/Time zone and units/);

    await pressControl("radio", "Miles");
    await pressButton("Save");

    expect(getServerShop(app)?.distanceUnit).toBe("mi");
  });
});

describe("Rates and tax", () => {
  async function selectCurrency(code: string): Promise<void> {
    await pressButton(/^Currency:/);
    await fillField("Search options", code);
    await pressButton(new RegExp(`^${code}`));
  }

  test("saves the tax percentage as a fraction", async () => {
    const app = await renderSettingsPage(/Rates and tax/);

    await fillField("Tax rate (%)", "8.875");
    await pressButton("Save");

    expect(getServerShop(app)?.taxRate).toBe("0.08875");
  });

  test("refuses a tax rate over 100%", async () => {
    await renderSettingsPage(/Rates and tax/);

    await fillField("Tax rate (%)", "101");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter 100 or less.");
  });

  test("locks the currency after the first invoice", async () => {
    const invoices = [buildInvoice({ invoiceNo: "INV-1" })];

    await renderSettingsPage(/Rates and tax/, { records: { invoices } });

    expect(screen.getByLabelText("Currency")).toHaveDisplayValue(/Fixed/);
  });

  test("warns that another currency converts no price", async () => {
    await renderSettingsPage(/Rates and tax/);

    await selectCurrency("NZD");

    expect(screen.getByText(/100 AUD will show as 100 NZD/)).toBeOnTheScreen();
  });

  test("omits a currency that was chosen before the first invoice", async () => {
    const app = await renderSettingsPage(/Rates and tax/);
    await selectCurrency("NZD");
    app.server.records.saveRecord("invoices", buildInvoice());

    await fillField("Labour rate", "95");
    await pressButton("Save");

    expect(getServerShop(app)).toMatchObject({
      currency: "AUD",
      labourRate: "95",
    });
  });
});

describe("Invoice numbers", () => {
  test("previews the next number", async () => {
    await renderSettingsPage(/Invoice numbers/);

    await fillField("Prefix", "HM/");
    await fillField("Next number", "1,042");

    expect(screen.getByText("HM/1042")).toBeOnTheScreen();
  });

  test("follows an invoice issued on another device", async () => {
    const { server } = await renderSettingsPage(/Invoice numbers/);

    server.records.saveRecord("shops", buildShop({ nextInvoiceNo: 2 }));
    await flushUpdates();

    expect(screen.getByLabelText("Next number")).toHaveDisplayValue("2");
  });

  test("saves a raised number", async () => {
    const app = await renderSettingsPage(/Invoice numbers/);

    await fillField("Next number", "1042");
    await pressButton("Save");

    expect(getServerShop(app)?.nextInvoiceNo).toBe(1042);
  });

  test("names the invoice that a prefix would repeat", async () => {
    await renderSettingsPage(/Invoice numbers/, {
      shop: { invoicePrefix: "A1", nextInvoiceNo: 6 },
      records: { invoices: [buildInvoice({ invoiceNo: "A15" })] },
    });

    await fillField("Prefix", "A");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/repeat invoice A15/);
  });
});

test("blank payment instructions are cleared", async () => {
  const app = await renderSettingsPage(/Payment instructions/, {
    shop: { paymentInstructions: "Cash only" },
  });

  await fillField("How customers pay", " ");
  await pressButton("Save");

  expect(getServerShop(app)?.paymentInstructions).toBeNull();
});
