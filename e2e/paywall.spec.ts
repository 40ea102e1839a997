/** Each Pro feature opens the paywall with its own heading, and resumes after a purchase. */
import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support";
import { createJobs, submitPurchase } from "./support/billing";
import { createPricedJob, issueInvoice } from "./support/invoices";
import { getButton, getField } from "./support/controls";
import { openJob } from "./support/jobCard";
import { openSettingsPage, openTab } from "./support/settings";
import { openTeam } from "./support/team";

const PHOTOS_TITLE = "Show customers what you found";
const SETTINGS_PAGES = [
  {
    rowTitle: "Branding",
    paywallTitle: "Make it look like your shop",
    fieldLabel: "Colour code",
  },
  {
    rowTitle: "Parts catalogue",
    paywallTitle: "Look parts up from the job card",
    fieldLabel: "Address",
  },
  {
    rowTitle: "Text reminders",
    paywallTitle: "Remind customers by text",
    fieldLabel: "Hours before the booking",
  },
];

function getHeading(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true });
}

async function purchasePro(page: Page, expectedTitle: string): Promise<void> {
  await expect(getHeading(page, expectedTitle)).toBeVisible();
  await submitPurchase(page, "Subscribe");
}

test("a sixth job resumes at New job", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  await createJobs(await openApi(freeShop.admin), 5);
  const { page } = await openDevice(freeShop.admin);
  await getButton(page, "New job").click();

  await purchasePro(page, "All 5 free job slots are in use");

  await expect(getButton(page, "Create job")).toBeVisible();
});

test("an invite resumes at its form", async ({ freeShop, openDevice }) => {
  const { page } = await openDevice(freeShop.admin);
  await openTeam(page);
  await getButton(page, "Invite someone").click();

  await purchasePro(page, "Bring your team on board");

  await expect(getButton(page, "Send invite")).toBeVisible();
});

test("a photo resumes at the choice of source", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  await createJobs(await openApi(freeShop.admin), 1);
  const { page } = await openDevice(freeShop.admin);
  await openJob(page, "KTR480");
  await getButton(page, "Add photo").click();

  await purchasePro(page, PHOTOS_TITLE);

  await expect(getHeading(page, "Add photos")).toBeVisible();
});

test("a dyno graph photo resumes at the camera", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  await createJobs(await openApi(freeShop.admin), 1);
  const { page } = await openDevice(freeShop.admin);
  await openJob(page, "KTR480");
  await getButton(page, "Add dyno run").click();
  await getButton(page, "Add graph photo").click();

  await purchasePro(page, PHOTOS_TITLE);

  await expect(getButton(page, "Take photo")).toBeVisible();
});

test("sharing a PDF resumes", async ({ freeShop, openApi, openDevice }) => {
  await createPricedJob(await openApi(freeShop.admin), freeShop);
  const { page } = await openDevice(freeShop.admin);
  await issueInvoice(page);
  await getButton(page, "Share PDF").click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    purchasePro(page, "Hand over a proper tax invoice"),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
});

test("the calendar opens after a purchase", async ({
  freeShop,
  openDevice,
}) => {
  const { page } = await openDevice(freeShop.admin);
  await openTab(page, "Calendar");
  await getButton(page, "Get the calendar with Pro").click();

  await purchasePro(page, "See the week before it starts");

  await expect(getButton(page, "Booking")).toBeVisible();
});

for (const { rowTitle, paywallTitle, fieldLabel } of SETTINGS_PAGES) {
  test(`${rowTitle} opens after a purchase`, async ({
    freeShop,
    openDevice,
  }) => {
    const { page } = await openDevice(freeShop.admin);
    await openSettingsPage(page, rowTitle);

    await purchasePro(page, paywallTitle);

    await expect(getField(page, fieldLabel)).toBeVisible();
  });
}
