import type { Page } from "@playwright/test";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import {
  captureScreenshot,
  type DeviceOptions,
  expect,
  test,
} from "../support";
import { captureFailedQuery } from "../support/captureFailedQuery";
import {
  addMechanics,
  createBooking,
  getBooking,
  getShopDate,
  openCalendar,
  selectCalendarView,
  startBookingDrag,
} from "../support/calendar";
import { getButton, getField } from "../support/controls";

const VIEW_LABELS = ["Day", "3 days", "Work week", "Week", "Month", "Agenda"];
const DEVICES: Record<string, DeviceOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  small: { viewport: "smallPhone" },
  tablet: { viewport: "tablet" },
};

async function captureViews(page: Page, suffix: string): Promise<void> {
  for (const label of VIEW_LABELS) {
    await selectCalendarView(page, label);
    const viewName = label.toLowerCase().replace(" ", "-");
    await captureScreenshot(page, `calendar-${viewName}-${suffix}`);
  }
}

/** Creates six bookings at 8:00 today, spread over the mechanics. */
async function createSimultaneousBookings(api: MemberApiClient): Promise<void> {
  const { members } = (await api.pullChanges()).changes;
  const mechanics = members.filter(({ role }) => role === "mechanic");
  for (let index = 0; index < 6; index++) {
    const { vehicleId, customerId } = await api.createJob({
      registration: `KTR48${index}`,
    });
    const memberId = mechanics[index % mechanics.length]?.id ?? null;
    await createBooking(api, {
      vehicleId,
      customerId,
      memberId,
      durationMin: 60 + index * 15,
    });
  }
}

for (const [name, options] of Object.entries(DEVICES)) {
  test(`large team, ${name}`, async ({ openApi, openDevice, proShop }) => {
    await addMechanics(openApi, proShop);
    await createSimultaneousBookings(await openApi(proShop.frontDesk));
    const { page } = await openDevice(proShop.frontDesk, options);
    await openCalendar(page, "Day");
    await captureScreenshot(page, `calendar-large-team-${name}`);
  });

  test(`busy calendar, ${name}`, async ({ openDevice, demoShop }) => {
    const { page, goOffline } = await openDevice(demoShop.frontDesk, options);
    await openCalendar(page);
    await captureViews(page, name);

    await selectCalendarView(page, "Week");
    const touch = await startBookingDrag(getBooking(page, /Fleet check/), {
      x: 60,
      y: -48,
    });
    await expect(getButton(page, "Booking")).toBeHidden();
    await captureScreenshot(page, `calendar-drag-${name}`);
    await goOffline();
    await touch.endTouch();
    await getButton(page, "Undo").click();
    const booking = getBooking(page, /Fleet check, Wednesday.*11:00/);
    await booking.waitFor();
    await captureScreenshot(page, `calendar-offline-${name}`);

    await booking.click();
    await getButton(page, "Edit").waitFor();
    await captureScreenshot(page, `booking-${name}`);
    await getButton(page, "Delete booking").click();
    await captureScreenshot(page, `booking-delete-${name}`);
    await getButton(page, "Close").click();
    await getButton(page, "Edit").click();
    await captureScreenshot(page, `booking-editor-${name}`);
    await getField(page, "Duration (hours)").fill("5");
    await page
      .getByText("When you save, choose this one or all following.")
      .scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-editor-clash-${name}`);
    await getButton(page, "Save booking").click();
    await captureScreenshot(page, `booking-editor-scope-${name}`);
    await getButton(page, "Close").click();

    await page.getByRole("button", { name: /^Repeats:/ }).click();
    await getButton(page, "Doesn’t repeat").click();
    await page
      .getByText("This will be the last visit")
      .scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-editor-last-visit-${name}`);

    await getButton(page, "Change customer").click();
    await getField(page, "Customer name").fill("Noor Abadi");
    await page.getByText(/^It moves from/).scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-editor-owner-${name}`);
  });
}

for (const viewport of ["phone", "tablet"] as const) {
  test(`empty read-only calendar, ${viewport}`, async ({
    openDevice,
    proShop,
  }) => {
    const { page } = await openDevice(proShop.mechanic, { viewport });
    await openCalendar(page);
    await captureViews(page, `empty-${viewport}`);
  });
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`free plan calendar, ${colorScheme}`, async ({
    openDevice,
    freeShop,
  }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await openCalendar(page);
    await captureScreenshot(page, `calendar-free-${colorScheme}`);
  });

  test(`calendar states, ${colorScheme}`, async ({
    devApi,
    openApi,
    openDevice,
    proShop,
  }) => {
    const api = await openApi(proShop.admin);
    await createBooking(api, { notes: "Engine rebuild", durationMin: 52 * 60 });
    const { page } = await openDevice(proShop.admin, { colorScheme });
    await openCalendar(page);
    await captureScreenshot(page, `calendar-multi-day-${colorScheme}`);

    await captureFailedQuery(page, {
      name: `calendar-grid-${colorScheme}`,
      failingSqlText: "durationMin",
      openScreen: () => selectCalendarView(page, "Work week"),
    });
    await captureFailedQuery(page, {
      name: `calendar-${colorScheme}`,
      failingSqlText: "durationMin",
      openScreen: () => selectCalendarView(page, "Agenda"),
    });
    await devApi.updateSubscription(proShop.shopId, { status: "expired" });
    await getButton(page, "See Pro").waitFor();
    await captureScreenshot(page, `calendar-downgraded-${colorScheme}`);

    await getButton(page, "Mechanic: Everyone").click();
    await captureScreenshot(page, `calendar-filter-${colorScheme}`);
    await getButton(page, "Sam Kowalski").click();
    await selectCalendarView(page, "3 days");
    await captureScreenshot(page, `calendar-no-result-${colorScheme}`);
  });
}

test("six drop-offs, then a booking without a vehicle", async ({
  openApi,
  openDevice,
  proShop,
}) => {
  await createSimultaneousBookings(await openApi(proShop.frontDesk));
  const { page } = await openDevice(proShop.frontDesk);
  await openCalendar(page, "Day");
  await captureScreenshot(page, "calendar-drop-offs");

  await getButton(page, "Booking").click();
  await getButton(page, "Save booking").click();
  await captureScreenshot(page, "booking-editor-error");
  await getField(page, "Customer name").fill("Tom Reid");
  await page.getByLabel("Date", { exact: true }).fill(getShopDate());
  await page.getByLabel("Start time").fill("11:00");
  await getButton(page, "Save booking").click();
  await getBooking(page, /Tom Reid.*11:00.am/).click();
  await getButton(page, "Create job").click();
  await captureScreenshot(page, "booking-vehicle");
});
