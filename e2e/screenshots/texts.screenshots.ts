import { captureScreenshot, type DeviceOptions, test } from "../support";
import { captureFailedQuery } from "../support/captureFailedQuery";
import { openInbox, openThread, sendReply } from "../support/inbox";
import { getButton } from "../support/controls";

const VIEWPORTS: Record<string, DeviceOptions["viewport"]> = {
  small: "smallPhone",
  tablet: "tablet",
};

for (const colorScheme of ["light", "dark"] as const) {
  test(`inbox, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page, goOffline } = await openDevice(demoShop.frontDesk, {
      colorScheme,
    });
    await openInbox(page);
    await captureScreenshot(page, `inbox-${colorScheme}`);
    await openThread(page, "Ines Moreau");
    await captureScreenshot(page, `thread-${colorScheme}`);
    await page.getByRole("button", { name: /Open$/ }).click();
    await captureScreenshot(page, `booking-reminded-${colorScheme}`);
    await getButton(page, "Texts").click();

    await getButton(page, "Back").click();
    await openThread(page, "Marcus Bell");
    await captureScreenshot(page, `thread-opted-out-${colorScheme}`);

    await getButton(page, "Back").click();
    await openThread(page, "Grace Okafor");
    await goOffline();
    await sendReply(page, "We have a space on Friday morning.");
    await captureScreenshot(page, `thread-failed-offline-${colorScheme}`);

    await getButton(page, "Back").click();
    await page.getByLabel("Search conversations").fill("Nobody");
    await captureScreenshot(page, `inbox-no-result-${colorScheme}`);
  });

  test(`failed reminder, ${colorScheme}`, async ({
    openApi,
    openDevice,
    demoShop,
  }) => {
    const api = await openApi(demoShop.frontDesk);
    const { smsMessages } = (await api.pullChanges()).changes;
    const reminders = smsMessages.filter(
      ({ direction, createdBy }) => direction === "out" && !createdBy,
    );
    for (const { id } of reminders) {
      await api.http.post("/dev/sms-failures", {
        shopId: demoShop.shopId,
        messageId: id,
      });
    }
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await openInbox(page);
    await openThread(page, "Ines Moreau");
    await page.getByRole("button", { name: /Open$/ }).click();
    await page
      .getByText("Check the number, or call them")
      .scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-reminder-failed-${colorScheme}`);
  });

  test(`text settings, ${colorScheme}`, async ({ openDevice, proShop }) => {
    const { page } = await openDevice(proShop.admin, { colorScheme });
    await openInbox(page);
    await captureScreenshot(page, `inbox-disabled-${colorScheme}`);
    await getButton(page, "Set up texts").click();
    await page.getByRole("switch", { name: "Text customers" }).click();
    await captureScreenshot(page, `settings-texts-${colorScheme}`);
    await getButton(page, "Save").click();
    await captureScreenshot(page, `inbox-empty-${colorScheme}`);
  });

  test(`read-only inbox, ${colorScheme}`, async ({
    openDevice,
    demoShop,
    devApi,
  }) => {
    await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await openInbox(page);
    await captureScreenshot(page, `inbox-read-only-${colorScheme}`);
    await openThread(page, "Dana Whitfield");
    await captureScreenshot(page, `thread-read-only-${colorScheme}`);
  });

  test(`failed inbox queries, ${colorScheme}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await page.getByRole("tab", { name: /^Inbox, \d+ unread/ }).waitFor();
    await captureFailedQuery(page, {
      name: `inbox-${colorScheme}`,
      failingSqlText: "customerPhone",
      openScreen: () => openInbox(page),
    });
    await captureFailedQuery(page, {
      name: `thread-${colorScheme}`,
      failingSqlText: "customerPhone",
      openScreen: () => openThread(page, "Ines Moreau"),
    });
  });

  test(`free inbox, ${colorScheme}`, async ({ openDevice, freeShop }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await openInbox(page);
    await captureScreenshot(page, `inbox-free-${colorScheme}`);
  });
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`inbox, ${name}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, { viewport });
    await openInbox(page);
    await captureScreenshot(page, `inbox-${name}`);
    await openThread(page, "Dana Whitfield");
    await captureScreenshot(page, `thread-${name}`);
  });
}
