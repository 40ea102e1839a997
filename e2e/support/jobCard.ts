import { expect, type Page } from "@playwright/test";

import { getButton, getField, getRow, submitSheet } from "./controls";

export async function openJob(page: Page, registration: string): Promise<void> {
  await getRow(page, registration).click();
  await expect(page.getByRole("heading", { name: "Parts" })).toBeVisible();
}

export async function addPart(
  page: Page,
  description: string,
  quantity = "1",
): Promise<void> {
  await getButton(page, "Add part").click();
  await getField(page, "Description").fill(description);
  await getField(page, "Quantity").fill(quantity);
  await submitSheet(page, "Add part");
}

export async function addNote(page: Page, body: string): Promise<void> {
  await getButton(page, "Add note").click();
  await getField(page, "Note").fill(body);
  await submitSheet(page, "Add note");
}

export async function setUnitPrice(
  page: Page,
  description: string,
  price: string,
): Promise<void> {
  const field = getField(page, `Unit price of ${description}`);
  await field.click();
  await field.fill(price);
  await field.blur();
}

export async function deleteJob(page: Page): Promise<void> {
  await getButton(page, "Job options").click();
  await getRow(page, "Delete job").click();
  await submitSheet(page, "Delete job");
}
