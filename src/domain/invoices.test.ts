import { getTimestamp, MINUTE_MS } from "../../test/clock";
import { getInvoiceFileName, getPageLayout, isSyncStale } from "./invoices";

test.each([
  ["INV-1042", "INV-1042.pdf"],
  ["#7", "7.pdf"],
  ["../HM 27/5", "HM-27-5.pdf"],
])("invoice %s has the file name %s", (invoiceNo, expectedName) => {
  expect(getInvoiceFileName(invoiceNo)).toBe(expectedName);
});

test.each([
  ["AU", 595, 842],
  ["US", 612, 792],
])("a page in %s is %d by %d points", (country, width, height) => {
  expect(getPageLayout(country)).toMatchObject({ width, height });
});

test.each([
  [9, false],
  [10, true],
])("a sync %d minutes ago is stale: %s", (ageMinutes, expected) => {
  expect(isSyncStale(getTimestamp(-ageMinutes * MINUTE_MS), Date.now())).toBe(
    expected,
  );
});
