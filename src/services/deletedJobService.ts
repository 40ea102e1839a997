import type { ShopServices } from "./shopServices";

export interface JobDeletion {
  deletedAt: string;
  deletedBy: string | null;
}

/** Resolves to null unless this device has the job's tombstone. */
export async function findJobDeletion(
  { database }: ShopServices,
  jobId: string,
): Promise<JobDeletion | null> {
  const job = await database
    .selectFrom("jobs")
    .select(["deletedAt", "updatedBy"])
    .where("id", "=", jobId)
    .executeTakeFirst();
  if (!job?.deletedAt) return null;
  return { deletedAt: job.deletedAt, deletedBy: job.updatedBy };
}
