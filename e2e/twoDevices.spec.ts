import { expect, test } from "./support";
import {
  expectConnection,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";
import { addNote, addPart, openJob, setUnitPrice } from "./support/jobCard";

test("a part reaches the front desk through MQTT alone", async ({
  openDevice,
  demoShop,
}) => {
  const frontDesk = await openDevice(demoShop.frontDesk, {
    isPeriodicPullEnabled: false,
  });
  await openJob(frontDesk.page, "KTR482");
  const mechanic = await openDevice(demoShop.mechanic);
  await openJob(mechanic.page, "KTR482");

  await addPart(mechanic.page, "Caliper bolt");

  await expect(getRow(frontDesk.page, "Caliper bolt")).toBeVisible();
});

test("offline edits survive a restart and arrive after reconnecting", async ({
  openDevice,
  demoShop,
}) => {
  const frontDesk = await openDevice(demoShop.frontDesk);
  await openJob(frontDesk.page, "KTR482");
  const mechanic = await openDevice(demoShop.mechanic);
  await openJob(mechanic.page, "KTR482");
  await mechanic.goOffline();
  await addPart(mechanic.page, "Caliper bolt");
  await addNote(mechanic.page, "Left caliper slide was seized.");

  await mechanic.restartApp();
  await expectConnection(mechanic.page, "Offline · 2 waiting");
  await mechanic.goOnline();

  await expect(getRow(frontDesk.page, "Caliper bolt")).toBeVisible();
  await expect(
    getVisibleText(frontDesk.page, "Left caliper slide was seized.").first(),
  ).toBeVisible();
  await expectConnection(mechanic.page, "Live");
});

test("an offline quantity edit and a concurrent price edit both survive", async ({
  openDevice,
  demoShop,
}) => {
  const frontDesk = await openDevice(demoShop.frontDesk);
  await openJob(frontDesk.page, "KTR482");
  const mechanic = await openDevice(demoShop.mechanic);
  await openJob(mechanic.page, "KTR482");
  await mechanic.goOffline();

  await setUnitPrice(frontDesk.page, "Front brake rotor", "112");
  await getRow(mechanic.page, "Front brake rotor").click();
  await getField(mechanic.page, "Quantity").fill("3");
  await submitSheet(mechanic.page, "Save");
  await mechanic.goOnline();

  await expect(getRow(mechanic.page, "Front brake rotor")).toContainText(
    "$336.00",
  );
  await expect(getRow(frontDesk.page, "Front brake rotor")).toContainText("3×");
  await expect(
    getField(frontDesk.page, "Unit price of Front brake rotor"),
  ).toHaveValue("$112.00");
});
