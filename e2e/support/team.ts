import { expect, type Page } from "@playwright/test";

import { listSentMail } from "../../dev/backend/listSentMail";
import { getButton, getField, getRow, submitSheet } from "./jobCard";

export async function openTeam(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getRow(page, "Team").click();
  await expect(page.getByRole("heading", { name: "Members" })).toBeVisible();
}

export async function sendInvite(
  page: Page,
  email: string,
  roleLabel: string,
): Promise<void> {
  await getButton(page, "Invite someone").click();
  await getField(page, "E-mail").fill(email);
  await page.getByRole("radio", { name: roleLabel }).click();
  await submitSheet(page, "Send invite");
}

export async function waitForInviteCode(
  apiBaseUrl: string,
  email: string,
): Promise<string> {
  await expect.poll(() => listSentMail(apiBaseUrl, email)).toHaveLength(1);
  const [mail] = await listSentMail(apiBaseUrl, email);
  return mail?.text.match(/[A-Z2-9]{5}-[A-Z2-9]{5}/)?.[0] ?? "";
}
