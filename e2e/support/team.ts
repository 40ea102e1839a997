import { expect, type Page } from "@playwright/test";

import { findInviteCode } from "../../dev/backend/findInviteCode";
import { getButton, getField, submitSheet } from "./controls";
import { openSettingsPage } from "./settings";

export async function openTeam(page: Page): Promise<void> {
  await openSettingsPage(page, "Team");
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
  await expect.poll(() => findInviteCode(apiBaseUrl, email)).toBeDefined();
  return (await findInviteCode(apiBaseUrl, email))!;
}
