import { captureScreenshot, expect, test } from "../support";
import {
  expectConnection,
  getButton,
  getField,
  getRow,
} from "../support/controls";
import { openJob } from "../support/jobCard";

for (const colorScheme of ["light", "dark"] as const) {
  test(`sign-in and shop creation, ${colorScheme}`, async ({
    openDevice,
    newUser,
  }) => {
    const { page, signIn, goOffline, goOnline } = await openDevice(null, {
      colorScheme,
    });
    await expect(getButton(page, "Sign in with Apple")).toBeVisible();
    await captureScreenshot(page, `sign-in-${colorScheme}`);

    await goOffline();
    await getButton(page, "Sign in with Apple").click();
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreenshot(page, `sign-in-error-${colorScheme}`);

    await goOnline();
    await signIn(newUser);
    await captureScreenshot(page, `create-shop-${colorScheme}`);
    await getButton(page, "Create shop").click();
    await captureScreenshot(page, `create-shop-errors-${colorScheme}`);

    await goOffline();
    await getField(page, "Shop name").fill("Kerr Street Garage");
    await getField(page, "Labour rate").fill("95");
    await getButton(page, "Create shop").click();
    await expect(page.getByText("Can’t reach Hoistbook")).toBeInViewport();
    await captureScreenshot(page, `create-shop-offline-${colorScheme}`);
    await getButton(page, "Country: Australia").click();
    await captureScreenshot(page, `create-shop-country-${colorScheme}`);
  });

  test(`expired session, ${colorScheme}`, async ({ openDevice, freeShop }) => {
    const { page, restartApp } = await openDevice(freeShop.admin, {
      colorScheme,
    });
    await expectConnection(page, "Live");
    await page.route("**/auth/account", (route) =>
      route.continue({
        headers: {
          ...route.request().headers(),
          authorization: "Bearer expired",
        },
      }),
    );
    await restartApp();
    await expect(page.getByText("Please sign in again")).toBeVisible();
    await captureScreenshot(page, `sign-in-expired-${colorScheme}`);
  });

  test(`free shop, ${colorScheme}`, async ({ openDevice, freeShop }) => {
    const { page } = await openDevice(freeShop.admin, { colorScheme });
    await expectConnection(page, "Live");
    await captureScreenshot(page, `jobs-empty-${colorScheme}`);
  });

  test(`new job, ${colorScheme}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk, {
      colorScheme,
    });
    await getButton(page, "New job").click();
    await getField(page, "Registration").fill("1");
    await captureScreenshot(page, `new-job-suggestions-${colorScheme}`);
    await getRow(page, "1QX7PL").click();
    await getButton(page, "Create job").click();
    await captureScreenshot(page, `new-job-errors-${colorScheme}`);
  });
}

for (const [name, viewport] of Object.entries({
  narrow: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
})) {
  test(`new job, ${name}`, async ({ openDevice, demoShop }) => {
    const { page } = await openDevice(demoShop.frontDesk);
    await page.setViewportSize(viewport);
    await getButton(page, "New job").click();
    await getField(page, "Registration").fill("1");
    await captureScreenshot(page, `new-job-${name}`);
  });
}

test("toast above a sheet", async ({ openDevice, demoShop }) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  await getButton(page, "Note").click();
  await page.getByRole("dialog").getByRole("textbox").fill("Wrong car");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Add note" })
    .click();
  await getRow(page, "Wrong car").click();
  await getButton(page, "Delete note").click();
  await captureScreenshot(page, "toast");
  await getButton(page, "Note").click();
  await captureScreenshot(page, "toast-above-sheet");
});

test("first sync", async ({ openDevice, demoShop }) => {
  const { page, signIn, goOffline, restartApp } = await openDevice(null);
  // Shorten the first page and leave the second unanswered.
  await page.route("**/sync/pull*", async (route) => {
    const url = route.request().url();
    if (!url.includes("since="))
      await route.continue({ url: `${url}?limit=40` });
  });
  await signIn(demoShop.mechanic);
  await expect(page.getByRole("progressbar")).not.toHaveAttribute(
    "aria-valuenow",
    "0",
  );
  await captureScreenshot(page, "first-sync");

  await page.route("**/sync/pull*", (route) => route.abort());
  await goOffline();
  await restartApp();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreenshot(page, "first-sync-offline");
});
