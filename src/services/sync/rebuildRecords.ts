/**
 * A visible row is the server's last copy with the queued mutations replayed over it.
 * `serverCopies` holds that copy while the row has queued mutations; otherwise the
 * visible row is the copy. Every function here is idempotent.
 */
import type {
  ChangedRecords,
  SyncedRecord,
  SyncedTableName,
} from "../../types/api";
import { groupBy } from "../../utils/groupBy";
import { selectJsonValues } from "../database/expressions";
import {
  type Database,
  type ServerCopy,
  SYNCED_TABLE_NAMES,
} from "../database/schema";
import {
  deleteRecords,
  loadRecords,
  replaceRows,
  saveRecords,
} from "../database/syncedRecords";
import type { MutationQueue } from "./MutationQueue";
import {
  getMutationTarget,
  type RecordReference,
  replayMutation,
} from "./replay";
import type { Author } from "./replay/recordFields";

export interface RebuildContext {
  transaction: Database;
  queue: MutationQueue;
  author: Author;
}

/** The job that a record is, or is a line of. */
export function getJobId(
  { tableName, recordId }: RecordReference,
  record: SyncedRecord | null,
): string | null {
  if (tableName === "jobs") return recordId;
  return record && "jobId" in record ? record.jobId : null;
}

export async function rebuildRecords(
  context: RebuildContext,
  references: readonly RecordReference[],
): Promise<void> {
  for (const [tableName, group] of groupBy(
    references,
    (reference) => reference.tableName,
  )) {
    const recordIds = new Set(group.map(({ recordId }) => recordId));
    await rebuildTableRecords(context, tableName, [...recordIds]);
  }
}

export async function rebuildAllRecords(
  context: RebuildContext,
): Promise<void> {
  const copies = await context.transaction
    .selectFrom("serverCopies")
    .select(["tableName", "recordId"])
    .execute();
  await rebuildRecords(context, [
    ...copies,
    ...context.queue.listMutations().map(getMutationTarget),
  ]);
}

/** Saves pulled records as the new server copies, and replays the queue over them. */
export async function savePulledRecords(
  context: RebuildContext,
  changes: ChangedRecords,
): Promise<void> {
  const { transaction } = context;
  for (const tableName of SYNCED_TABLE_NAMES) {
    await saveRecords(transaction, tableName, changes[tableName]);
  }
  const recordIds = SYNCED_TABLE_NAMES.flatMap((tableName) =>
    changes[tableName].map(({ id }) => id),
  );
  const outdatedCopies = await deleteServerCopies(transaction, recordIds);
  await rebuildRecords(context, outdatedCopies);
}

async function rebuildTableRecords(
  { transaction, queue, author }: RebuildContext,
  tableName: SyncedTableName,
  recordIds: readonly string[],
): Promise<void> {
  const serverRecords = new Map<string, SyncedRecord | null>();
  for (const record of await loadRecords(transaction, tableName, recordIds)) {
    serverRecords.set(record.id, record);
  }
  for (const copy of await deleteServerCopies(transaction, recordIds)) {
    serverRecords.set(copy.recordId, copy.record);
  }

  const mutationsByRecordId = groupBy(
    queue.listMutations(),
    ({ recordId }) => recordId,
  );
  const copies: ServerCopy[] = [];
  const visibleRecords: SyncedRecord[] = [];
  const absentRecordIds: string[] = [];
  for (const recordId of recordIds) {
    const serverRecord = serverRecords.get(recordId) ?? null;
    const mutations = mutationsByRecordId.get(recordId) ?? [];
    const visibleRecord = mutations.reduce(
      (record, mutation) => replayMutation(record, mutation, author),
      serverRecord,
    );
    if (visibleRecord) visibleRecords.push(visibleRecord);
    else absentRecordIds.push(recordId);
    if (mutations.length > 0) {
      const jobId = getJobId({ tableName, recordId }, visibleRecord);
      copies.push({ tableName, recordId, jobId, record: serverRecord });
    }
  }

  await replaceRows(transaction, "serverCopies", copies);
  await saveRecords(transaction, tableName, visibleRecords);
  await deleteRecords(transaction, tableName, absentRecordIds);
}

/** Resolves to the deleted copies. */
function deleteServerCopies(
  transaction: Database,
  recordIds: readonly string[],
): Promise<ServerCopy[]> {
  return transaction
    .deleteFrom("serverCopies")
    .where("recordId", "in", selectJsonValues(recordIds))
    .returningAll()
    .execute();
}
