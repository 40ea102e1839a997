import { captureScreenshot, test } from "../support";
import { getButton, getRow } from "../support/jobCard";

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
