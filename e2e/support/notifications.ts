import type { Page } from "@playwright/test";

import { getButton } from "./controls";

/** Accepts the prompt on the Jobs tab, and returns the token that the server stored. */
export async function enableNotifications(page: Page): Promise<string> {
  await getButton(page, "Turn on notifications").click();
  const [response] = await Promise.all([
    page.waitForResponse("**/push-token"),
    getButton(page, "Allow").click(),
  ]);
  return response.request().postDataJSON().token;
}
