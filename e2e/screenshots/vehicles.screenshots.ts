import { captureScreenshot, test } from "../support";
import { openCalendar } from "../support/calendar";
import { captureFailedQuery } from "../support/captureFailedQuery";
import { getButton, getField, getRow } from "../support/controls";

const SHEET_LABELS = {
  "edit-vehicle": "Edit vehicle",
  "edit-customer": "Edit customer",
  "change-owner": "Change owner",
};

for (const colorScheme of ["light", "dark"] as const) {
  test(`vehicles, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    const searchField = page.getByRole("searchbox", {
      name: "Search vehicles",
    });
    await page.getByRole("tab", { name: "Vehicles" }).click();
    await captureScreenshot(page, `vehicles-${colorScheme}`);
    await searchField.fill("zz9");
    await captureScreenshot(page, `vehicles-no-result-${colorScheme}`);

    await searchField.fill("ab12");
    await getRow(page, "AB12CD").click();
    await captureScreenshot(page, `vehicle-history-${colorScheme}`);
    for (const [name, label] of Object.entries(SHEET_LABELS)) {
      await getButton(page, "Edit").click();
      await getRow(page, label).click();
      await captureScreenshot(page, `vehicle-${name}-${colorScheme}`);
      await getButton(page, "Close").click();
    }
    await page
      .getByText("omar.haddad@example.com")
      .evaluate((element) => element.scrollIntoView());
    await captureScreenshot(page, `vehicle-owner-${colorScheme}`);

    await getButton(page, "Edit").click();
    await captureScreenshot(page, `vehicle-edit-menu-${colorScheme}`);
    await getRow(page, "Edit vehicle").click();
    await getField(page, "Registration").fill("KTR482");
    await getButton(page, "Save and join histories").waitFor();
    await captureScreenshot(page, `vehicle-duplicate-${colorScheme}`);
  });

  test(`failed vehicle queries, ${colorScheme}`, async ({
    openApi,
    openDevice,
    proShop,
  }) => {
    const api = await openApi(proShop.frontDesk);
    await api.createJob({ registration: "AB12CD" });
    const { page } = await openDevice(proShop.frontDesk, { colorScheme });
    await getRow(page, "AB12CD").waitFor();
    await captureFailedQuery(page, {
      name: `vehicles-${colorScheme}`,
      failingSqlText: "candidates",
      openScreen: () => page.getByRole("tab", { name: "Vehicles" }).click(),
    });
    await captureFailedQuery(page, {
      name: `vehicle-history-${colorScheme}`,
      failingSqlText: "candidates",
      openScreen: () => getRow(page, "AB12CD").click(),
    });
  });

  test(`rejected vehicle, ${colorScheme}`, async ({
    devApi,
    openDevice,
    proShop,
  }) => {
    const { page, goOffline, goOnline } = await openDevice(proShop.frontDesk, {
      colorScheme,
    });
    await openCalendar(page);
    await goOffline();
    await getButton(page, "Booking").click();
    await getField(page, "Registration").fill("TRD220");
    await getField(page, "Customer name").fill("Tom Reid");
    await getButton(page, "Save booking").click();
    await page.getByRole("tab", { name: "Vehicles" }).click();
    await getRow(page, "Tom Reid").click();

    await devApi.updateSubscription(proShop.shopId, { status: "expired" });
    await goOnline();
    await page.getByText("This vehicle is no longer here").waitFor();
    await captureScreenshot(page, `vehicle-rejected-${colorScheme}`);
  });

  test(`no vehicles, ${colorScheme}`, async ({ openDevice, freeShop }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await page.getByRole("tab", { name: "Vehicles" }).click();
    await captureScreenshot(page, `vehicles-empty-${colorScheme}`);
  });
}

for (const viewport of ["smallPhone", "tablet"] as const) {
  test(`vehicles, ${viewport}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.mechanic, { viewport });
    await page.getByRole("tab", { name: "Vehicles" }).click();
    await captureScreenshot(page, `vehicles-${viewport}`);
    await getRow(page, "AB12CD").click();
    await captureScreenshot(page, `vehicle-history-${viewport}`);
  });
}
