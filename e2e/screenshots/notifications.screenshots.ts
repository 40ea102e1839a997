import { captureScreenshot, type DeviceOptions, test } from "../support";
import { getButton, getRow, getVisibleText } from "../support/controls";

const DEVICES: Record<string, DeviceOptions> = {
  light: { colorScheme: "light" },
  dark: { colorScheme: "dark" },
  smallPhone: { viewport: "smallPhone" },
};

for (const [name, options] of Object.entries(DEVICES)) {
  test(`notifications, ${name}`, async ({ openDevice, openApi, demoShop }) => {
    const api = await openApi(demoShop.frontDesk);
    const { page, goOffline, goOnline } = await openDevice(demoShop.mechanic, {
      ...options,
      pushPermission: "undetermined",
    });
    await getButton(page, "Not now").waitFor();
    await captureScreenshot(page, `notifications-prompt-${name}`);

    await page.getByRole("tab", { name: "Profile" }).click();
    await captureScreenshot(page, `notifications-off-${name}`);

    await getRow(page, "Tap to turn them on").click();
    await getButton(page, "Don’t allow").click();
    await captureScreenshot(page, `notifications-denied-${name}`);

    await goOffline();
    await getRow(page, "Blocked on this device").click();
    await getButton(page, "Allow").click();
    await captureScreenshot(page, `notifications-offline-${name}`);

    await goOnline();
    await getVisibleText(page, "Jobs assigned to you").waitFor();
    await api.createJob({ assignedMemberId: demoShop.mechanic.memberId });
    await getRow(page, "assigned you a job").waitFor();
    await captureScreenshot(page, `notifications-on-${name}`);
  });

  test(`notifications before the first job, ${name}`, async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.mechanic, {
      ...options,
      pushPermission: "undetermined",
    });
    await getButton(page, "Not now").waitFor();
    await captureScreenshot(page, `notifications-prompt-no-jobs-${name}`);
  });
}

test("notifications, tablet", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.frontDesk, {
    viewport: "tablet",
    pushPermission: "undetermined",
  });
  await getButton(page, "Not now").waitFor();
  await captureScreenshot(page, "notifications-prompt-tablet");
});
