import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";
import { extractText } from "unpdf";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import type { FreeShop } from "../../dev/DevApiClient";
import { getButton, submitSheet } from "./controls";
import { openJob } from "./jobCard";

export const REGISTRATION = "TAX198";

/** Creates a complete job with parts of 100.00 and 60 minutes, and sets the labour rate to 80. */
export async function createPricedJob(
  adminApi: MemberApiClient,
  shop: FreeShop,
): Promise<{ jobId: string; customerId: string }> {
  const { jobId, customerId } = await adminApi.createJob({
    registration: REGISTRATION,
    customerName: "Noor Aziz",
  });
  await adminApi.pushMutations([
    {
      type: "shop.update",
      recordId: shop.shopId,
      fields: { labourRate: "80" },
    },
    {
      type: "partLine.create",
      recordId: randomUUID(),
      fields: {
        jobId,
        description: "Brake pad set",
        partNo: null,
        qty: "1",
        unitPrice: "100.00",
      },
    },
    {
      type: "labourEntry.create",
      recordId: randomUUID(),
      fields: {
        jobId,
        memberId: shop.admin.memberId,
        startedAt: new Date().toISOString(),
        minutes: 60,
        note: null,
      },
    },
    { type: "job.complete", recordId: jobId },
  ]);
  return { jobId, customerId };
}

export async function openJobInTab(
  page: Page,
  tabName: "Complete" | "Invoiced",
  registration = REGISTRATION,
): Promise<void> {
  await page.getByRole("tab", { name: tabName }).click();
  await openJob(page, registration);
}

export async function waitForIdleButton(
  page: Page,
  name: string,
): Promise<void> {
  await expect(getButton(page, name)).not.toHaveAttribute("aria-busy", "true");
}

/** Confirms the open sheet once it has synced, and waits for the preview. */
export async function confirmInvoice(page: Page): Promise<void> {
  await waitForIdleButton(page, "Issue invoice");
  await submitSheet(page, "Issue invoice");
  await expect(
    page.getByRole("heading", { name: "Tax invoice" }),
  ).toBeVisible();
}

export async function issueInvoice(page: Page): Promise<void> {
  await openJobInTab(page, "Complete");
  await getButton(page, "Invoice").click();
  await confirmInvoice(page);
}

export async function sharePdf(
  page: Page,
): Promise<{ fileName: string; content: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Share PDF").click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text;
}

export function hasEmbeddedImage(pdf: Buffer): boolean {
  return pdf.includes("/Subtype /Image");
}
