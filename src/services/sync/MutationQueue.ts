import type { Mutation } from "../../types/api";
import { EventChannel } from "../../utils/EventChannel";
import type { ScopedStore } from "../ScopedStore";

const FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 12;

interface StoredMutation {
  formatVersion: typeof FORMAT_VERSION;
  mutation: Mutation;
}

/** The durable queue of unsynced mutations: one key each, named by sequence number. */
export class MutationQueue {
  readonly changes = new EventChannel();
  private lastSequenceNumber: number;

  private constructor(
    private readonly store: ScopedStore,
    private entries: [key: string, value: StoredMutation][],
  ) {
    this.lastSequenceNumber = Number(entries.at(-1)?.[0] ?? 0);
  }

  static async load(store: ScopedStore): Promise<MutationQueue> {
    return new MutationQueue(store, await store.listEntries<StoredMutation>());
  }

  get size(): number {
    return this.entries.length;
  }

  listMutations(): Mutation[] {
    return this.entries.map(([, { mutation }]) => mutation);
  }

  async appendMutations(mutations: readonly Mutation[]): Promise<void> {
    const newEntries = mutations.map((mutation): [string, StoredMutation] => [
      String(++this.lastSequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, "0"),
      { formatVersion: FORMAT_VERSION, mutation },
    ]);
    await this.store.setEntries(newEntries);
    this.entries = [...this.entries, ...newEntries];
    this.changes.emitEvent();
  }

  async removeMutations(mutationIds: readonly string[]): Promise<void> {
    const removedIds = new Set(mutationIds);
    const removedEntries = this.entries.filter(([, { mutation }]) =>
      removedIds.has(mutation.id),
    );
    await this.store.removeKeys(removedEntries.map(([key]) => key));
    this.entries = this.entries.filter(
      ([, { mutation }]) => !removedIds.has(mutation.id),
    );
    this.changes.emitEvent();
  }
}
