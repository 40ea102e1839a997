import { addMinutes } from "../domain/labour";
import type { LabourEntry, Schemas } from "../types/api";
import { selectIsPending, type WithPendingState } from "./database/expressions";
import type { ShopServices } from "./shopServices";

export function listLabourEntries(
  { database }: ShopServices,
  jobId: string,
): Promise<WithPendingState<LabourEntry>[]> {
  return database
    .selectFrom("labourEntries")
    .selectAll()
    .select(selectIsPending("labourEntries.id"))
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** Records manually entered work as having just ended. */
export function addManualLabour(
  { replica, adapters, clock }: ShopServices,
  fields: Omit<Schemas["LabourEntryFields"], "startedAt">,
): Promise<void> {
  return replica.enqueueMutations({
    type: "labourEntry.create",
    recordId: adapters.device.generateUuid(),
    fields: {
      ...fields,
      startedAt: addMinutes(clock.getTimestamp(), -fields.minutes),
    },
  });
}

export function updateLabourEntry(
  { replica }: ShopServices,
  recordId: string,
  fields: Schemas["LabourEntryPatch"],
): Promise<void> {
  return replica.enqueueMutations({
    type: "labourEntry.update",
    recordId,
    fields,
  });
}
