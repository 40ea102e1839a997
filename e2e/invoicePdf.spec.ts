import type { Browser } from "@playwright/test";

import { renderPdf } from "../dev/backend/pdfServer";
import { getPageLayout } from "../src/domain/invoices";
import { buildInvoiceHtml } from "../src/utils/invoice/buildInvoiceHtml";
import {
  buildInvoice,
  buildPartLineSnapshot,
  buildSnapshot,
} from "../test/builders/invoices";
import { expect, test } from "./support";
import { extractPageTexts, hasEmbeddedImage } from "./support/invoices";

/** Each description wraps, from "First" on one line to "last" on a later one. */
async function renderPageTexts(
  browser: Browser,
  country: string,
  lineCount: number,
): Promise<string[]> {
  const description = `First ${"long description ".repeat(4)}last`;
  const partLines = Array.from({ length: lineCount }, () =>
    buildPartLineSnapshot({ description }),
  );
  const html = buildInvoiceHtml(
    buildInvoice({ snapshot: buildSnapshot({ partLines }) }),
    null,
  );
  return extractPageTexts(
    await renderPdf(browser, { html, pageLayout: getPageLayout(country) }),
  );
}

for (const country of ["AU", "US"]) {
  test(`one line gives one page in ${country}`, async ({ browser }) => {
    expect(await renderPageTexts(browser, country, 1)).toHaveLength(1);
  });

  test(`60 lines repeat the header and split no row in ${country}`, async ({
    browser,
  }) => {
    const pageTexts = await renderPageTexts(browser, country, 60);

    const tablePageTexts = pageTexts.filter((text) => text.includes("First"));
    expect(tablePageTexts.length).toBeGreaterThan(1);
    for (const text of tablePageTexts) {
      expect(text.replaceAll(" ", "")).toContain("UNITPRICE");
      expect(text.match(/First/g)?.length).toBe(text.match(/last/g)?.length);
    }
  });
}

test("the totals block moves to the next page whole", async ({ browser }) => {
  const totalsPageIndexes = new Set<number>();
  for (let lineCount = 3; lineCount <= 10; lineCount += 1) {
    const pageTexts = await renderPageTexts(browser, "AU", lineCount);

    const pageIndex = pageTexts.findIndex((text) => text.includes("Total AUD"));
    expect(pageTexts[pageIndex]).toContain("Parts $100.00");
    totalsPageIndexes.add(pageIndex);
  }
  expect([...totalsPageIndexes]).toEqual([0, 1]);
});

test("an invoice without a logo embeds no image", async ({ browser }) => {
  const html = buildInvoiceHtml(buildInvoice(), null);

  const pdf = await renderPdf(browser, {
    html,
    pageLayout: getPageLayout("AU"),
  });

  expect(hasEmbeddedImage(pdf)).toBe(false);
});
