import { captureScreenshot, expect, test } from "../support";
import { captureFailedQuery } from "../support/captureFailedQuery";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
} from "../support/controls";
import { deleteJob, openJob } from "../support/jobCard";
import { openTab } from "../support/settings";

for (const colorScheme of ["light", "dark"] as const) {
  test(`editing lines, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.admin, { colorScheme });
    await openJob(page, "KTR482");
    await getButton(page, "Job options").click();
    await captureScreenshot(page, `job-options-admin-${colorScheme}`);
    await getRow(page, "Delete job").click();
    await captureScreenshot(page, `delete-job-${colorScheme}`);
    await getButton(page, "Cancel").click();

    await getRow(page, "Front brake rotor").click();
    await captureScreenshot(page, `edit-part-${colorScheme}`);
    await getButton(page, "Delete part").click();
    await captureScreenshot(page, `part-deleted-${colorScheme}`);
    await expect(getButton(page, "Undo")).toBeHidden();
    await getRow(page, "Working now").click();
    await captureScreenshot(page, `edit-running-labour-${colorScheme}`);
    await getButton(page, "Close").click();

    await getButton(page, "Note").click();
    await getField(page, "Note").fill("Left caliper slide is seized");
    await getButton(page, "Close").click();
    await getButton(page, "Note").click();
    await captureScreenshot(page, `note-draft-${colorScheme}`);
  });

  test(`a first job, ${colorScheme}`, async ({
    openDevice,
    openApi,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.mechanic, { colorScheme });
    await expect(page.getByText("No jobs yet")).toBeVisible();
    await captureScreenshot(page, `jobs-empty-mechanic-${colorScheme}`);

    const api = await openApi(proShop.frontDesk);
    await api.createJob({ registration: "KTR482" });
    await openJob(page, "KTR482");
    await captureScreenshot(page, `job-card-empty-${colorScheme}`);
    await getButton(page, "Complete").click();
    await expect(page.getByText("Ready for the front desk")).toBeVisible();
    await captureScreenshot(page, `job-card-completed-${colorScheme}`);
    await getButton(page, "Back").click();
    await captureScreenshot(page, `jobs-none-open-${colorScheme}`);
  });

  test(`failed job queries, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await getRow(page, "KTR482").waitFor();
    await expectConnection(page, "Live");
    await captureFailedQuery(page, {
      name: `jobs-${colorScheme}`,
      failingSqlText: '"jobs"."completedAt" desc',
      openScreen: () => openTab(page, "Complete"),
    });
    await captureFailedQuery(page, {
      name: `job-card-${colorScheme}`,
      failingSqlText: 'select * from "jobs"',
      openScreen: () => getRow(page, "CLM731").click(),
    });
  });

  test(`review, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await openTab(page, "Complete");
    await openJob(page, "CLM731");
    await captureScreenshot(page, `job-card-review-${colorScheme}`);
  });
}

for (const viewport of ["smallPhone", "tablet"] as const) {
  test(`timer and toast, ${viewport}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.admin, { viewport });
    await openJob(page, "AB12CD");
    await getButton(page, "Start timer").click();
    await captureScreenshot(page, `job-card-timer-${viewport}`);
    if (viewport === "smallPhone") await getButton(page, "Back").click();
    await openJob(page, "KTR482");
    await deleteJob(page);
    await captureScreenshot(page, `jobs-toast-${viewport}`);
  });
}
