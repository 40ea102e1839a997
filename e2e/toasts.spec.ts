import type { Locator } from "@playwright/test";

import { expect, test } from "./support";
import { getButton, getRow } from "./support/controls";
import { deleteJob, openJob } from "./support/jobCard";

/** Returns the distance from the bottom of `upper` to the top of `lower`. */
async function measureGap(upper: Locator, lower: Locator): Promise<number> {
  const bottom = await upper.evaluate(
    (element) => element.getBoundingClientRect().bottom,
  );
  const top = await lower.evaluate(
    (element) => element.getBoundingClientRect().top,
  );
  return top - bottom;
}

for (const viewport of ["phone", "tablet"] as const) {
  test(`a toast is above the floating button on a ${viewport}`, async ({
    openDevice,
    demoShop,
  }) => {
    const { page } = await openDevice(demoShop.admin, { viewport });
    await openJob(page, "KTR482");

    await deleteJob(page);

    const toast = page.getByText("Job deleted");
    await expect
      .poll(() => measureGap(toast, getButton(page, "New job")))
      .toBeGreaterThan(0);
  });
}

test("a toast is above a footer that the timer bar has raised", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic, { viewport: "tablet" });
  await openJob(page, "KTR482");
  await getRow(page, "Front brake rotor").click();

  await getButton(page, "Delete part").click();

  await expect
    .poll(() => measureGap(getButton(page, "Undo"), getButton(page, "Part")))
    .toBeGreaterThan(0);
});

test("a toast is above a footer that has grown taller", async ({
  openDevice,
  demoShop,
}) => {
  const { page } = await openDevice(demoShop.mechanic);
  await openJob(page, "KTR482");
  // A browser has no system text size, so this sets the height that wrapping would cause.
  await getButton(page, "Part").evaluate((button) => {
    button.style.minHeight = "180px";
  });
  await getRow(page, "Front brake rotor").click();

  await getButton(page, "Delete part").click();

  await expect
    .poll(() => measureGap(getButton(page, "Undo"), getButton(page, "Part")))
    .toBeGreaterThan(0);
});
