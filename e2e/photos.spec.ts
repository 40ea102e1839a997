import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import { getButton } from "./support/controls";
import { openJob } from "./support/jobCard";

async function expectLoadedTile(page: Page, name: string): Promise<void> {
  const image = getButton(page, name).locator("img").last();
  await image.scrollIntoViewIfNeeded();
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
}

test("a photo takes two taps from an open card", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "ZRW915");
  const uploadResponse = page.waitForResponse("**/photos");

  await getButton(page, "Photo").click();
  await getButton(page, "Take photo").click();

  expect((await uploadResponse).status()).toBe(200);
});

test("a photo taken offline survives a restart and reaches a second device", async ({
  openDevice,
  demoShop,
}) => {
  const frontDesk = await openDevice(demoShop.frontDesk);
  await openJob(frontDesk.page, "ZRW915");
  const mechanic = await openDevice(demoShop.mechanic);
  await openJob(mechanic.page, "ZRW915");
  await mechanic.goOffline();
  await getButton(mechanic.page, "Photo").click();
  await getButton(mechanic.page, "Take photo").click();
  await getButton(mechanic.page, "Done").click();

  await mechanic.restartApp();
  await openJob(mechanic.page, "ZRW915");
  await expectLoadedTile(mechanic.page, "Photo 1, Waiting");
  await mechanic.goOnline();

  await expectLoadedTile(frontDesk.page, "Photo 1");
});

test("a library file is uploaded", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "ZRW915");
  const fileChooser = page.waitForEvent("filechooser");

  await getButton(page, "Add photo").click();
  await getButton(page, "Choose from library").click();
  await (await fileChooser).setFiles(require.resolve("../assets/icon.png"));

  await expectLoadedTile(page, "Photo 1");
});

test("the viewer pages by scrolling and by its buttons", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await getButton(page, "Photo 2").click();

  await getButton(page, "Next").click();
  await expect(page.getByText("Photo 3 of 3")).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(-800, 0);

  await expect(page.getByText("Photo 1 of 3")).toBeVisible();
});

test("a double tap zooms the photo", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await getButton(page, "Photo 1").click();

  await page.getByAltText("Job photo").first().dblclick();

  await expect(page.getByRole("switch", { name: "Zoom" })).toBeChecked();
});
