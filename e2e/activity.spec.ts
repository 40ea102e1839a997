import { expect, test } from "./support";
import { expectConnection } from "./support/controls";
import { addPart, openJob } from "./support/jobCard";

test("a colleague's change appears in the activity of an open card", async ({
  openDevice,
  demoShop,
}) => {
  const frontDesk = await openDevice(demoShop.frontDesk, {
    isPeriodicPullEnabled: false,
  });
  await openJob(frontDesk.page, "KTR482");
  const mechanic = await openDevice(demoShop.mechanic);
  await openJob(mechanic.page, "KTR482");

  await addPart(mechanic.page, "Caliper bolt", "2");

  await expect(frontDesk.page.getByText("Added 2× Caliper bolt")).toBeVisible();
});

test("loaded activity survives an offline restart", async ({
  openDevice,
  demoShop,
}) => {
  const device = await openDevice(demoShop.frontDesk);
  const entry = device.page.getByText("Logged dyno run 3");
  await openJob(device.page, "AB12CD");
  await expect(entry).toBeVisible();

  await device.goOffline();
  await device.restartApp();
  await expectConnection(device.page, "Offline");
  await openJob(device.page, "AB12CD");

  await expect(entry).toBeVisible();
});
