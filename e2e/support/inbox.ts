import type { Page } from "@playwright/test";

import { getButton, getField } from "./controls";

export async function openInbox(page: Page): Promise<void> {
  await page.getByRole("tab", { name: /^Inbox/ }).click();
}

export async function openThread(
  page: Page,
  customerName: string,
): Promise<void> {
  await page
    .getByRole("button", { name: new RegExp(`^${customerName}`) })
    .click();
}

export async function sendReply(page: Page, body: string): Promise<void> {
  await getField(page, "Reply by text").fill(body);
  await getButton(page, "Send").click();
}
