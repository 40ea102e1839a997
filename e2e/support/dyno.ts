import type { Page } from "@playwright/test";

import { getButton, getField, submitSheet } from "./controls";

export async function addDynoRun(
  page: Page,
  powerKw: string,
  torqueNm: string,
): Promise<void> {
  await getButton(page, "Add dyno run").click();
  await getField(page, "Peak power (kW)").fill(powerKw);
  await getField(page, "Peak torque (Nm)").fill(torqueNm);
  await submitSheet(page, "Add run");
}
