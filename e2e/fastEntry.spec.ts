import type { Locator } from "@playwright/test";

import { expect, test } from "./support";
import { getButton, getField, getRow } from "./support/controls";
import { openJob } from "./support/jobCard";
import { pushPartLine } from "./support/pushPartLine";

/** Fails if `control` is off screen, because a scroll would be one more gesture. */
async function tapWithoutScrolling(control: Locator): Promise<void> {
  await expect(control).toBeInViewport();
  await control.tap();
}

test("the timer starts in one tap and stops in one", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "ZRW915");

  await tapWithoutScrolling(getButton(page, "Start timer"));
  await tapWithoutScrolling(getButton(page, "Stop timer"));

  await expect(getButton(page, "Start timer")).toBeVisible();
});

test("a part used before is added in three taps, offline", async ({
  openDevice,
  demoShop,
}) => {
  const { page, goOffline } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await goOffline();
  const sheet = page.getByRole("dialog");
  const suggestion = sheet
    .getByRole("button", { name: /this (vehicle|shop)/ })
    .first();

  await tapWithoutScrolling(getButton(page, "Part"));
  await tapWithoutScrolling(suggestion);
  await expect(getField(page, "Description")).not.toBeEmpty();
  const description = await getField(page, "Description").inputValue();
  await tapWithoutScrolling(sheet.getByRole("button", { name: "Add part" }));

  await expect(sheet).toBeHidden();
  await expect(getRow(page, description)).toBeVisible();
});

test("the last price is accepted in two taps", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.mechanic);
  await pushPartLine(api, demoShop.jobIds.brakes, "Brake fluid DOT 4, 1 L");
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");
  const priceField = getField(page, "Unit price of Brake fluid DOT 4, 1 L");

  await tapWithoutScrolling(priceField);
  await tapWithoutScrolling(getButton(page, "Use last price $18.50"));

  await expect(priceField).toHaveValue("$18.50");
});

test("Enter saves a price and moves to the next unpriced line", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.mechanic);
  await pushPartLine(api, demoShop.jobIds.brakes, "Caliper bolt");
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");
  const priceField = getField(page, "Unit price of Front brake rotor");

  await priceField.fill("112");
  await page.keyboard.press("Enter");

  await expect(priceField).toHaveValue("$112.00");
  await expect(getField(page, "Unit price of Caliper bolt")).toBeFocused();
});

test("an unsent part survives a restart", async ({ openDevice, demoShop }) => {
  const { page, restartApp } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await getButton(page, "Part").click();
  await getField(page, "Description").fill("Caliper bo");
  await getButton(page, "One more").click();

  await restartApp();
  await openJob(page, "KTR482");
  await getButton(page, "Part").click();

  await expect(getField(page, "Description")).toHaveValue("Caliper bo");
  await expect(getField(page, "Quantity")).toHaveValue("2");
});
