import { captureScreenshot, expect, test } from "../support";
import { getButton, getField, getRow } from "../support/controls";
import { openJob } from "../support/jobCard";
import {
  chooseLogo,
  connectCatalogue,
  openSettingsPage,
  openTab,
} from "../support/settings";

const ROW_TITLES = {
  profile: "Profile",
  details: "Shop details",
  branding: "Branding",
  region: "Time zone and units",
  rates: "Rates and tax",
  numbering: "Invoice numbers",
  payment: "Payment instructions",
  catalogue: "Parts catalogue",
  sms: "Text reminders",
};

const DEVICES = {
  light: {},
  dark: { colorScheme: "dark" },
  small: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
} as const;

for (const [deviceName, options] of Object.entries(DEVICES)) {
  test(`settings pages, ${deviceName}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.admin, options);
    await openTab(page, "Settings");
    await captureScreenshot(page, `settings-${deviceName}`);
    for (const [pageName, rowTitle] of Object.entries(ROW_TITLES)) {
      await getRow(page, rowTitle).click();
      await captureScreenshot(page, `settings-${pageName}-${deviceName}`);
      if (deviceName !== "tablet") await getButton(page, "Back").click();
    }
  });
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`shop colours, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.admin, { colorScheme });
    for (const swatch of ["yellow", "white", "black"]) {
      const suffix = `${swatch}-${colorScheme}`;
      await openSettingsPage(page, "Branding");
      if (swatch === "yellow") await chooseLogo(page);
      await page.getByRole("radio", { name: swatch }).click();
      await captureScreenshot(page, `branding-${suffix}`);
      await getButton(page, "Save").click();
      await openTab(page, "Jobs");
      await expect(page.getByText("Branding saved")).toBeHidden();
      await captureScreenshot(page, `branded-jobs-${suffix}`);
      await openJob(page, "KTR482");
      await captureScreenshot(page, `branded-job-card-${suffix}`);
      await getButton(page, "Back").click();
    }
  });

  test(`parts catalogue, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page, goOffline } = await openDevice(demoShop.admin, {
      colorScheme,
    });
    await openSettingsPage(page, "Parts catalogue");
    await connectCatalogue(page, "wrong-key");
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreenshot(page, `catalogue-wrong-key-${colorScheme}`);
    await connectCatalogue(page, "inv-key");
    await expect(page.getByText("ready to look up")).toBeVisible();
    await captureScreenshot(page, `catalogue-connected-${colorScheme}`);

    await getButton(page, "Back").click();
    await openTab(page, "Jobs");
    await openJob(page, "KTR482");
    await getButton(page, "Add part").click();
    await getField(page, "Description").fill("Brake fl");
    await expect(getRow(page, "in stock")).toBeVisible();
    await captureScreenshot(page, `catalogue-matches-${colorScheme}`);
    await goOffline();
    await getField(page, "Description").fill("Wiper");
    await expect(page.getByText("needs a connection")).toBeVisible();
    await captureScreenshot(page, `catalogue-offline-${colorScheme}`);
  });

  test(`settings warnings, ${colorScheme}`, async ({ openDevice, proShop }) => {
    const { page } = await openDevice(proShop.admin, { colorScheme });
    await openSettingsPage(page, "Time zone and units");
    await page.getByRole("radio", { name: "Miles" }).click();
    await captureScreenshot(page, `settings-unit-warning-${colorScheme}`);

    await getButton(page, "Back").click();
    await getRow(page, "Rates and tax").click();
    await page.getByRole("button", { name: /^Currency/ }).click();
    await getRow(page, "NZD").click();
    await captureScreenshot(page, `settings-currency-warning-${colorScheme}`);
    await getField(page, "Tax rate (%)").fill("110");
    await getButton(page, "Save").click();
    await captureScreenshot(page, `settings-rate-error-${colorScheme}`);

    await getButton(page, "Back").click();
    await getRow(page, "Rates and tax").click();
    await captureScreenshot(page, `settings-draft-${colorScheme}`);
  });

  test(`free plan settings, ${colorScheme}`, async ({
    openDevice,
    freeShop,
  }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await openTab(page, "Settings");
    await captureScreenshot(page, `settings-free-${colorScheme}`);
  });
}
