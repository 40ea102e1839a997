import { expect, test } from "./support";
import { getRow } from "./support/controls";

test(
  "a registration prefix finds the vehicle and its three jobs, offline",
  { tag: "@acceptance-9" },
  async ({ openDevice, openApi, proShop }) => {
    const api = await openApi(proShop.frontDesk);
    for (const description of ["Visit 1", "Visit 2", "Visit 3"]) {
      await api.createJob({ registration: "ab-12 cd", description });
    }
    await api.createJob({ registration: "KTR482" });
    const { page, goOffline } = await openDevice(proShop.frontDesk);
    await page.getByRole("tab", { name: "Vehicles" }).click();
    await expect(getRow(page, "KTR482")).toBeVisible();
    await goOffline();

    await page.getByRole("searchbox", { name: "Search vehicles" }).fill("AB12");
    await expect(getRow(page, "KTR482")).toBeHidden();
    await getRow(page, "AB12CD").click();

    await expect(page.getByRole("button", { name: /Visit \d/ })).toHaveText([
      /Visit 3/,
      /Visit 2/,
      /Visit 1/,
    ]);
  },
);

test("a tablet shows the history beside the list", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk, { viewport: "tablet" });
  await page.getByRole("tab", { name: "Vehicles" }).click();

  await getRow(page, "AB12CD").click();

  await expect(getRow(page, "3 dyno runs")).toBeVisible();
  await expect(getRow(page, "BXN204")).toBeVisible();
});
