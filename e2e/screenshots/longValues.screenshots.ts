import { randomUUID } from "node:crypto";

import dayjs from "dayjs";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import { captureScreenshot, test } from "../support";
import { createBooking, getBooking, openCalendar } from "../support/calendar";
import { openInbox, openThread } from "../support/inbox";
import { confirmInvoice } from "../support/invoices";
import { getButton, getRow, getVisibleText } from "../support/controls";
import { openJob } from "../support/jobCard";
import { openTab } from "../support/settings";

const REGISTRATION = "WORKHORSE1";
const CUSTOMER_NAME = "Maximiliana Featherstonehaugh-Cholmondeley Haulage";
const CUSTOMER_PHONE = "+61491570159";
const MECHANIC_NAME = "Bartholomew-Alexander Wickramasinghe";
const DESCRIPTION = "Remanufactured transmission and transfer case overhaul";
const SHOP_FIELDS = {
  name: "Mornington Peninsula Performance and Restoration Centre",
  labourRate: "1250",
  smsAddon: true,
};

/** Creates a complete job of over a million dollars, with a booking and a message. */
async function createJobWithLongValues(
  api: MemberApiClient,
  memberId: string,
): Promise<void> {
  const { jobId, vehicleId, customerId } = await api.createJob({
    registration: REGISTRATION,
    customerName: CUSTOMER_NAME,
    description: DESCRIPTION,
    assignedMemberId: memberId,
  });
  await api.pushMutations([
    {
      type: "customer.update",
      recordId: customerId,
      fields: { phone: CUSTOMER_PHONE },
    },
    {
      type: "vehicle.update",
      recordId: vehicleId,
      fields: { make: "Mercedes-Benz", model: "Sprinter 519 Long Wheelbase" },
    },
    { type: "job.update", recordId: jobId, fields: { odometer: 1_284_650 } },
    {
      type: "partLine.create",
      recordId: randomUUID(),
      fields: {
        jobId,
        description: "Remanufactured nine-speed transmission assembly",
        partNo: "A-907-270-46-00-80-REMAN",
        qty: "12",
        unitPrice: "123456.78",
      },
    },
    {
      type: "labourEntry.create",
      recordId: randomUUID(),
      fields: {
        jobId,
        memberId,
        startedAt: new Date().toISOString(),
        minutes: 1435,
        note: null,
      },
    },
    { type: "job.complete", recordId: jobId },
    {
      type: "smsMessage.create",
      recordId: randomUUID(),
      fields: { customerPhone: CUSTOMER_PHONE, body: `${DESCRIPTION} is done` },
    },
  ]);
  await createBooking(api, {
    vehicleId,
    customerId,
    memberId,
    notes: DESCRIPTION,
  });
}

test.beforeEach(async ({ openApi, proShop }) => {
  const mechanicApi = await openApi(proShop.mechanic);
  await mechanicApi.http.put("/members/me/name", { name: MECHANIC_NAME });
  const adminApi = await openApi(proShop.admin);
  await adminApi.pushMutations([
    { type: "shop.update", recordId: proShop.shopId, fields: SHOP_FIELDS },
  ]);
  await createJobWithLongValues(adminApi, proShop.mechanic.memberId);
});

test("a timer of eleven hours, smallPhone", async ({
  openDevice,
  openApi,
  proShop,
}) => {
  const adminApi = await openApi(proShop.admin);
  const { jobId } = await adminApi.createJob({ registration: "KTR482" });
  const startedAt = dayjs().subtract(11, "hour").toISOString();
  const mechanicApi = await openApi(proShop.mechanic);
  await mechanicApi.pushMutations([
    {
      type: "labourEntry.start",
      recordId: randomUUID(),
      fields: { jobId, startedAt },
    },
  ]);
  const { page } = await openDevice(proShop.mechanic, {
    viewport: "smallPhone",
  });
  await openJob(page, "KTR482");
  await captureScreenshot(page, "long-timer-card-smallPhone");
});

for (const viewport of ["phone", "smallPhone"] as const) {
  test(`long values, ${viewport}`, async ({ openDevice, proShop }) => {
    const { page } = await openDevice(proShop.frontDesk, { viewport });
    await openTab(page, "Vehicles");
    await captureScreenshot(page, `long-vehicles-${viewport}`);
    await getRow(page, REGISTRATION).click();
    await captureScreenshot(page, `long-vehicle-history-${viewport}`);

    await openCalendar(page, "Agenda");
    await captureScreenshot(page, `long-calendar-agenda-${viewport}`);
    await openCalendar(page, "Day");
    await captureScreenshot(page, `long-calendar-day-${viewport}`);
    await getBooking(page, new RegExp(REGISTRATION)).click();
    await captureScreenshot(page, `long-booking-${viewport}`);
    await getButton(page, "Back").click();

    await openInbox(page);
    await captureScreenshot(page, `long-inbox-${viewport}`);
    await openThread(page, CUSTOMER_NAME);
    await captureScreenshot(page, `long-thread-${viewport}`);
    await getButton(page, "Back").click();

    await openTab(page, "Jobs");
    await openTab(page, "Complete");
    await captureScreenshot(page, `long-jobs-${viewport}`);
    await openJob(page, REGISTRATION);
    await captureScreenshot(page, `long-job-card-${viewport}`);

    await getButton(page, "Invoice").click();
    await captureScreenshot(page, `long-invoice-confirm-${viewport}`);
    await confirmInvoice(page);
    await captureScreenshot(page, `long-invoice-${viewport}`);
    await getVisibleText(page, /^Total/).scrollIntoViewIfNeeded();
    await captureScreenshot(page, `long-invoice-totals-${viewport}`);
    await getButton(page, "Back").click();
    await getVisibleText(page, "REMAN ·").scrollIntoViewIfNeeded();
    await captureScreenshot(page, `long-job-card-locked-${viewport}`);
  });
}
