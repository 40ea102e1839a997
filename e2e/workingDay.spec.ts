import { randomUUID } from "node:crypto";

import { buildNewUserLogin } from "../dev/backend/buildNewUserLogin";
import { listSentMail } from "../dev/backend/listSentMail";
import { simulateSmsReply } from "../dev/backend/simulateSmsReply";
import { addDays } from "../src/domain/localDate";
import { captureScreenshot, expect, test } from "./support";
import { submitPurchase } from "./support/billing";
import { getBooking, getShopDate, openCalendar } from "./support/calendar";
import { openInbox, openThread, sendReply } from "./support/inbox";
import { confirmInvoice } from "./support/invoices";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";
import { addNote, addPart, openJob, setUnitPrice } from "./support/jobCard";
import { chooseLogo, openSettingsPage, openTab } from "./support/settings";
import { openTeam, sendInvite } from "./support/team";

const REGISTRATION = "DAY001";
// No other test uses this number, so the simulated reply is routed to this shop.
const CUSTOMER_PHONE = "+61491579455";

test("a new shop takes a job from booking to invoice", async ({
  openDevice,
  serviceUrls: { apiBaseUrl },
}) => {
  test.slow();
  const frontDeskLogin = buildNewUserLogin({ name: "Priya Desai" });
  const mechanicLogin = buildNewUserLogin({ name: "Sam Kowalski" });
  const customerEmail = `${randomUUID()}@example.com`;
  const { page: admin } = await openDevice(
    buildNewUserLogin({ name: "Robin Kerr" }),
  );

  await test.step("the admin sets up a shop", async () => {
    await getField(admin, "Shop name").fill("Kerr Street Garage");
    await getField(admin, "Labour rate").fill("80");
    await getButton(admin, "Create shop").click();
    await expect(getVisibleText(admin, "0 of 5 open")).toBeVisible();
    await openSettingsPage(admin, "Shop details");
    await getField(admin, "Address").fill("12 Kerr Street, Fitzroy");
    await getButton(admin, "Save").click();
    await expect(getRow(admin, "Shop details")).toContainText("Kerr Street");
    await captureScreenshot(admin, "day-set-up");
  });

  await test.step("the admin upgrades to add a logo and texts", async () => {
    await getRow(admin, "Branding").click();
    await submitPurchase(admin, "Subscribe");
    await chooseLogo(admin);
    await getButton(admin, "Save").click();
    await getRow(admin, "Text reminders").click();
    await admin.getByRole("switch", { name: "Text customers" }).click();
    await getField(admin, "Hours before the booking").fill("48");
    await getButton(admin, "Save").click();
    await expect(getRow(admin, "Text reminders")).toContainText("48");
    await captureScreenshot(admin, "day-upgrade");
  });

  await test.step("the admin invites two colleagues", async () => {
    await openTeam(admin);
    await sendInvite(admin, frontDeskLogin.email, "Front desk");
    await sendInvite(admin, mechanicLogin.email, "Mechanic");
    await expect(getRow(admin, mechanicLogin.email)).toContainText("Sent");
    await captureScreenshot(admin, "day-invite");
  });

  const { page: frontDesk } = await openDevice(frontDeskLogin);
  const {
    page: mechanic,
    goOffline,
    goOnline,
  } = await openDevice(mechanicLogin);

  await test.step("the colleagues accept their invites", async () => {
    for (const page of [frontDesk, mechanic]) {
      await getButton(page, "Accept invite").click();
      await expectConnection(page, "Live");
    }
    await captureScreenshot(mechanic, "day-join");
  });

  await test.step("the front desk books a new customer", async () => {
    await openCalendar(frontDesk);
    await getButton(frontDesk, "Booking").click();
    await getField(frontDesk, "Registration").fill(REGISTRATION);
    await getField(frontDesk, "Customer name").fill("Dana Whitfield");
    await getField(frontDesk, "Phone").fill(CUSTOMER_PHONE);
    await getField(frontDesk, "E-mail").fill(customerEmail);
    await frontDesk
      .getByLabel("Date", { exact: true })
      .fill(addDays(getShopDate(), 1));
    await frontDesk.getByLabel("Start time").fill("08:00");
    await frontDesk.getByRole("radio", { name: "Sam K." }).click();
    await getField(frontDesk, "Notes").fill("Front brakes grinding");
    await getButton(frontDesk, "Save booking").click();
    await expect(getBooking(frontDesk, /Front brakes.*Sam$/)).toBeVisible();
    await captureScreenshot(frontDesk, "day-book");
  });

  await test.step("the customer is reminded and answered", async () => {
    await openInbox(frontDesk);
    await openThread(frontDesk, "Dana Whitfield");
    await expect(getVisibleText(frontDesk, /^Reminder .* Sent$/)).toBeVisible();
    await simulateSmsReply(apiBaseUrl, {
      customerPhone: CUSTOMER_PHONE,
      body: "Could I bring it in today?",
    });
    await expect(getVisibleText(frontDesk, "bring it in today")).toBeVisible();
    await sendReply(frontDesk, "Yes, come on in.");
    await expect(getVisibleText(frontDesk, /^Priya .* Sent$/)).toBeVisible();
    await captureScreenshot(frontDesk, "day-remind");
  });

  await test.step("the front desk converts the booking to a job", async () => {
    await getRow(frontDesk, "Front brakes grinding").click();
    await getButton(frontDesk, "Create job").click();
    await expect(getButton(frontDesk, "Add part")).toBeVisible();
    await expect(getRow(mechanic, REGISTRATION)).toContainText("Sam K.");
    await captureScreenshot(frontDesk, "day-convert");
  });

  await test.step("the mechanic fills in the card offline", async () => {
    await goOffline();
    await openJob(mechanic, REGISTRATION);
    await addPart(mechanic, "Brake rotor", "2");
    await getButton(mechanic, "Add labour").click();
    await getField(mechanic, "Hours").fill("1");
    await submitSheet(mechanic, "Add labour");
    await addNote(mechanic, "Rear pads are at 4 mm");
    await getButton(mechanic, "Photo").click();
    await getButton(mechanic, "Take photo").click();
    await getButton(mechanic, "Done").click();
    await getButton(mechanic, "Complete").click();
    await expectConnection(mechanic, "Offline · 5 waiting");
    await goOnline();
    await expectConnection(mechanic, "Live");
    await captureScreenshot(mechanic, "day-fill-in");
  });

  await test.step("the front desk prices the part", async () => {
    await expect(getButton(frontDesk, "Invoice")).toBeVisible();
    await setUnitPrice(frontDesk, "Brake rotor", "50");
    await expect(getVisibleText(frontDesk, "$198.00").first()).toBeVisible();
    await captureScreenshot(frontDesk, "day-price");
  });

  await test.step("the front desk invoices the job", async () => {
    await getButton(frontDesk, "Invoice").click();
    await captureScreenshot(frontDesk, "day-invoice");
    await confirmInvoice(frontDesk);
    await expect(getVisibleText(mechanic, /^Locked · INV-/)).toBeVisible();
  });

  await test.step("the front desk sends the invoice", async () => {
    await getButton(frontDesk, "Send").click();
    await submitSheet(frontDesk, "Send invoice");
    await expect(getVisibleText(frontDesk, /^Sent$/)).toBeVisible();
    expect(await listSentMail(apiBaseUrl, customerEmail)).toHaveLength(1);
    await captureScreenshot(frontDesk, "day-send");
  });

  await test.step("the front desk reopens and invoices again", async () => {
    await getButton(frontDesk, "Back").click();
    await getButton(frontDesk, "Reopen").click();
    await submitSheet(frontDesk, "Reopen job");
    await setUnitPrice(frontDesk, "Brake rotor", "45");
    await getButton(frontDesk, "Complete").click();
    await getButton(frontDesk, "Invoice").click();
    await confirmInvoice(frontDesk);
    await expect(getVisibleText(frontDesk, "$187.00").first()).toBeVisible();
    await captureScreenshot(frontDesk, "day-reopen");
  });

  await test.step("the admin finds the job in the vehicle's history", async () => {
    await getButton(admin, "Back").click();
    await openTab(admin, "Vehicles");
    await getRow(admin, REGISTRATION).click();
    await expect(getRow(admin, "Front brakes")).toContainText("Invoiced");
    await captureScreenshot(admin, "day-history");
  });
});
