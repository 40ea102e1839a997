import { expect, test } from "./support";
import { addDynoRun } from "./support/dyno";
import { getRow } from "./support/controls";
import { openJob } from "./support/jobCard";

test("runs logged offline on two devices get different numbers on the free plan", async ({
  openDevice,
  openApi,
  freeShop,
}) => {
  const api = await openApi(freeShop.admin);
  await api.createJob({ registration: "AB12CD" });
  const firstDevice = await openDevice(freeShop.admin);
  const secondDevice = await openDevice(freeShop.admin);
  for (const device of [firstDevice, secondDevice]) {
    await openJob(device.page, "AB12CD");
    await device.goOffline();
  }
  await addDynoRun(firstDevice.page, "168", "342");
  await addDynoRun(secondDevice.page, "187", "378");

  await firstDevice.goOnline();
  await secondDevice.goOnline();

  for (const { page } of [firstDevice, secondDevice]) {
    await expect(getRow(page, "Run 1 ·")).toBeVisible();
    await expect(getRow(page, "Run 2 ·")).toBeVisible();
  }
});
