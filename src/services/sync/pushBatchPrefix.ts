import type { Mutation, MutationResult } from "../../types/api";
import { hasFailureCode } from "../../types/HttpRequestError";

/** A UTF-16 code unit encodes to at most 3 bytes, so a request body stays under 1 MiB. */
const MAX_BATCH_JSON_LENGTH = 340_000;

/**
 * Pushes a non-empty prefix of `batch` that fits in one request, and returns that prefix's results.
 * A mutation that is too large by itself is rejected, so that it cannot block the queue.
 */
export async function pushBatchPrefix(
  batch: Mutation[],
  pushMutations: (mutations: Mutation[]) => Promise<MutationResult[]>,
): Promise<MutationResult[]> {
  const isDivisible = batch.length > 1;
  const pushFirstHalf = () =>
    pushBatchPrefix(batch.slice(0, Math.ceil(batch.length / 2)), pushMutations);
  if (isDivisible && JSON.stringify(batch).length > MAX_BATCH_JSON_LENGTH) {
    return pushFirstHalf();
  }
  try {
    return await pushMutations(batch);
  } catch (error) {
    if (!hasFailureCode(error, "payload_too_large")) throw error;
    return isDivisible ? pushFirstHalf() : batch.map(buildTooLargeResult);
  }
}

function buildTooLargeResult(mutation: Mutation): MutationResult {
  return {
    mutationId: mutation.id,
    syncVersion: 0,
    error: {
      code: "payload_too_large",
      message: `mutation id=${mutation.id} exceeds the server's body limit`,
    },
  };
}
