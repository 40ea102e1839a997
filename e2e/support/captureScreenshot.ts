import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/backend/paths";
import { findAccessibilityViolations } from "./findAccessibilityViolations";

// Animations driven by JavaScript have no end event that Playwright can wait for.
const ANIMATION_DURATION_MS = 500;

/**
 * Writes `screenshots/<name>.png` once fonts have loaded and animations have
 * ended. An accessibility violation fails the test without stopping it.
 */
export async function captureScreenshot(
  page: Page,
  name: string,
): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, "screenshots", `${name}.png`),
    animations: "disabled",
  });
  expect
    .soft(
      await findAccessibilityViolations(page),
      `accessibility violations in ${name}`,
    )
    .toEqual([]);
}
