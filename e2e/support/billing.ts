import type { Page } from "@playwright/test";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import { getButton, getRow } from "./jobCard";

export async function createJobs(
  api: MemberApiClient,
  jobCount: number,
): Promise<void> {
  for (let index = 0; index < jobCount; index += 1) {
    await api.createJob({ registration: `KTR48${index}` });
  }
}

/** Starts a purchase on the open paywall, and presses `label` in the fake store. */
export async function submitPurchase(page: Page, label: string): Promise<void> {
  await getButton(page, "Go Pro · $49.00 a month").click();
  await getButton(page, label).click();
}

export async function openSubscriptionPage(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getRow(page, "Subscription").click();
}
