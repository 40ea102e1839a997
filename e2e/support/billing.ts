import type { Page } from "@playwright/test";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";
import { expectConnection, getButton, getField, getRow } from "./controls";
import { addPart } from "./jobCard";
import type { TestDevice } from "./TestDevice";

export async function createJobs(
  api: MemberApiClient,
  jobCount: number,
): Promise<void> {
  for (let index = 0; index < jobCount; index += 1) {
    await api.createJob({ registration: `KTR48${index}` });
  }
}

export async function createJobWithPart(
  page: Page,
  registration: string,
): Promise<void> {
  await getButton(page, "New job").click();
  await getField(page, "Registration").fill(registration);
  await getField(page, "Customer name").fill("Lee Carter");
  await getField(page, "What needs doing").fill("Logbook service");
  await getButton(page, "Create job").click();
  await addPart(page, "Oil filter");
}

/** Creates a job offline while `api` fills the free job limit, then opens Not saved. */
export async function openRejectedJob(
  device: TestDevice,
  api: MemberApiClient,
): Promise<void> {
  await expectConnection(device.page, "Live");
  await device.goOffline();
  await createJobs(api, 5);
  await createJobWithPart(device.page, "NEW001");
  await device.goOnline();
  await device.restartApp();
  await getRow(device.page, "not saved").click();
}

/** Starts a purchase on the open paywall, and presses `label` in the fake store. */
export async function submitPurchase(page: Page, label: string): Promise<void> {
  await getButton(page, "Go Pro · $49.00 a month").click();
  await getButton(page, label).click();
}
