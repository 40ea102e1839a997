import { expect, test } from "./support";
import { createJobs } from "./support/billing";
import { getBooking, openCalendar } from "./support/calendar";
import { createPricedJob, issueInvoice, sharePdf } from "./support/invoices";
import { getButton, getVisibleText } from "./support/controls";
import { openJob } from "./support/jobCard";
import { openSettingsPage } from "./support/settings";

const READ_ONLY_TITLE = "View only on the free plan";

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

  await openSettingsPage(admin.page, "Subscription");
  await getButton(admin.page, "Manage subscription").click();
  await getButton(admin.page, "Expire now").click();

  await expect(getVisibleText(mechanic.page, READ_ONLY_TITLE)).toBeVisible();
  await expect(getButton(mechanic.page, "Add part")).toBeHidden();
  await getButton(mechanic.page, "Stop timer").click();
  await expect(
    mechanic.page.getByRole("button", { name: /timer/ }),
  ).toBeHidden();
});

test("photos stay readable after a downgrade", async ({
  demoShop,
  devApi,
  openDevice,
}) => {
  await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
  const { page } = await openDevice(demoShop.mechanic);

  await openJob(page, "KTR482");

  const image = getButton(page, "Photo 1").locator("img").last();
  await image.scrollIntoViewIfNeeded();
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
});

test("bookings stay readable after a downgrade", async ({
  demoShop,
  devApi,
  openDevice,
}) => {
  await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
  const { page } = await openDevice(demoShop.frontDesk);

  await openCalendar(page, "Agenda");

  await expect(getBooking(page, /Fleet check/).first()).toBeVisible();
});

test("an invoice issued on Pro keeps its PDF after a downgrade", async ({
  proShop,
  devApi,
  openApi,
  openDevice,
}) => {
  await createPricedJob(await openApi(proShop.admin), proShop);
  const { page } = await openDevice(proShop.frontDesk);
  await issueInvoice(page);

  await devApi.updateSubscription(proShop.shopId, { status: "expired" });
  await expect(getButton(page, "Send")).toBeHidden();

  expect((await sharePdf(page)).fileName).toMatch(/\.pdf$/);
});

test("the operator invoices a job while over the job limit", async ({
  proShop,
  devApi,
  openApi,
  openDevice,
}) => {
  const api = await openApi(proShop.admin);
  await createJobs(api, 6);
  await createPricedJob(api, proShop);
  await devApi.updateSubscription(proShop.shopId, { status: "expired" });
  const { page } = await openDevice(proShop.admin);

  await issueInvoice(page);

  expect((await api.pullChanges()).changes.invoices).toHaveLength(1);
});
