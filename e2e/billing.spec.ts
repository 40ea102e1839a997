import { expect, test } from "./support";
import {
  createJobs,
  createJobWithPart,
  openRejectedJob,
  submitPurchase,
} from "./support/billing";
import {
  expectConnection,
  getButton,
  getRow,
  getVisibleText,
} from "./support/controls";

const JOB_LIMIT_TITLE = "All 5 free job slots are in use";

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

test("a purchase from Not saved saves the refused job with its lines", async ({
  freeShop,
  openApi,
  openDevice,
}) => {
  const api = await openApi(freeShop.admin);
  const device = await openDevice(freeShop.admin);
  await openRejectedJob(device, api);

  await getButton(device.page, "Go Pro and save it").click();
  await submitPurchase(device.page, "Subscribe");

  await expect
    .poll(async () => (await api.pullChanges()).changes.partLines)
    .toMatchObject([{ description: "Oil filter" }]);
});
