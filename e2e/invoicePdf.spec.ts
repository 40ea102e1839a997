import type { Browser } from "@playwright/test";
import { getDocumentProxy } from "unpdf";

import { renderPdf } from "../dev/backend/pdfServer";
import { getPageLayout } from "../src/domain/invoices";
import { buildInvoiceHtml } from "../src/utils/invoice/buildInvoiceHtml";
import {
  buildInvoice,
  buildPartLineSnapshot,
  buildSnapshot,
} from "../test/builders/invoices";
import { buildShop } from "../test/builders/shops";
import { expect, test } from "./support";
import { extractPageTexts, hasEmbeddedImage } from "./support/invoices";

const PAYMENT_INSTRUCTIONS = "Due on collection.";

/** Each description wraps, from "First" on one line to "last" on a later one. */
function renderInvoice(
  browser: Browser,
  country: string,
  lineCount: number,
): Promise<Buffer> {
  const description = `First ${"long description ".repeat(4)}last`;
  const partLines = Array.from({ length: lineCount }, () =>
    buildPartLineSnapshot({ description }),
  );
  const shop = buildShop({
    country,
    paymentInstructions: PAYMENT_INSTRUCTIONS,
  });
  const html = buildInvoiceHtml(
    buildInvoice({ snapshot: buildSnapshot({ shop, partLines }) }),
    null,
  );
  return renderPdf(browser, { html, pageLayout: getPageLayout(country) });
}

async function renderPageTexts(
  browser: Browser,
  country: string,
  lineCount: number,
): Promise<string[]> {
  return extractPageTexts(await renderInvoice(browser, country, lineCount));
}

/** Returns the points between `text` and the bottom edge of the first page. */
async function findBottomOffset(
  pdf: Buffer,
  text: string,
): Promise<number | undefined> {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const { items } = await (await document.getPage(1)).getTextContent();
  return items.filter((item) => "str" in item).find(({ str }) => str === text)
    ?.transform[5];
}

for (const country of ["AU", "US"]) {
  test(`one line gives one page in ${country}`, async ({ browser }) => {
    expect(await renderPageTexts(browser, country, 1)).toHaveLength(1);
  });

  test(`payment instructions are at the page foot in ${country}`, async ({
    browser,
  }) => {
    const pdf = await renderInvoice(browser, country, 1);

    expect(await findBottomOffset(pdf, PAYMENT_INSTRUCTIONS)).toBeLessThan(
      getPageLayout(country).margin + 15,
    );
  });

  test(`payment instructions follow the total of 60 lines in ${country}`, async ({
    browser,
  }) => {
    const pageTexts = await renderPageTexts(browser, country, 60);

    expect(pageTexts.join(" ")).toMatch(/Total AUD.*Due on collection\.$/s);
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
