import { randomUUID } from "node:crypto";

import type { MemberApiClient } from "../../dev/backend/MemberApiClient";

/** Adds an unpriced part line as the member of `api`. */
export function pushPartLine(
  api: MemberApiClient,
  jobId: string,
  description: string,
): Promise<void> {
  const fields = {
    jobId,
    description,
    partNo: null,
    qty: "1",
    unitPrice: null,
  };
  return api.pushMutations([
    { type: "partLine.create", recordId: randomUUID(), fields },
  ]);
}
