import type { Page } from "@playwright/test";

import { captureScreenshot } from "./captureScreenshot";
import { getButton } from "./controls";
import { assignTestOverrides } from "./TestDevice";

interface FailedQueryOptions {
  /** The screenshots are `<name>-loading` and `<name>-error`. */
  name: string;
  failingSqlText: string;
  openScreen(): Promise<void>;
}

/** Captures a screen's loading and error states, then retries its query. */
export async function captureFailedQuery(
  page: Page,
  { name, failingSqlText, openScreen }: FailedQueryOptions,
): Promise<void> {
  await page.evaluate(assignTestOverrides, { failingSqlText });
  await openScreen();
  await captureScreenshot(page, `${name}-loading`);
  await getButton(page, "Try again").waitFor();
  await captureScreenshot(page, `${name}-error`);
  await page.evaluate(assignTestOverrides, { failingSqlText: undefined });
  await getButton(page, "Try again").click();
}
