import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import { captureScreenshot, expect, test } from "../support";
import {
  createPricedJob,
  issueInvoice,
  openJobInTab,
} from "../support/invoices";
import { expectConnection, getButton } from "../support/controls";
import { openJob } from "../support/jobCard";
import { assignTestOverrides } from "../support/TestDevice";

/** Adds the record of a photo whose file never arrives. */
function pushPhoto(api: MemberApiClient, jobId: string): Promise<void> {
  const fields = { jobId, takenAt: new Date().toISOString() };
  return api.pushMutations([
    { type: "photo.create", recordId: randomUUID(), fields },
  ]);
}

/** Takes a photo as the member of `api`, and sends a text file in place of its upload. */
async function captureFailedPhoto(
  page: Page,
  api: MemberApiClient,
): Promise<void> {
  await page.route("**/photos", (route) => route.abort());
  const uploadRequest = page.waitForRequest("**/photos");
  await getButton(page, "Photo").click();
  await getButton(page, "Take photo").click();
  await getButton(page, "Done").click();
  await uploadRequest;
  const { changes } = await api.pullChanges();
  const photo = changes.photos?.find(
    ({ uploadState }) => uploadState === "pending",
  );
  await api.http.postForm(
    "/photos",
    { photoId: photo?.id, file: new Blob(["text"]) },
    { validateStatus: null, env: { FormData } },
  );
}

async function scrollToPhotos(page: Page): Promise<void> {
  await page
    .getByRole("heading", { name: "Photos" })
    .evaluate((heading) => heading.scrollIntoView({ block: "center" }));
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`failed and placeholder photos, ${colorScheme}`, async ({
    openDevice,
    openApi,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.mechanic, { colorScheme });
    await openJob(page, "KTR482");
    await captureFailedPhoto(page, await openApi(demoShop.mechanic));
    await pushPhoto(
      await openApi(demoShop.secondMechanic),
      demoShop.jobIds.brakes,
    );
    await expect(getButton(page, "Photo 5, Waiting")).toBeVisible();
    await scrollToPhotos(page);
    await captureScreenshot(page, `photo-states-${colorScheme}`);
    await getButton(page, "Photo 4, Failed").click();
    await captureScreenshot(page, `photo-failed-${colorScheme}`);
    await getButton(page, "Next").click();
    await captureScreenshot(page, `photo-placeholder-${colorScheme}`);
  });

  test(`photos that are not downloaded, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page, goOffline } = await openDevice(demoShop.frontDesk, {
      colorScheme,
    });
    await expectConnection(page, "Live");
    await goOffline();
    await openJob(page, "KTR482");
    await scrollToPhotos(page);
    await captureScreenshot(page, `photos-offline-${colorScheme}`);
    await getButton(page, "Photo 1").click();
    await captureScreenshot(page, `photo-viewer-offline-${colorScheme}`);
  });

  test(`camera start failure, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.mechanic, { colorScheme });
    await page.evaluate(assignTestOverrides, { isCameraFailing: true });
    await openJob(page, "KTR482");
    await getButton(page, "Photo").click();
    await expect(page.getByText("The camera didn’t start")).toBeVisible();
    await captureScreenshot(page, `camera-failed-${colorScheme}`);
  });

  test(`library failure, ${colorScheme}`, async ({
    appErrors,
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.mechanic, { colorScheme });
    await page.evaluate(assignTestOverrides, { isImagePickerFailing: true });
    await openJob(page, "KTR482");
    await getButton(page, "Add photo").click();
    await getButton(page, "Choose from library").click();
    await expect(getButton(page, "Open Settings")).toBeVisible();
    await captureScreenshot(page, `photo-library-failed-${colorScheme}`);
    // The app logs the injected error, which would otherwise fail the test.
    expect(appErrors.splice(0)).toEqual([
      expect.stringContaining("isImagePickerFailing"),
    ]);
  });

  test(`locked photos, ${colorScheme}`, async ({
    openDevice,
    openApi,
    proShop,
  }) => {
    const api = await openApi(proShop.admin);
    const { jobId } = await createPricedJob(api, proShop);
    await pushPhoto(api, jobId);
    const { page } = await openDevice(proShop.mechanic, { colorScheme });
    await openJobInTab(page, "Complete");
    await getButton(page, "Photo").click();
    await issueInvoice((await openDevice(proShop.admin)).page);
    await expect(getButton(page, "Library")).toBeDisabled();
    await captureScreenshot(page, `camera-locked-${colorScheme}`);
    await getButton(page, "Close").click();
    await scrollToPhotos(page);
    await captureScreenshot(page, `photos-locked-${colorScheme}`);
  });

  test(`photos on the free plan, ${colorScheme}`, async ({
    openDevice,
    openApi,
    freeShop,
  }) => {
    await (await openApi(freeShop.admin)).createJob();
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await openJob(page, "KTR482");
    await scrollToPhotos(page);
    await captureScreenshot(page, `photos-free-${colorScheme}`);
    await getButton(page, "Add photo").click();
    await captureScreenshot(page, `photos-paywall-${colorScheme}`);
  });
}
