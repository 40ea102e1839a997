import { expect, test } from "./support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
  submitSheet,
} from "./support/controls";
import { openJob } from "./support/jobCard";
import {
  chooseLogo,
  connectCatalogue,
  openSettingsPage,
} from "./support/settings";

/** Runs in the page. */
async function getCornerAlpha(
  image: HTMLImageElement,
): Promise<number | undefined> {
  await image.decode();
  const context = document.createElement("canvas").getContext("2d");
  context?.drawImage(image, 0, 0);
  return context?.getImageData(0, 0, 1, 1).data[3];
}

test(
  "an admin's brand colour reaches another member's device",
  { tag: "@acceptance-11" },
  async ({ openDevice, proShop }) => {
    const admin = await openDevice(proShop.admin);
    const mechanic = await openDevice(proShop.mechanic, {
      isPeriodicPullEnabled: false,
    });
    await expectConnection(mechanic.page, "Live");

    await openSettingsPage(admin.page, "Branding");
    await admin.page.getByRole("radio", { name: "Yellow" }).click();
    await getButton(admin.page, "Save").click();

    const selectedPill = mechanic.page
      .getByRole("tab", { name: "Open" })
      .locator("> div");
    await expect(selectedPill).toHaveCSS(
      "background-color",
      "rgb(250, 204, 21)",
    );
  },
);

test("a transparent logo reaches another member's Jobs header", async ({
  openDevice,
  proShop,
}) => {
  const admin = await openDevice(proShop.admin);
  const mechanic = await openDevice(proShop.mechanic);

  await openSettingsPage(admin.page, "Branding");
  await chooseLogo(admin.page);
  await getButton(admin.page, "Save").click();

  const logo = mechanic.page.getByAltText("Shop logo");
  await expect(logo).toBeVisible();
  expect(await logo.evaluate(getCornerAlpha)).toBe(0);
});

test("a tablet saves a page repeatedly beside the list", async ({
  openDevice,
  proShop,
}) => {
  const { page } = await openDevice(proShop.admin, { viewport: "tablet" });
  await openSettingsPage(page, "Rates and tax");

  for (const labourRate of ["135", "120"]) {
    await getField(page, "Labour rate").fill(labourRate);
    await getButton(page, "Save").click();

    await expect(getRow(page, "Rates and tax")).toContainText(
      `$${labourRate}.00`,
    );
  }
});

test("a mechanic adds a part from the catalogue that an admin connected", async ({
  openDevice,
  demoShop,
}) => {
  const admin = await openDevice(demoShop.admin);
  const { page } = await openDevice(demoShop.mechanic);
  await openSettingsPage(admin.page, "Parts catalogue");
  await connectCatalogue(admin.page, "inv-key");

  await openJob(page, "KTR482");
  await getButton(page, "Add part").click();
  await getField(page, "Description").fill("timing");
  await getRow(page, "1 in stock").click();
  await submitSheet(page, "Add part");

  await expect(getRow(page, "Timing belt kit")).toContainText("TB-9034");
});
