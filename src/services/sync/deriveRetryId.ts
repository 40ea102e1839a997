import { v5 as deriveUuid } from "uuid";

/** Every retry of one rejected mutation gets the same id, so the server applies it once. */
export function deriveRetryId(rejectedMutationId: string): string {
  return deriveUuid("retry", rejectedMutationId);
}
