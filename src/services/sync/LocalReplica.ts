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
} from "../database/schema";
import {
  clearSyncedRecords,
  loadRecords,
  replaceRows,
} from "../database/syncedRecords";
import { deriveRetryId } from "./deriveRetryId";
import type { MutationQueue } from "./MutationQueue";
import type { PullCheckpoint } from "./PullCheckpoint";
import {
  getJobId,
  rebuildAllRecords,
  rebuildRecords,
  savePulledRecords,
} from "./rebuildRecords";
import { getMutationTarget } from "./replay";
import type { Author } from "./replay/recordFields";
import type { ServerClock } from "./ServerClock";
import { WriteAccessGuard } from "./WriteAccessGuard";

export type TableName = keyof DatabaseSchema;

interface ReplicaDependencies {
  database: Database;
  checkpoint: PullCheckpoint;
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
  private readonly accessGuard: WriteAccessGuard;

  constructor(private readonly dependencies: ReplicaDependencies) {
    const { database, author } = dependencies;
    this.accessGuard = new WriteAccessGuard(database, author.memberId);
    this.tableChanges.addListener(this.accessGuard.handleTableChanges);
  }

  get memberId(): string {
    return this.dependencies.author.memberId;
  }

  /** Saves a user's change. It is durable and visible once this resolves. */
  enqueueMutations(...inputs: MutationInput[]): Promise<void> {
    return this.enqueueMutex.runExclusive(async () => {
      await this.accessGuard.requireWriteAccess(inputs);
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

  getCursor(): string | null {
    return this.dependencies.checkpoint.cursor;
  }

  async applyPage({
    changes,
    cursor,
    remainingCount,
  }: PullResponse): Promise<void> {
    const { database, checkpoint, queue, author } = this.dependencies;
    const { isInitialSyncComplete } = checkpoint;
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
    }
    // Persist the cursor after the page commits; reapplying a page is idempotent.
    if (cursor !== checkpoint.cursor) await checkpoint.saveCursor(cursor);
    if (remainingCount === 0 && !isInitialSyncComplete) {
      await checkpoint.markInitialSyncComplete();
      this.tableChanges.emitEvent(["syncState"]);
    }
  }

  /** Discards the server's records and the cursor, and keeps the queue. */
  async resetRecords(): Promise<void> {
    const { database, checkpoint, queue, author, device } = this.dependencies;
    const databaseId = device.generateUuid();
    await database.transaction().execute(async (transaction) => {
      await clearSyncedRecords(transaction, databaseId);
      await rebuildAllRecords({ transaction, queue, author });
    });
    checkpoint.resetState(databaseId);
    this.tableChanges.emitEvent([
      ...SYNCED_TABLE_NAMES,
      "serverCopies",
      "syncState",
    ]);
  }

  private async createMutation(
    input: MutationInput | Mutation,
  ): Promise<Mutation> {
    const { clock, device } = this.dependencies;
    const earliestTimeMs = await this.getEarliestTimeMs(input);
    const updatedAt = new Date(
      Math.max(clock.getTimeMs(), earliestTimeMs),
    ).toISOString();
    // Only a rejected mutation that is being retried has an id already.
    const id = "id" in input ? deriveRetryId(input.id) : device.generateUuid();
    return { ...input, id, updatedAt };
  }

  /** An edit is timestamped later than the value it replaces, whatever the clock says. */
  private async getEarliestTimeMs(input: MutationInput): Promise<number> {
    if (input.type.endsWith(".create")) return 0;
    // During a reset, the record is absent but can still have queued edits.
    const previous =
      (await this.findTargetRecord(input)) ??
      this.dependencies.queue
        .listMutations()
        .findLast(({ recordId }) => recordId === input.recordId);
    return previous ? Date.parse(previous.updatedAt) + 1 : 0;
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
