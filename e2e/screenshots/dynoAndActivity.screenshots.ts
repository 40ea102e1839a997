import type { Page } from "@playwright/test";

import { captureScreenshot, type DeviceOptions, test } from "../support";
import { addDynoRun } from "../support/dyno";
import { getButton, getField } from "../support/controls";
import { openJob } from "../support/jobCard";

const DEVICES: Record<string, DeviceOptions> = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  smallPhone: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
};

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

for (const [name, options] of Object.entries(DEVICES)) {
  test(`dyno and activity, ${name}`, async ({ openDevice, demoShop }) => {
    const { page, goOffline } = await openDevice(demoShop.frontDesk, options);
    await openJob(page, "AB12CD");
    await scrollToText(page, "Logged dyno run 2");
    await captureScreenshot(page, `activity-${name}`);
    await scrollToText(page, "Run 3 ·");
    await captureScreenshot(page, `dyno-${name}`);

    await goOffline();
    await addDynoRun(page, "161.5", "398");
    await scrollToText(page, "New run ·");
    await captureScreenshot(page, `dyno-offline-${name}`);
    await scrollToText(page, "Newer activity");
    await captureScreenshot(page, `activity-offline-${name}`);

    await getButton(page, "Add dyno run").click();
    await getField(page, "Peak power (kW)").fill("20400");
    await getButton(page, "Add run").click();
    await captureScreenshot(page, `dyno-form-error-${name}`);
  });
}

for (const viewport of ["phone", "smallPhone"] as const) {
  test(`dyno in horsepower and failed activity, ${viewport}`, async ({
    openApi,
    openDevice,
    demoShop,
  }) => {
    const api = await openApi(demoShop.admin);
    await api.pushMutations([
      {
        type: "shop.update",
        recordId: demoShop.shopId,
        fields: { powerUnit: "hp" },
      },
    ]);
    const { page } = await openDevice(demoShop.frontDesk, { viewport });
    await page.route("**/activity", (route) => route.abort());
    await openJob(page, "AB12CD");
    await scrollToText(page, "Run 3 ·");
    await captureScreenshot(page, `dyno-horsepower-${viewport}`);
    await scrollToText(page, "The latest activity didn’t load.");
    await captureScreenshot(page, `activity-failed-${viewport}`);
  });
}
