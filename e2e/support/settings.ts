import { expect, type Page } from "@playwright/test";

import { getButton, getField, getRow } from "./controls";

/** Runs in the page. Returns a base64 PNG of a hexagon on a transparent background. */
function drawLogo(): string {
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = 256;
  const context = canvas.getContext("2d")!;
  context.fillStyle = "#C2410C";
  context.fill(new Path2D("M128 8 232 68V188L128 248 24 188V68Z"));
  context.globalCompositeOperation = "destination-out";
  context.fill(new Path2D("M82 180V76h26l42 62V76h24V180H148L106 118v62Z"));
  return canvas.toDataURL().replace(/^.*,/, "");
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function openSettingsPage(
  page: Page,
  rowTitle: string,
): Promise<void> {
  await openTab(page, "Settings");
  await getRow(page, rowTitle).click();
}

export async function chooseLogo(page: Page): Promise<void> {
  const buffer = Buffer.from(await page.evaluate(drawLogo), "base64");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: /^(Choose|Change) logo$/ }).click(),
  ]);
  await fileChooser.setFiles({
    name: "logo.png",
    mimeType: "image/png",
    buffer,
  });
  await expect(getButton(page, "Remove logo")).toBeVisible();
}

export async function connectCatalogue(
  page: Page,
  apiKey: string,
): Promise<void> {
  await getField(page, "Address").fill("parts.northside.example");
  await page.getByLabel("API key").fill(apiKey);
  await getButton(page, "Connect").click();
}
