import type { PartLine, Schemas } from "../types/api";
import { selectIsPending, type WithPendingState } from "./database/expressions";
import type { ShopServices } from "./shopServices";

export function listPartLines(
  { database }: ShopServices,
  jobId: string,
): Promise<WithPendingState<PartLine>[]> {
  return database
    .selectFrom("partLines")
    .selectAll()
    .select(selectIsPending("partLines.id"))
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

export function addPartLine(
  { replica, adapters }: ShopServices,
  fields: Schemas["PartLineFields"],
): Promise<void> {
  const recordId = adapters.device.generateUuid();
  return replica.enqueueMutations({
    type: "partLine.create",
    recordId,
    fields,
  });
}

export function updatePartLine(
  { replica }: ShopServices,
  recordId: string,
  fields: Schemas["PartLinePatch"],
): Promise<void> {
  return replica.enqueueMutations({
    type: "partLine.update",
    recordId,
    fields,
  });
}
