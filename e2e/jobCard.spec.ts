import { expect, test } from "./support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";
import { addPart, openJob, setUnitPrice } from "./support/jobCard";

const MINUTE_MS = 60_000;

test(
  "a timer survives a restart and records about ten minutes",
  { tag: "@acceptance-3" },
  async ({ openDevice, openApi, proShop }) => {
    const api = await openApi(proShop.frontDesk);
    await api.createJob({ registration: "KTR482" });
    const { page, restartApp } = await openDevice(proShop.mechanic);
    await openJob(page, "KTR482");
    await getButton(page, "Start timer").click();
    await expect(getButton(page, "Stop timer")).toBeVisible();

    await page.clock.install({ time: Date.now() + 10 * MINUTE_MS });
    await restartApp();
    await getButton(page, "Stop timer").click();

    await expect
      .poll(async () =>
        String((await api.pullChanges()).changes.labourEntries[0]?.minutes),
      )
      .toMatch(/^1[01]$/);
  },
);

test(
  "a mechanic cannot edit a part's unit price",
  { tag: "@acceptance-4" },
  async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.mechanic);
    await openJob(page, "KTR482");

    await getRow(page, "Front brake pad set").click();

    await expect(getField(page, "Unit price")).not.toBeEditable();
  },
);

test("pricing a part in place updates the total", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");

  await setUnitPrice(page, "Front brake rotor", "112,00");

  await expect(getVisibleText(page, "$399.30")).toBeVisible();
});

test("a typed decimal quantity is kept", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");

  await addPart(page, "Gear oil", "4.5");

  await expect(getRow(page, "Gear oil")).toContainText("4.5×");
});

test("Undo restores a deleted part", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await getRow(page, "Front brake rotor").click();
  await submitSheet(page, "Delete part");
  await expect(getRow(page, "Front brake rotor")).toBeHidden();

  await getButton(page, "Undo").click();

  await expect(getRow(page, "Front brake rotor")).toBeVisible();
});

test("completing a job stops a colleague's timer on their phone", async ({
  openDevice,
  demoShop,
}) => {
  const mechanic = await openDevice(demoShop.mechanic);
  await expect(getButton(mechanic.page, "Stop timer")).toBeVisible();
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");

  await getButton(page, "Complete").click();
  await submitSheet(page, "Stop and complete");

  await expect(getButton(mechanic.page, "Stop timer")).toBeHidden();
});

test("a part added offline to a deleted job is kept in Not saved", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const { page, goOffline, goOnline } = await openDevice(demoShop.mechanic);
  await openJob(page, "ZRW915");
  await goOffline();
  await addPart(page, "Release bearing");
  await getButton(page, "Back").click();
  await expectConnection(page, "Offline · 1 waiting");

  const api = await openApi(demoShop.admin);
  await api.pushMutations([
    { type: "job.delete", recordId: demoShop.jobIds.clutch },
  ]);
  await goOnline();
  await getRow(page, "1 change not saved").click();

  await expect(getVisibleText(page, "Part: 1× Release bearing")).toBeVisible();
});
