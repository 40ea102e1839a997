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

export async function submitSheet(
  page: Page,
  buttonName: string,
): Promise<void> {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: buttonName, exact: true }).click();
  await expect(sheet).toBeHidden();
}
