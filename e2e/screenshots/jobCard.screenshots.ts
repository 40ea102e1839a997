import { captureScreenshot, expect, test } from "../support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
} from "../support/controls";
import { addPart, openJob, setUnitPrice } from "../support/jobCard";

const HOUR_MS = 3_600_000;

for (const colorScheme of ["light", "dark"] as const) {
  test(`front desk, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, {
      colorScheme,
    });
    await expectConnection(page, "Live");
    await expect(getRow(page, "KTR482")).toBeVisible();
    await captureScreenshot(page, `jobs-${colorScheme}`);
    await page.getByRole("tab", { name: "Complete" }).click();
    await captureScreenshot(page, `jobs-complete-${colorScheme}`);
    await page.getByRole("searchbox").fill("ktr");
    await captureScreenshot(page, `jobs-no-result-${colorScheme}`);

    await page.getByRole("tab", { name: "Open" }).click();
    await openJob(page, "KTR482");
    await captureScreenshot(page, `job-card-front-desk-${colorScheme}`);
    await setUnitPrice(page, "Front brake rotor", "12abc");
    await captureScreenshot(page, `job-card-price-error-${colorScheme}`);
    await getButton(page, "Complete").click();
    await captureScreenshot(page, `job-card-complete-${colorScheme}`);
  });

  test(`mechanic, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.mechanic, {
      colorScheme,
    });
    await page.getByRole("tab", { name: "Profile" }).click();
    await captureScreenshot(page, `profile-${colorScheme}`);
    await page.getByRole("tab", { name: "Jobs" }).click();
    await page.getByRole("switch", { name: "Mine" }).click();
    await captureScreenshot(page, `jobs-mine-${colorScheme}`);

    await openJob(page, "KTR482");
    await captureScreenshot(page, `job-card-mechanic-${colorScheme}`);
    for (const lineName of ["part", "labour", "note"]) {
      await getButton(page, `Add ${lineName}`).click();
      if (lineName === "part")
        await getField(page, "Description").fill("Brake fl");
      await captureScreenshot(page, `add-${lineName}-${colorScheme}`);
      await getButton(page, "Close").click();
    }
    await page.getByText("2018 Toyota Hilux").scrollIntoViewIfNeeded();
    await getButton(page, "Job options").click();
    await captureScreenshot(page, `job-options-${colorScheme}`);
    await getRow(page, "Edit job").click();
    await captureScreenshot(page, `edit-job-${colorScheme}`);
  });

  test(`offline and not saved, ${colorScheme}`, async ({
    openDevice,
    openApi,
    demoShop,
  }) => {
    const { page, goOffline, goOnline } = await openDevice(demoShop.mechanic, {
      colorScheme,
    });
    await openJob(page, "KTR482");
    await goOffline();
    await addPart(page, "Wheel nut");
    await expect(getRow(page, "Wheel nut")).toContainText("Waiting");
    await captureScreenshot(page, `job-card-offline-${colorScheme}`);

    const api = await openApi(demoShop.admin);
    await api.pushMutations([
      { type: "job.delete", recordId: demoShop.jobIds.brakes },
    ]);
    await goOnline();
    await expect(getButton(page, "Back to jobs")).toBeVisible();
    await captureScreenshot(page, `job-card-deleted-${colorScheme}`);
    await getButton(page, "Back to jobs").click();
    await expect(getRow(page, "not saved")).toBeVisible();
    await captureScreenshot(page, `jobs-not-saved-${colorScheme}`);
    await getRow(page, "not saved").click();
    await captureScreenshot(page, `not-saved-${colorScheme}`);
  });

  test(`timer left running, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page, goOffline, restartApp } = await openDevice(
      demoShop.mechanic,
      { colorScheme },
    );
    await expectConnection(page, "Live");
    await goOffline();
    await page.clock.install({ time: Date.now() + 14 * HOUR_MS });
    await restartApp();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreenshot(page, `long-timer-${colorScheme}`);
  });
}
