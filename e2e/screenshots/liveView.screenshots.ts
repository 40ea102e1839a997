import {
  captureScreenshot,
  type DeviceOptions,
  expect,
  test,
} from "../support";
import { getButton, getField, getRow } from "../support/controls";
import { openJob } from "../support/jobCard";
import { pushPartLine } from "../support/pushPartLine";

const DESCRIPTION = "Brake fluid DOT 4, 1 L";

const DEVICES: Record<string, DeviceOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  small: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
};

for (const [name, options] of Object.entries(DEVICES)) {
  test(`live view, ${name}`, async ({ openDevice, openApi, demoShop }) => {
    const api = await openApi(demoShop.mechanic);
    const { page } = await openDevice(demoShop.frontDesk, options);
    await expect(getRow(page, "KTR482")).toBeVisible();
    await pushPartLine(api, demoShop.jobIds.brakes, DESCRIPTION);
    await expect(getRow(page, "KTR482")).toContainText("just now");
    await captureScreenshot(page, `live-list-${name}`);
    await openJob(page, "KTR482");
    await captureScreenshot(page, `live-card-${name}`);
    await getField(page, `Unit price of ${DESCRIPTION}`).click();
    await expect(getButton(page, "Use last price $18.50")).toBeInViewport({
      ratio: 1,
    });
    await captureScreenshot(page, `last-price-${name}`);
    await getButton(page, "Add note").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `job-card-scrolled-${name}`);

    await getButton(page, "Part").click();
    await getField(page, "Description").fill("Caliper bolt");
    await getButton(page, "Add another").click();
    await captureScreenshot(page, `add-another-${name}`);
  });
}

// The narrowest windows that show the list beside a card of one and of two columns.
for (const width of [900, 1080]) {
  test(`list and card, width=${width}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, {
      colorScheme: "dark",
    });
    await page.setViewportSize({ width, height: 760 });
    await expect(page.getByText("Choose a job")).toBeVisible();
    await captureScreenshot(page, `jobs-${width}-dark`);
    await openJob(page, "KTR482");
    await captureScreenshot(page, `job-card-${width}-dark`);
  });
}
