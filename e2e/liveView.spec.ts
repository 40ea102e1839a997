import { expect, test } from "./support";
import {
  getButton,
  getField,
  getRow,
  getVisibleText,
} from "./support/controls";
import { openJob } from "./support/jobCard";
import { pushPartLine } from "./support/pushPartLine";

test("a tablet names a change's author in the list and on the card beside it", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.mechanic);
  const { page } = await openDevice(demoShop.frontDesk, { viewport: "tablet" });
  await openJob(page, "KTR482");

  await pushPartLine(api, demoShop.jobIds.brakes, "Caliper bolt");

  await expect(getRow(page, "Caliper bolt")).toContainText("Sam, just now");
  await expect(getRow(page, "KTR482")).toContainText("Sam, just now");
});

test("a colleague's change leaves a price's text, focus and position alone", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.mechanic);
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");
  const priceField = getField(page, "Unit price of Front brake rotor");
  await priceField.tap();
  await priceField.fill("11");
  const expectedBounds = await priceField.boundingBox();

  await pushPartLine(api, demoShop.jobIds.brakes, "Caliper bolt");
  await expect(getRow(page, "Caliper bolt")).toBeVisible();
  await page.keyboard.type("2");

  await expect(priceField).toHaveValue("112");
  expect(await priceField.boundingBox()).toEqual(expectedBounds);
});

test("a longer description and a new assignee do not move a focused price", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.admin);
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");
  const priceField = getField(page, "Unit price of Front brake pad set");
  await priceField.tap();
  const expectedBounds = await priceField.boundingBox();
  const fields = {
    description: "Check the rear brakes too. ".repeat(9),
    assignedMemberId: demoShop.frontDesk.memberId,
  };

  await api.pushMutations([
    { type: "job.update", recordId: demoShop.jobIds.brakes, fields },
  ]);
  await expect(getVisibleText(page, /, just now$/)).toBeVisible();
  await expect(getVisibleText(page, /· Just now$/)).toBeVisible();

  expect(await priceField.boundingBox()).toEqual(expectedBounds);
});

test("a colleague's change leaves a note's text and focus alone", async ({
  openDevice,
  openApi,
  demoShop,
}) => {
  const api = await openApi(demoShop.mechanic);
  const { page } = await openDevice(demoShop.frontDesk);
  await openJob(page, "KTR482");
  await getButton(page, "Note").click();
  await getField(page, "Note").fill("Customer ");

  await pushPartLine(api, demoShop.jobIds.brakes, "Caliper bolt");
  await expect(getVisibleText(page, /^Caliper bolt$/)).toBeVisible();
  await page.keyboard.type("rang");

  await expect(getField(page, "Note")).toHaveValue("Customer rang");
});

test("scrolling collapses the header to the vehicle and its timer", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");

  await page.getByText("Total so far").scrollIntoViewIfNeeded();

  const title = page.getByRole("heading", {
    name: "Toyota Hilux",
    exact: true,
  });
  await expect(title).toBeInViewport();
  await expect(title.locator("..")).toContainText(/KTR482.*\d\d:\d\d/);
});
