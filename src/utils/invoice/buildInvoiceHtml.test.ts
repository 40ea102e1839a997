import {
  buildInvoice,
  buildPartLineSnapshot,
  buildSnapshot,
} from "../../../test/builders/invoices";
import { buildShop } from "../../../test/builders/shops";
import { getTimestamp } from "../../../test/clock";
import type { Invoice } from "../../types/api";
import { buildInvoiceHtml } from "./buildInvoiceHtml";

function buildHtml(overrides: Partial<Invoice>): string {
  return buildInvoiceHtml(buildInvoice(overrides), null);
}

test("markup in any field prints as text", () => {
  const text = "<script>";
  const snapshot = buildSnapshot({
    shop: buildShop({
      name: text,
      address: text,
      email: text,
      taxName: text,
      taxNumber: text,
      paymentInstructions: text,
    }),
    customer: { name: text, email: text, address: text },
    vehicle: { registration: text, make: text, model: text, year: null },
    job: { description: text, odometer: null },
    partLines: [buildPartLineSnapshot({ description: text, partNo: text })],
    labour: { minutes: 60, descriptions: [text] },
  });

  const html = buildHtml({
    snapshot,
    invoiceNo: text,
    replacedInvoiceNo: text,
  });

  expect(html).not.toContain(text);
  expect(html).toContain("&#60;script&#62;");
});

test("the date is the issue date, whatever the UTC date", () => {
  const html = buildHtml({
    createdAt: "2027-03-31T20:00:00.000Z",
    issueDate: "2027-04-01",
  });

  expect(html).toContain("1 April 2027");
});

test("a superseded invoice is marked", () => {
  expect(buildHtml({ supersededAt: getTimestamp() })).toContain("Superseded");
});

test("a replacement names the invoice that it replaces", () => {
  expect(buildHtml({ replacedInvoiceNo: "INV-7" })).toContain("Replaces INV-7");
});

test("an invoice without parts has no parts table", () => {
  expect(
    buildHtml({ snapshot: buildSnapshot({ partLines: [] }) }),
  ).not.toContain("Unit price");
});
