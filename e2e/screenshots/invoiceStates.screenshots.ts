import type { Page } from "@playwright/test";

import type { InvoiceEmail, Schemas } from "../../src/types/api";
import { captureScreenshot, expect, test } from "../support";
import {
  getButton,
  getField,
  getVisibleText,
  submitSheet,
} from "../support/controls";
import {
  createPricedJob,
  issueInvoice,
  openJobInTab,
  waitForIdleButton,
} from "../support/invoices";

const PULL_URL_PATTERN = "**/sync/pull*";

/** Rewrites each pulled e-mail's status, because the development worker sends all mail at once. */
async function overrideMailStatus(
  page: Page,
  mailStatus: InvoiceEmail["mailStatus"],
): Promise<void> {
  await page.route(PULL_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const json: Schemas["PullResponse"] = await response.json();
    for (const email of json.changes.invoiceEmails ?? [])
      email.mailStatus = mailStatus;
    await route.fulfill({ response, json });
  });
}

test.beforeEach(async ({ openApi, proShop }) => {
  await createPricedJob(await openApi(proShop.admin), proShop);
});

for (const colorScheme of ["light", "dark"] as const) {
  for (const mailStatus of ["queued", "failed"] as const) {
    test(`${mailStatus} invoice e-mail, ${colorScheme}`, async ({
      openDevice,
      proShop,
    }) => {
      const { page } = await openDevice(proShop.frontDesk, { colorScheme });
      await issueInvoice(page);
      await overrideMailStatus(page, mailStatus);
      await getButton(page, "Send").click();
      await getField(page, "Customer’s e-mail").fill("noor.aziz@example.com");
      await submitSheet(page, "Send invoice");
      await expect(getVisibleText(page, mailStatus)).toBeVisible();
      await expect(getVisibleText(page, "Sending to")).toBeHidden();
      await captureScreenshot(
        page,
        `invoice-email-${mailStatus}-${colorScheme}`,
      );
      await page.unrouteAll({ behavior: "wait" });
    });
  }

  test(`invoice that is not pulled yet, ${colorScheme}`, async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.frontDesk, { colorScheme });
    await openJobInTab(page, "Complete");
    await getButton(page, "Invoice").click();
    await waitForIdleButton(page, "Issue invoice");
    await page.route("**/jobs/*/invoice", async (invoiceRoute) => {
      await page.route(PULL_URL_PATTERN, (pullRoute) => pullRoute.abort());
      await invoiceRoute.continue();
    });
    await submitSheet(page, "Issue invoice");
    await expect(
      getVisibleText(page, "The invoice is on its way"),
    ).toBeVisible();
    await captureScreenshot(page, `invoice-pending-${colorScheme}`);
  });
}
