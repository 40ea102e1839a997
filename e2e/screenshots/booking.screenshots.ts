import { addDays } from "../../src/domain/localDate";
import { captureScreenshot, type DeviceOptions, test } from "../support";
import { captureFailedQuery } from "../support/captureFailedQuery";
import {
  createBooking,
  getBooking,
  getShopDate,
  openCalendar,
} from "../support/calendar";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
} from "../support/controls";

const DEVICES: Record<string, DeviceOptions> = {
  small: { viewport: "smallPhone" },
  dark: { colorScheme: "dark" },
};

for (const [name, options] of Object.entries(DEVICES)) {
  test(`first booking in another shop colour, ${name}`, async ({
    openApi,
    openDevice,
    proShop,
  }) => {
    const api = await openApi(proShop.admin);
    await api.pushMutations([
      {
        type: "shop.update",
        recordId: proShop.shopId,
        fields: { smsAddon: true, brandColor: "#F5C400" },
      },
    ]);
    const { page } = await openDevice(proShop.frontDesk, options);
    await openCalendar(page);
    await captureScreenshot(page, `booking-none-${name}`);

    await getButton(page, "Booking").click();
    await captureScreenshot(page, `booking-new-${name}`);
    await getField(page, "Registration").fill("TRD220");
    await getField(page, "Make").fill("Volkswagen");
    await getField(page, "Model").fill("Transporter");
    await getField(page, "Customer name").fill("Tom Reid");
    await getField(page, "Phone").fill("0491 570 110");
    // Outside the reminder's lead time, so that the thread stays empty.
    await page
      .getByLabel("Date", { exact: true })
      .fill(addDays(getShopDate(), 2));
    await page.getByLabel("Start time").fill("09:00");
    await page.getByRole("button", { name: /^Repeats:/ }).click();
    await getButton(page, "Every few weeks").click();
    await page.getByRole("button", { name: /^Ends:/ }).click();
    await getButton(page, "After a number of visits").click();
    await page.getByText(/, 6 times$/).scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-recurrence-${name}`);
    await getButton(page, "Save booking").click();

    const booking = getBooking(page, /^TRD220/);
    await booking.waitFor();
    await expectConnection(page, "Live");
    await captureFailedQuery(page, {
      name: `booking-${name}`,
      failingSqlText: 'select * from "bookings"',
      openScreen: () => booking.click(),
    });
    await getButton(page, "Texts").waitFor();
    await captureScreenshot(page, `booking-series-${name}`);
    await getButton(page, "Texts").click();
    await captureScreenshot(page, `thread-empty-${name}`);
    await getButton(page, "Back").click();
    await getRow(page, "See history").click();
    await getButton(page, "New job").waitFor();
    await captureScreenshot(page, `vehicle-history-empty-${name}`);
    await getButton(page, "Back").click();

    await getButton(page, "Create job").click();
    await getRow(page, "Booked in").click();
    await captureScreenshot(page, `booking-converted-${name}`);

    const { bookings } = (await api.pullChanges()).changes;
    await api.pushMutations(
      bookings.map(({ id }) => ({ type: "booking.delete", recordId: id })),
    );
    await getButton(page, "Go back").waitFor();
    await captureScreenshot(page, `booking-deleted-${name}`);
  });
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`series with a later deleted occurrence, ${colorScheme}`, async ({
    openApi,
    openDevice,
    proShop,
  }) => {
    await createBooking(await openApi(proShop.frontDesk), {
      recurrenceRule: "FREQ=WEEKLY;INTERVAL=1",
    });
    const { page } = await openDevice(proShop.frontDesk, { colorScheme });
    const booking = getBooking(page, /Logbook service/);
    await openCalendar(page, "Agenda");
    await booking.nth(1).click();
    await getButton(page, "Delete booking").click();
    await getRow(page, "This one").click();
    await getButton(page, "Undo").waitFor();
    await getButton(page, "Undo").waitFor({ state: "hidden" });
    await booking.first().click();
    await getButton(page, "Edit").click();

    await page
      .getByLabel("Date", { exact: true })
      .fill(addDays(getShopDate(), 1));
    await getButton(page, "Save booking").click();
    await captureScreenshot(page, `booking-editor-scope-locked-${colorScheme}`);
    await getButton(page, "Close").click();

    await page.getByRole("button", { name: /^Repeats:/ }).click();
    await getButton(page, "Every month").click();
    await page.getByText(/^A later visit was deleted/).scrollIntoViewIfNeeded();
    await captureScreenshot(page, `booking-editor-rule-refused-${colorScheme}`);
  });
}
