import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/backend/paths";
import {
  captureScreenshot,
  type DeviceOptions,
  expect,
  test,
} from "../support";
import {
  confirmInvoice,
  createPricedJob,
  issueInvoice,
  openJobInTab,
  sharePdf,
  waitForIdleButton,
} from "../support/invoices";
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "../support/controls";
import { openJob } from "../support/jobCard";

const LONG_TIMER_DURATION_MS = 62 * 60 * 60 * 1000;

const DEVICES: Record<string, DeviceOptions> = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  small: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
};

for (const [name, options] of Object.entries(DEVICES)) {
  test(`invoice, send and reopen, ${name}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page, goOffline } = await openDevice(demoShop.frontDesk, options);
    await openJob(page, "KTR482");
    await getButton(page, "Job options").click();
    await getButton(page, "Invoice job").click();
    await captureScreenshot(page, `invoice-unpriced-${name}`);
    await getButton(page, "Price next part").click();
    await getField(page, "Unit price").fill("112");
    await submitSheet(page, "Save");
    await getButton(page, "Job options").click();
    await getButton(page, "Invoice job").click();
    await waitForIdleButton(page, "Stop timer");
    await captureScreenshot(page, `invoice-timer-${name}`);
    await getButton(page, "Stop timer").click();
    await waitForIdleButton(page, "Issue invoice");
    await captureScreenshot(page, `invoice-confirm-${name}`);
    await confirmInvoice(page);
    await captureScreenshot(page, `invoice-preview-${name}`);

    await getButton(page, "Send").click();
    await captureScreenshot(page, `invoice-send-${name}`);
    await submitSheet(page, "Send invoice");
    await captureScreenshot(page, `invoice-sent-${name}`);
    await expect(getVisibleText(page, "Sending to")).toBeHidden();
    await getVisibleText(page, "Bank transfer").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `invoice-totals-${name}`);

    await getButton(page, "Back").click();
    await captureScreenshot(page, `invoice-locked-${name}`);
    await getButton(page, "Reopen").click();
    await captureScreenshot(page, `invoice-reopen-${name}`);
    await submitSheet(page, "Reopen job");
    await expect(getVisibleText(page, "Job reopened")).toBeHidden();
    await getRow(page, "INV-1042").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `invoice-history-${name}`);
    await getRow(page, "INV-1042").click();
    await captureScreenshot(page, `invoice-superseded-${name}`);

    await getButton(page, "Back").click();
    await goOffline();
    await getButton(page, "Complete").click();
    await captureScreenshot(page, `invoice-footer-${name}`);
    await getButton(page, "Invoice").click();
    await captureScreenshot(page, `invoice-offline-${name}`);
  });
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`lock arrives during an edit, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.thirdMechanic, { colorScheme });
    await openJobInTab(page, "Complete", "CLM731");
    await getButton(page, "Add part").click();
    await getField(page, "Description").fill("Wheel nut");
    const frontDesk = await openDevice(demoShop.frontDesk);
    await openJobInTab(frontDesk.page, "Complete", "CLM731");
    await getButton(frontDesk.page, "Invoice").click();
    await confirmInvoice(frontDesk.page);
    await captureScreenshot(page, `invoice-open-form-${colorScheme}`);
    await submitSheet(page, "Add part");
    await getButton(page, "Dismiss").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `invoice-rejected-${colorScheme}`);
    await getButton(page, "Back").click();
    await getRow(page, "not saved").click();
    await captureScreenshot(page, `invoice-not-saved-${colorScheme}`);
  });

  test(`warnings, then a colleague invoices first, ${colorScheme}`, async ({
    openApi,
    openDevice,
    proShop,
  }) => {
    const adminApi = await openApi(proShop.admin);
    const { jobId } = await createPricedJob(adminApi, proShop);
    await adminApi.pushMutations([
      {
        type: "shop.update",
        recordId: proShop.shopId,
        fields: { address: null },
      },
    ]);
    const recordId = randomUUID();
    const endedAt = new Date().toISOString();
    const startedAt = new Date(
      Date.parse(endedAt) - LONG_TIMER_DURATION_MS,
    ).toISOString();
    await (
      await openApi(proShop.mechanic)
    ).pushMutations([
      { type: "labourEntry.start", recordId, fields: { jobId, startedAt } },
      { type: "labourEntry.stop", recordId, fields: { endedAt } },
    ]);
    const { page } = await openDevice(proShop.admin, { colorScheme });
    await openJobInTab(page, "Complete");
    await getButton(page, "Invoice").click();
    await waitForIdleButton(page, "Issue invoice");
    await captureScreenshot(page, `invoice-warnings-${colorScheme}`);

    await issueInvoice((await openDevice(proShop.frontDesk)).page);
    await expect(getButton(page, "Done")).toBeVisible();
    await captureScreenshot(page, `invoice-already-issued-${colorScheme}`);
  });

  test(`free plan invoice, ${colorScheme}`, async ({
    openApi,
    openDevice,
    freeShop,
  }) => {
    await createPricedJob(await openApi(freeShop.admin), freeShop);
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await issueInvoice(page);
    await captureScreenshot(page, `invoice-free-plan-${colorScheme}`);
  });
}

test("invoice PDF", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.frontDesk);
  await page.getByRole("tab", { name: "Invoiced" }).click();
  await captureScreenshot(page, "jobs-invoiced-light");
  await openJob(page, "AB12CD");
  await getButton(page, "View invoice").click();
  const { content } = await sharePdf(page);
  await writeFile(
    path.join(ROOT_DIRECTORY, "screenshots", "invoice.pdf"),
    content,
  );
});
