import { expect, type Locator, type Page } from "@playwright/test";

/** Screens lower in the stack stay mounted, so their text must be filtered out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getRow(page: Page, text: string): Locator {
  return page.getByRole("button").filter({ hasText: text }).first();
}

export async function expectConnection(
  page: Page,
  label: string,
): Promise<void> {
  await expect(
    page
      .getByRole("status", { name: `Connection: ${label}`, exact: true })
      .first(),
  ).toBeVisible();
}

export async function openJob(page: Page, registration: string): Promise<void> {
  await getRow(page, registration).click();
  await expect(page.getByRole("heading", { name: "Parts" })).toBeVisible();
}

export async function submitSheet(
  page: Page,
  buttonName: string,
): Promise<void> {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: buttonName, exact: true }).click();
  await expect(sheet).toBeHidden();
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
