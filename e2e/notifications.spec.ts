import { simulateSmsReply } from "../dev/backend/simulateSmsReply";
import {
  listSentNotifications,
  type SentNotification,
} from "../dev/push/listSentNotifications";
import { type DeviceOptions, expect, test } from "./support";
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
} from "./support/controls";
import { enableNotifications } from "./support/notifications";
import { assignTestOverrides } from "./support/TestDevice";

const NEW_DEVICE: DeviceOptions = { pushPermission: "undetermined" };

async function listJobNotifications(
  apiBaseUrl: string,
  jobId: string,
): Promise<SentNotification[]> {
  const notifications = await listSentNotifications(apiBaseUrl);
  return notifications.filter(({ data }) => data.jobId === jobId);
}

test("a mechanic's first assignment sends one notification to their token, which opens the job", async ({
  openDevice,
  openApi,
  proShop,
  serviceUrls,
}) => {
  const api = await openApi(proShop.frontDesk);
  const { page } = await openDevice(proShop.mechanic, NEW_DEVICE);
  const token = await enableNotifications(page);

  const { jobId } = await api.createJob({
    description: "Replace wiper motor",
    assignedMemberId: proShop.mechanic.memberId,
  });
  await getRow(page, "assigned you a job").click();

  await expect(getButton(page, "Add part")).toBeVisible();
  await expect(getVisibleText(page, "Replace wiper motor")).toBeVisible();
  expect(
    await listJobNotifications(serviceUrls.apiBaseUrl, jobId),
  ).toMatchObject([{ token }]);
});

test("a tap launches the app on a job assigned while it was closed", async ({
  openDevice,
  openApi,
  demoShop,
  serviceUrls: { apiBaseUrl },
}) => {
  const api = await openApi(demoShop.frontDesk);
  const { page, restartApp } = await openDevice(demoShop.mechanic, NEW_DEVICE);
  await enableNotifications(page);
  await page.goto("about:blank");
  const { jobId } = await api.createJob({
    description: "Replace wiper motor",
    assignedMemberId: demoShop.mechanic.memberId,
  });
  await expect
    .poll(() => listJobNotifications(apiBaseUrl, jobId))
    .toHaveLength(1);
  const [launchNotification] = await listJobNotifications(apiBaseUrl, jobId);

  await page.addInitScript(assignTestOverrides, { launchNotification });
  await restartApp();

  await expect(getButton(page, "Add part")).toBeVisible();
  await expect(getVisibleText(page, "Replace wiper motor")).toBeVisible();
});

test("a customer's reply notifies the front desk and opens the thread", async ({
  openDevice,
  demoShop,
  serviceUrls,
}) => {
  const { page } = await openDevice(demoShop.frontDesk, NEW_DEVICE);
  await enableNotifications(page);

  await simulateSmsReply(serviceUrls.apiBaseUrl, {
    shopId: demoShop.shopId,
    customerPhone: "+61491570156",
    body: "Running ten minutes late",
  });
  await getRow(page, "Text from").click();

  await expect(getField(page, "Reply by text")).toBeVisible();
  await expect(getVisibleText(page, "Running ten minutes late")).toBeVisible();
});
