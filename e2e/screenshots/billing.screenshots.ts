import { captureScreenshot, expect, test } from "../support";
import {
  createJobs,
  openRejectedJob,
  submitPurchase,
} from "../support/billing";
import { getButton, getRow, getVisibleText } from "../support/controls";
import { openJob } from "../support/jobCard";
import { openSettingsPage, openTab } from "../support/settings";
import { assignTestOverrides } from "../support/TestDevice";

for (const colorScheme of ["light", "dark"] as const) {
  test(`paywall and subscription, ${colorScheme}`, async ({
    freeShop,
    openApi,
    openDevice,
  }) => {
    await createJobs(await openApi(freeShop.admin), 5);
    const { page, goOffline } = await openDevice(freeShop.admin, {
      colorScheme,
    });

    async function captureState(name: string, text: string): Promise<void> {
      await expect(getVisibleText(page, text).first()).toBeVisible();
      await captureScreenshot(page, `${name}-${colorScheme}`);
    }

    await getButton(page, "New job").click();
    await captureState("paywall", "Renews automatically");
    await getButton(page, "Restore purchase").click();
    await captureState("paywall-no-subscription", "No active subscription");
    await submitPurchase(page, "Cancel");
    await captureState("paywall-cancelled", "Purchase cancelled");
    await submitPurchase(page, "Decline the payment");
    await captureState("paywall-failed", "didn’t go through");
    await submitPurchase(page, "Approve after a short wait");
    await captureState("paywall-pending", "Waiting for approval");

    await getButton(page, "Back").click();
    await openSettingsPage(page, "Subscription");
    await captureState("subscription", "Renews");
    await getButton(page, "Manage subscription").click();
    await captureState("fake-store", "Test subscription");
    await getButton(page, "Fail the next payment").click();
    await captureState("subscription-grace-period", "Payment failed");
    await getButton(page, "Manage subscription").click();
    await getButton(page, "Expire now").click();
    await captureState("subscription-expired", "Pro ended");

    await goOffline();
    await getButton(page, "Back").click();
    await openSettingsPage(page, "Subscription");
    await captureState("subscription-offline", "Billing details didn’t load");
    await getButton(page, "Go Pro").click();
    await captureState("paywall-offline", "You’re offline");
  });

  test(`paywall without a price, ${colorScheme}`, async ({
    freeShop,
    openDevice,
  }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await page.evaluate(assignTestOverrides, {
      offerStatus: "failed",
    } as const);
    await openSettingsPage(page, "Subscription");
    await getButton(page, "Go Pro").click();
    await expect(getVisibleText(page, "The store didn’t answer")).toBeVisible();
    await captureScreenshot(page, `paywall-price-failed-${colorScheme}`);

    await page.evaluate(assignTestOverrides, {
      offerStatus: "pending",
    } as const);
    await getButton(page, "Try again").click();
    await expect(getButton(page, "Getting the price…")).toBeVisible();
    await captureScreenshot(page, `paywall-price-loading-${colorScheme}`);
  });

  test(`unconfirmed purchase, ${colorScheme}`, async ({
    freeShop,
    openDevice,
  }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await page.route("**/billing/purchases", (route) => route.abort());
    await openSettingsPage(page, "Subscription");
    await getButton(page, "Go Pro").click();
    await submitPurchase(page, "Subscribe");
    await expect(getButton(page, "Confirm purchase")).toBeVisible();
    await captureScreenshot(page, `paywall-unconfirmed-${colorScheme}`);
  });

  test(`read-only member, ${colorScheme}`, async ({
    demoShop,
    devApi,
    openDevice,
  }) => {
    await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
    const { page } = await openDevice(demoShop.frontDesk, { colorScheme });
    await openTab(page, "Calendar");
    await getButton(page, "Booking").click();
    await captureScreenshot(page, `paywall-ask-admin-${colorScheme}`);
    await getButton(page, "OK").click();
    await captureScreenshot(page, `calendar-read-only-${colorScheme}`);
    await openTab(page, "Inbox");
    await captureScreenshot(page, `inbox-read-only-${colorScheme}`);
    await openTab(page, "Jobs");
    await captureScreenshot(page, `jobs-read-only-${colorScheme}`);
    await openJob(page, "1QX7PL");
    await captureScreenshot(page, `job-card-read-only-${colorScheme}`);
  });

  test(`over the job limit, ${colorScheme}`, async ({
    demoShop,
    devApi,
    openDevice,
  }) => {
    await devApi.updateSubscription(demoShop.shopId, { status: "expired" });
    const { page } = await openDevice(demoShop.admin, { colorScheme });
    await expect(getRow(page, "KTR482")).toBeVisible();
    await captureScreenshot(page, `jobs-over-limit-${colorScheme}`);
  });

  test(`refused job, ${colorScheme}`, async ({
    freeShop,
    openApi,
    openDevice,
  }) => {
    const device = await openDevice(freeShop.admin, { colorScheme });
    await openRejectedJob(device, await openApi(freeShop.admin));
    await captureScreenshot(device.page, `not-saved-job-limit-${colorScheme}`);
  });
}

for (const viewport of ["smallPhone", "tablet"] as const) {
  test(`paywall and subscription, ${viewport}`, async ({
    freeShop,
    openDevice,
  }) => {
    const { page } = await openDevice(freeShop.admin, { viewport });
    await openSettingsPage(page, "Subscription");
    await captureScreenshot(page, `subscription-free-${viewport}`);
    await getButton(page, "Go Pro").click();
    await captureScreenshot(page, `paywall-${viewport}`);
  });
}
