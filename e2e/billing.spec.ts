import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import {
  createJobs,
  openSubscriptionPage,
  submitPurchase,
} from "./support/billing";
import {
  addPart,
  expectConnection,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openJob,
} from "./support/jobCard";

const JOB_LIMIT_TITLE = "All 5 free job slots are in use";
const READ_ONLY_TITLE = "View only on the free plan";

async function createJobWithPart(
  page: Page,
  registration: string,
): Promise<void> {
  await getButton(page, "New job").click();
  await getField(page, "Registration").fill(registration);
  await getField(page, "Customer name").fill("Lee Carter");
  await getField(page, "What needs doing").fill("Logbook service");
  await getButton(page, "Create job").click();
  await addPart(page, "Oil filter");
}

test(
  "a sixth job opens the paywall and is not created",
  { tag: "@acceptance-2" },
  async ({ freeShop, openApi, openDevice }) => {
    const api = await openApi(freeShop.admin);
    await createJobs(api, 5);
    const { page } = await openDevice(freeShop.admin);

    await getButton(page, "New job").click();

    await expect(
      page.getByRole("heading", { name: JOB_LIMIT_TITLE }),
    ).toBeVisible();
    await getButton(page, "Close").click();
    await expect(getVisibleText(page, "5 of 5 open")).toBeVisible();
    expect((await api.pullChanges()).changes.jobs).toHaveLength(5);
  },
);

test("an upgrade resumes the action", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  await createJobs(await openApi(freeShop.admin), 5);
  const { page } = await openDevice(freeShop.admin);
  await getButton(page, "New job").click();

  await submitPurchase(page, "Subscribe");

  await expect(getButton(page, "Create job")).toBeVisible();
});

test("a cancelled or declined purchase keeps the free plan", async ({
  freeShop,
  openDevice,
}) => {
  const { page } = await openDevice(freeShop.admin);
  await getButton(page, "Go Pro").click();

  await submitPurchase(page, "Cancel");
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await submitPurchase(page, "Decline the payment");
  await expect(page.getByText("The purchase didn’t go through")).toBeVisible();

  await getButton(page, "Close").click();
  await expect(getVisibleText(page, "0 of 5 open")).toBeVisible();
});

test("a downgrade reaches a mechanic live, who can then only stop the timer", async ({
  proShop,
  openApi,
  openDevice,
}) => {
  await createJobs(await openApi(proShop.admin), 1);
  const [admin, mechanic] = await Promise.all([
    openDevice(proShop.admin),
    openDevice(proShop.mechanic, { isPeriodicPullEnabled: false }),
  ]);
  await openJob(mechanic.page, "KTR480");
  await Promise.all([
    mechanic.page.waitForResponse("**/sync/push"),
    getButton(mechanic.page, "Start timer").click(),
  ]);

  await openSubscriptionPage(admin.page);
  await getButton(admin.page, "Manage subscription").click();
  await getButton(admin.page, "Expire now").click();

  await expect(getVisibleText(mechanic.page, READ_ONLY_TITLE)).toBeVisible();
  await expect(getButton(mechanic.page, "Add part")).toBeHidden();
  await getButton(mechanic.page, "Stop timer").click();
  await expect(
    mechanic.page.getByRole("button", { name: /timer/ }),
  ).toBeHidden();
});

test("of two fifth jobs created offline, one goes to Not saved with its lines", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  const api = await openApi(freeShop.admin);
  await createJobs(api, 4);
  const [first, second] = await Promise.all([
    openDevice(freeShop.admin),
    openDevice(freeShop.admin),
  ]);
  for (const [index, device] of [first, second].entries()) {
    await expectConnection(device.page, "Live");
    await device.goOffline();
    await createJobWithPart(device.page, `NEW00${index}`);
  }

  await first.goOnline();
  await expectConnection(first.page, "Live");
  await second.goOnline();
  await second.restartApp();

  await expect(getVisibleText(second.page, "5 of 5 open")).toBeVisible();
  await getRow(second.page, "not saved").click();
  await expect(getVisibleText(second.page, "Oil filter")).toBeVisible();
  expect((await api.pullChanges()).changes.jobs).toHaveLength(5);
});
