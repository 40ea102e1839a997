import { expect, test } from "./support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
  getVisibleText,
  submitSheet,
} from "./support/controls";

test(
  "an empty shop shows the empty message and 0 of 5",
  { tag: "@acceptance-1" },
  async ({ openDevice, freeShop }) => {
    const { page } = await openDevice(freeShop.admin);

    await expect(
      page.getByText("No jobs yet – create your first job."),
    ).toBeVisible();
    await expect(page.getByText("0 of 5 open")).toBeVisible();
  },
);

test("a new user creates a shop with their country's defaults", async ({
  openDevice,
  openApi,
  newUser,
}) => {
  const { page } = await openDevice(newUser);

  await getField(page, "Shop name").fill("Kerr Street Garage");
  await getField(page, "Labour rate").fill("$95");
  await getButton(page, "Create shop").click();

  await expect(page.getByText("0 of 5 open")).toBeVisible();
  const { changes } = await (await openApi(newUser)).pullChanges();
  expect(changes.shops).toMatchObject([
    { country: "AU", currency: "AUD", taxRate: "0.1", labourRate: "95" },
  ]);
});

test("a job created by the front desk reaches the mechanic", async ({
  openDevice,
  proShop,
}) => {
  const mechanic = await openDevice(proShop.mechanic, {
    isPeriodicPullEnabled: false,
  });
  const { page } = await openDevice(proShop.frontDesk);

  await getButton(page, "New job").click();
  await getField(page, "Registration").fill("ab-12 cd");
  await getField(page, "Customer name").fill("Omar Haddad");
  await getField(page, "What needs doing").fill("Tune and dyno");
  await page.getByRole("radio", { name: "Sam K." }).click();
  await getButton(page, "Create job").click();

  await expect(getRow(mechanic.page, "AB12CD")).toContainText("Omar Haddad");
});

test("a returning vehicle brings its customer into a new job", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.frontDesk);

  await getButton(page, "New job").click();
  await getField(page, "Registration").fill("ytb");
  await getRow(page, "YTB660").click();
  await getField(page, "What needs doing").fill("Wiper blades");
  await getButton(page, "Create job").click();

  await expect(page.getByRole("heading", { name: "Parts" })).toBeVisible();
  await expect(getVisibleText(page, "Lena Novak")).toBeVisible();
});

test("signing out lasts across a restart", async ({ openDevice, demoShop }) => {
  const { page, restartApp } = await openDevice(demoShop.mechanic);
  await expectConnection(page, "Live");

  await page.getByRole("tab", { name: "Profile" }).click();
  await getButton(page, "Sign out").click();
  await submitSheet(page, "Sign out");
  await restartApp();

  await expect(getButton(page, "Sign in with Apple")).toBeVisible();
});
