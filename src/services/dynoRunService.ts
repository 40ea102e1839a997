import { UNASSIGNED_RUN_NO } from "../domain/dyno";
import type { DynoRun, Schemas } from "../types/api";
import { selectIsPending, type WithPendingState } from "./database/expressions";
import type { ShopServices } from "./shopServices";

/** Lists a job's runs by `runNo`, followed by those that have no number yet. */
export function listDynoRuns(
  { database }: ShopServices,
  jobId: string,
): Promise<WithPendingState<DynoRun>[]> {
  return database
    .selectFrom("dynoRuns")
    .selectAll()
    .select(selectIsPending("dynoRuns.id"))
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .orderBy(({ eb }) => eb("runNo", "=", UNASSIGNED_RUN_NO))
    .orderBy("runNo")
    .orderBy("createdAt")
    .execute();
}

export function addDynoRun(
  { replica, adapters }: ShopServices,
  fields: Schemas["DynoRunFields"],
): Promise<void> {
  const recordId = adapters.device.generateUuid();
  return replica.enqueueMutations({ type: "dynoRun.create", recordId, fields });
}

export function updateDynoRun(
  { replica }: ShopServices,
  recordId: string,
  fields: Schemas["DynoRunPatch"],
): Promise<void> {
  return replica.enqueueMutations({ type: "dynoRun.update", recordId, fields });
}
