/** Activity is not synced. It is fetched per job, and stored so that it can be read offline. */
import type { ActivityPage } from "../types/api";
import { fetchActivityPage } from "./api/activityApi";
import type { ShopServices } from "./shopServices";

/** Resolves to all stored entries as one page, or to null if none were ever fetched. */
export async function findStoredActivity(
  { database }: ShopServices,
  jobId: string,
): Promise<ActivityPage | null> {
  const row = await database
    .selectFrom("jobActivity")
    .select("activityPage")
    .where("jobId", "=", jobId)
    .executeTakeFirst();
  return row?.activityPage ?? null;
}

/**
 * Replaces the stored entries with at least as many, and at least `minEntryCount`.
 * Every page is fetched again, because an offline change can arrive on any of them.
 */
export async function refreshActivity(
  services: ShopServices,
  jobId: string,
  minEntryCount: number,
  signal?: AbortSignal,
): Promise<ActivityPage> {
  const { database, http, replica } = services;
  const storedPage = await findStoredActivity(services, jobId);
  const targetCount = Math.max(minEntryCount, storedPage?.entries.length ?? 0);

  const activityPage = await fetchActivityPage(http, jobId, null, signal);
  while (activityPage.nextCursor && activityPage.entries.length < targetCount) {
    const nextPage = await fetchActivityPage(
      http,
      jobId,
      activityPage.nextCursor,
      signal,
    );
    activityPage.entries.push(...nextPage.entries);
    activityPage.nextCursor = nextPage.nextCursor;
  }

  await database
    .replaceInto("jobActivity")
    .values({ jobId, activityPage })
    .execute();
  replica.tableChanges.emitEvent(["jobActivity"]);
  return activityPage;
}
