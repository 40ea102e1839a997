import { randomUUID } from "node:crypto";

import dayjs from "dayjs";

import type { MemberApiClient } from "../dev/backend/MemberApiClient";
import { simulateSmsReply } from "../dev/backend/simulateSmsReply";
import { normalisePhoneNumber } from "../src/domain/phoneNumber";
import { expect, test } from "./support";
import { openInbox, openThread, sendReply } from "./support/inbox";
import { getButton, getRow, getVisibleText } from "./support/controls";

// Several periods of the worker's scans.
const WORKER_TIMEOUT_MS = 45_000;

async function createBookingIn24Hours(
  api: MemberApiClient,
  name: string,
  phone: string | null,
): Promise<void> {
  const customerId = randomUUID();
  await api.pushMutations([
    {
      type: "customer.create",
      recordId: customerId,
      fields: { name, phone, email: null, address: null },
    },
    {
      type: "booking.create",
      recordId: randomUUID(),
      fields: {
        customerId,
        vehicleId: null,
        memberId: null,
        start: dayjs().add(24, "hour").toISOString(),
        durationMin: 60,
        notes: "Logbook service",
        recurrenceRule: null,
      },
    },
  ]);
}

async function expectMessageStatuses(
  api: MemberApiClient,
  expectedStatuses: string[],
): Promise<void> {
  async function listStatuses(): Promise<string[]> {
    const { changes } = await api.pullChanges();
    return changes.smsMessages.map(({ status }) => status);
  }
  await expect
    .poll(listStatuses, { timeout: WORKER_TIMEOUT_MS })
    .toEqual(expectedStatuses);
}

test(
  "a booking in 24 hours is reminded once",
  { tag: "@acceptance-12" },
  async ({ openDevice, openApi, proShop }) => {
    const api = await openApi(proShop.admin);
    await createBookingIn24Hours(api, "Ines Moreau", "+61491570158");
    const { page } = await openDevice(proShop.admin);

    await openInbox(page);
    await getButton(page, "Set up texts").click();
    await page.getByRole("switch", { name: "Text customers" }).click();
    await getButton(page, "Save").click();

    await expectMessageStatuses(api, ["sent"]);
    // The second customer's reminder proves that a later scan has run.
    await createBookingIn24Hours(api, "Omar Haddad", "+61491570157");
    await openThread(page, "Ines Moreau");
    await expectMessageStatuses(api, ["sent", "sent"]);
    await expect(getVisibleText(page, /^Reminder · .* · Sent$/)).toHaveCount(1);
    await getRow(page, "Logbook service").click();
    await expect(getVisibleText(page, /^Reminded$/)).toBeVisible();
  },
);

test("a reply from an international number joins the local number's thread live", async ({
  openDevice,
  openApi,
  proShop,
  serviceUrls,
}) => {
  const { shopId } = proShop;
  const api = await openApi(proShop.admin);
  await api.pushMutations([
    {
      type: "shop.update",
      recordId: shopId,
      fields: { country: "GB", smsAddon: true },
    },
  ]);
  await createBookingIn24Hours(
    api,
    "Alice Hart",
    normalisePhoneNumber("07700 900123", "GB"),
  );
  const { page } = await openDevice(proShop.frontDesk, {
    isPeriodicPullEnabled: false,
  });
  await openInbox(page);
  await expectMessageStatuses(api, ["sent"]);

  await simulateSmsReply(serviceUrls.apiBaseUrl, {
    shopId,
    customerPhone: "+447700900123",
    body: "See you then 👍",
  });

  await expect(getRow(page, "Alice Hart")).toContainText("See you then 👍");
  await expect(page.getByLabel("Inbox, 1 unread")).toBeVisible();
});

test("an offline reply is sent on reconnection and clears a colleague's badge", async ({
  openDevice,
  demoShop,
}) => {
  const [frontDesk, admin] = await Promise.all([
    openDevice(demoShop.frontDesk),
    openDevice(demoShop.admin),
  ]);
  const unreadTab = admin.page.getByLabel("Inbox, 2 unread");
  await expect(unreadTab).toBeVisible();
  await openInbox(frontDesk.page);
  await openThread(frontDesk.page, "Dana Whitfield");
  await frontDesk.goOffline();
  await sendReply(frontDesk.page, "Yes, by 4.");
  await expect(getVisibleText(frontDesk.page, /· Queued$/)).toBeVisible();

  await frontDesk.goOnline();

  await expect(
    getVisibleText(frontDesk.page, /^Priya · .* · Sent$/),
  ).toHaveCount(2, { timeout: WORKER_TIMEOUT_MS });
  await expect(unreadTab).toBeHidden();
});
