import { Mutex } from "async-mutex";

import type { Device } from "../../types/adapters";
import type {
  ChangedRecords,
  Mutation,
  MutationInput,
  MutationResult,
  PullResponse,
  SyncedRecord,
} from "../../types/api";
import { EventChannel } from "../../utils/EventChannel";
import { selectJsonValues } from "../database/expressions";
import {
  type Database,
  type DatabaseSchema,
  type RejectedMutation,
  SYNCED_TABLE_NAMES,
  type SyncState,
} from "../database/schema";
import {
  clearSyncedRecords,
  loadRecords,
  replaceRows,
} from "../database/syncedRecords";
import type { ScopedStore } from "../ScopedStore";
import { deriveRetryId } from "./deriveRetryId";
import type { MutationQueue } from "./MutationQueue";
import {
  getJobId,
  rebuildAllRecords,
  rebuildRecords,
  savePulledRecords,
} from "./rebuildRecords";
import { getMutationTarget } from "./replay";
import type { Author } from "./replay/recordFields";
import { requireWriteAccess } from "./requireWriteAccess";
import type { ServerClock } from "./ServerClock";

export type TableName = keyof DatabaseSchema;

interface ReplicaDependencies {
  database: Database;
  store: ScopedStore;
  queue: MutationQueue;
  clock: ServerClock;
  device: Device;
  author: Author;
}

/**
 * The device's copy of the shop. The queue and cursor cannot share a transaction
 * with SQLite, so each method orders its writes to be safe against a crash between them.
 */
export class LocalReplica {
  readonly tableChanges = new EventChannel<readonly TableName[]>();
  /** Emits each page that is pulled after the initial sync. */
  readonly pulledRecords = new EventChannel<ChangedRecords>();
  private readonly enqueueMutex = new Mutex();

  constructor(private readonly dependencies: ReplicaDependencies) {}

  /** Saves a user's change. It is durable and visible once this resolves. */
  enqueueMutations(...inputs: MutationInput[]): Promise<void> {
    return this.enqueueMutex.runExclusive(async () => {
      const { database, author } = this.dependencies;
      await requireWriteAccess(database, author.memberId, inputs);
      const mutations = await Promise.all(
        inputs.map((input) => this.createMutation(input)),
      );
      await this.dependencies.queue.appendMutations(mutations);
      await this.rebuildTargets(mutations);
    });
  }

  async dequeueMutations(mutationIds: readonly string[]): Promise<void> {
    if (mutationIds.length === 0) return;
    const { queue } = this.dependencies;
    const dequeuedIds = new Set(mutationIds);
    const mutations = queue
      .listMutations()
      .filter(({ id }) => dequeuedIds.has(id));
    await queue.removeMutations(mutationIds);
    await this.rebuildTargets(mutations);
  }

  /** Moves each mutation whose result has an error from the queue to "Not saved". */
  async rejectMutations(results: readonly MutationResult[]): Promise<void> {
    const { database, queue } = this.dependencies;
    const errorsById = new Map(
      results.map(({ mutationId, error }) => [mutationId, error]),
    );
    const rejections: RejectedMutation[] = [];
    for (const mutation of queue.listMutations()) {
      const error = errorsById.get(mutation.id);
      if (!error) continue;
      const record = await this.findTargetRecord(mutation);
      const jobId = getJobId(getMutationTarget(mutation), record);
      rejections.push({
        id: mutation.id,
        errorCode: error.code,
        jobId,
        mutation,
        record,
      });
    }
    if (rejections.length === 0) return;
    await replaceRows(database, "rejectedMutations", rejections);
    await this.dequeueMutations(rejections.map(({ id }) => id));
    this.tableChanges.emitEvent(["rejectedMutations"]);
  }

  /** Completes whatever a crash interrupted. Call it once, at start-up. */
  async recoverQueue(): Promise<void> {
    const { database, queue, author } = this.dependencies;
    const rejections = await database
      .selectFrom("rejectedMutations")
      .select("id")
      .execute();
    const rejectedIds = rejections.map(({ id }) => id);
    await queue.removeMutations(rejectedIds);
    const queuedIds = new Set(queue.listMutations().map(({ id }) => id));
    const retriedIds = rejectedIds.filter((id) =>
      queuedIds.has(deriveRetryId(id)),
    );
    await database
      .deleteFrom("rejectedMutations")
      .where("id", "in", selectJsonValues(retriedIds))
      .execute();
    await database
      .transaction()
      .execute((transaction) =>
        rebuildAllRecords({ transaction, queue, author }),
      );
  }

  async loadCursor(): Promise<string | null> {
    const { databaseId } = await this.loadSyncState();
    return this.dependencies.store.getValue<string>(`cursor/${databaseId}`);
  }

  async applyPage({
    changes,
    cursor,
    remainingCount,
  }: PullResponse): Promise<void> {
    const { database, store, queue, author } = this.dependencies;
    const { databaseId, isInitialSyncComplete } = await this.loadSyncState();
    const tableNames = SYNCED_TABLE_NAMES.filter(
      (name) => changes[name].length > 0,
    );
    if (tableNames.length > 0) {
      await database
        .transaction()
        .execute((transaction) =>
          savePulledRecords({ transaction, queue, author }, changes),
        );
      if (isInitialSyncComplete) this.pulledRecords.emitEvent(changes);
      this.tableChanges.emitEvent(tableNames);
      // Persist the cursor after the page commits; reapplying a page is idempotent.
      await store.setValue(`cursor/${databaseId}`, cursor);
    }
    if (remainingCount === 0 && !isInitialSyncComplete) {
      await database
        .updateTable("syncState")
        .set({ isInitialSyncComplete: true })
        .execute();
      this.tableChanges.emitEvent(["syncState"]);
    }
  }

  /** Discards the server's records and the cursor, and keeps the queue. */
  async resetRecords(): Promise<void> {
    const { database, queue, author, device } = this.dependencies;
    await database.transaction().execute(async (transaction) => {
      await clearSyncedRecords(transaction, device.generateUuid());
      await rebuildAllRecords({ transaction, queue, author });
    });
    this.tableChanges.emitEvent([
      ...SYNCED_TABLE_NAMES,
      "serverCopies",
      "syncState",
    ]);
  }

  private loadSyncState(): Promise<SyncState> {
    return this.dependencies.database
      .selectFrom("syncState")
      .selectAll()
      .executeTakeFirstOrThrow();
  }

  /** An edit is timestamped later than the value it replaces, whatever the clock says. */
  private async createMutation(
    input: MutationInput | Mutation,
  ): Promise<Mutation> {
    const { clock, device, queue } = this.dependencies;
    // During a reset, the record is absent but can still have queued edits.
    const previous =
      (await this.findTargetRecord(input)) ??
      queue
        .listMutations()
        .findLast(({ recordId }) => recordId === input.recordId);
    const earliestTimeMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const updatedAt = new Date(
      Math.max(clock.getTimeMs(), earliestTimeMs),
    ).toISOString();
    // Only a rejected mutation that is being retried has an id already.
    const id = "id" in input ? deriveRetryId(input.id) : device.generateUuid();
    return { ...input, id, updatedAt };
  }

  private async findTargetRecord(
    mutation: MutationInput,
  ): Promise<SyncedRecord | null> {
    const { tableName, recordId } = getMutationTarget(mutation);
    const [record = null] = await loadRecords(
      this.dependencies.database,
      tableName,
      [recordId],
    );
    return record;
  }

  private async rebuildTargets(mutations: readonly Mutation[]): Promise<void> {
    const { database, queue, author } = this.dependencies;
    const targets = mutations.map(getMutationTarget);
    await database
      .transaction()
      .execute((transaction) =>
        rebuildRecords({ transaction, queue, author }, targets),
      );
    const tableNames = new Set(targets.map(({ tableName }) => tableName));
    this.tableChanges.emitEvent([...tableNames, "serverCopies"]);
  }
}
