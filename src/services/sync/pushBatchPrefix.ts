import type { Mutation, MutationResult } from "../../types/api";
import { hasFailureCode } from "../../types/HttpRequestError";
import type { HttpClient } from "../api/httpClient";
import { pushMutations } from "../api/syncApi";

/** A UTF-16 code unit encodes to at most 3 bytes, so a request body stays under 1 MiB. */
const MAX_BATCH_JSON_LENGTH = 340_000;

/**
 * Pushes a non-empty prefix of `batch` that fits in one request, and returns that prefix's results.
 * A mutation that is too large by itself is rejected, so that it cannot block the queue.
 */
export async function pushBatchPrefix(
  http: HttpClient,
  batch: Mutation[],
): Promise<MutationResult[]> {
  const isDivisible = batch.length > 1;
  const firstHalf = batch.slice(0, Math.ceil(batch.length / 2));
  if (isDivisible && JSON.stringify(batch).length > MAX_BATCH_JSON_LENGTH) {
    return pushBatchPrefix(http, firstHalf);
  }
  try {
    return await pushMutations(http, batch);
  } catch (error) {
    if (!hasFailureCode(error, "payload_too_large")) throw error;
    return isDivisible
      ? pushBatchPrefix(http, firstHalf)
      : batch.map(buildTooLargeResult);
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
