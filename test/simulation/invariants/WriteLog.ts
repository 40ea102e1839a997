import type { RejectedMutation } from "../../../src/services/database/schema";
import type { LocalReplica } from "../../../src/services/sync/LocalReplica";
import type { Mutation, MutationInput } from "../../../src/types/api";
import { groupBy } from "../../../src/utils/groupBy";

/** Identifies a write by its content, which a retry keeps under a new id. */
function formatWrite(write: MutationInput): string {
  return JSON.stringify([
    write.type,
    write.recordId,
    "fields" in write ? write.fields : null,
  ]);
}

/** What one device's user wrote, and what became of it. It survives crashes. */
export class WriteLog {
  readonly acceptedMutations: Mutation[] = [];
  /** The rejected mutations that the user saw and chose to discard. */
  readonly dismissedMutationsById = new Map<string, Mutation>();
  private readonly attemptedWrites: MutationInput[] = [];
  private readonly savedWrites: MutationInput[] = [];

  observeReplica(replica: LocalReplica): void {
    const enqueueMutations = replica.enqueueMutations.bind(replica);
    replica.enqueueMutations = async (...inputs) => {
      // An input with an id is the retry of a write that is logged already.
      const writes = inputs.filter((input) => !("id" in input));
      this.attemptedWrites.push(...writes);
      await enqueueMutations(...inputs);
      this.savedWrites.push(...writes);
    };
  }

  /** A saved write has exactly one outcome. One that a crash interrupted has at most one. */
  checkOutcomes(listedRejections: readonly RejectedMutation[]): void {
    const rejectedMutationsById = new Map(this.dismissedMutationsById);
    for (const { id, mutation } of listedRejections)
      rejectedMutationsById.set(id, mutation);
    const outcomes = groupBy(
      [...this.acceptedMutations, ...rejectedMutationsById.values()],
      formatWrite,
    );
    const savedWrites = groupBy(this.savedWrites, formatWrite);

    for (const [write, attempts] of groupBy(
      this.attemptedWrites,
      formatWrite,
    )) {
      const outcomeCount = outcomes.get(write)?.length ?? 0;
      const savedCount = savedWrites.get(write)?.length ?? 0;
      if (outcomeCount < savedCount || outcomeCount > attempts.length) {
        throw new Error(
          `write=${write} has outcomeCount=${outcomeCount}; expected ${savedCount} to ${attempts.length}`,
        );
      }
    }
  }
}
