import { captureScreenshot, expect, test } from "../support";
import { getButton } from "../support/controls";
import { openJob } from "../support/jobCard";
import type { DeviceOptions } from "../support/TestDevice";

const DEVICES: Record<string, DeviceOptions> = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  small: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
};

for (const [name, options] of Object.entries(DEVICES)) {
  test(`photos, ${name}`, async ({ openDevice, demoShop }) => {
    const { page, goOffline } = await openDevice(demoShop.mechanic, options);
    await openJob(page, "KTR482");
    await getButton(page, "Photo 1").click();
    await captureScreenshot(page, `photo-viewer-${name}`);
    await page.getByRole("switch", { name: "Zoom" }).click();
    await captureScreenshot(page, `photo-viewer-zoomed-${name}`);
    await getButton(page, "Close").click();

    await goOffline();
    await getButton(page, "Add photo").click();
    await captureScreenshot(page, `photo-source-${name}`);
    await getButton(page, "Take photos").click();
    await page.getByRole("switch", { name: "Torch" }).click();
    await getButton(page, "Take photo").click();
    await expect(getButton(page, "Done")).toBeVisible();
    await captureScreenshot(page, `camera-${name}`);
    await getButton(page, "Done").click();
    await getButton(page, "Photo 4, Waiting").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `photos-${name}`);

    await page.evaluate(() => {
      globalThis.hoistbookTestOverrides = { isCameraDenied: true };
    });
    await getButton(page, "Photo").click();
    await captureScreenshot(page, `camera-denied-${name}`);
  });
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`dyno graph photo, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.mechanic, { colorScheme });
    await openJob(page, "AB12CD");
    await getButton(page, "View graph").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `graph-photo-row-${colorScheme}`);
    await page.getByRole("button", { name: /^Run 3/ }).click();
    await captureScreenshot(page, `graph-photo-field-${colorScheme}`);
  });
}
