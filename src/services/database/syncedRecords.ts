/** Reads and writes records of any synced table, for the sync engine. */
import type { RawBuilder } from "kysely";

import { normaliseSearchText } from "../../domain/searchText";
import type { Customer, SyncedRecord, SyncedTableName } from "../../types/api";
import { selectJsonValues } from "./expressions";
import { sql } from "./kysely";
import {
  type Database,
  type DatabaseSchema,
  SYNCED_TABLE_NAMES,
} from "./schema";

// Every database has the same columns once it is migrated.
const columnValuesByTableName = new Map<string, RawBuilder<unknown>>();

/** Lists, in column order, the expressions that read a row from the JSON `value`. */
async function loadColumnValues(
  database: Database,
  tableName: keyof DatabaseSchema,
): Promise<RawBuilder<unknown>> {
  const cachedValues = columnValuesByTableName.get(tableName);
  if (cachedValues) return cachedValues;
  const { rows: columns } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_info(${tableName})`.execute(database);
  const values = sql.raw(
    columns.map(({ name }) => `value ->> '$.${name}'`).join(),
  );
  columnValuesByTableName.set(tableName, values);
  return values;
}

/**
 * Inserts or replaces `rows`, passed as one JSON parameter so that a page costs
 * one native call. Fields without a column, sent by a newer server, are ignored.
 */
export async function replaceRows(
  database: Database,
  tableName: keyof DatabaseSchema,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = await loadColumnValues(database, tableName);
  // Materialising as JSONB parses each row once, instead of once for each column.
  await sql`
    WITH source AS MATERIALIZED (
      SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))
    INSERT OR REPLACE INTO ${sql.table(tableName)}
    SELECT ${values} FROM source`.execute(database);
}

function addSearchText(customer: Customer): DatabaseSchema["customers"] {
  return { ...customer, searchText: normaliseSearchText(customer.name) };
}

export function saveRecords(
  database: Database,
  tableName: SyncedTableName,
  records: readonly SyncedRecord[],
): Promise<void> {
  const rows =
    tableName === "customers"
      ? (records as Customer[]).map(addSearchText)
      : records;
  return replaceRows(database, tableName, rows);
}

export function loadRecords(
  database: Database,
  tableName: SyncedTableName,
  recordIds: readonly string[],
): Promise<SyncedRecord[]> {
  return database
    .selectFrom(tableName)
    .selectAll()
    .where("id", "in", selectJsonValues(recordIds))
    .$castTo<SyncedRecord>()
    .execute();
}

export async function deleteRecords(
  database: Database,
  tableName: SyncedTableName,
  recordIds: readonly string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  await database
    .deleteFrom(tableName)
    .where("id", "in", selectJsonValues(recordIds))
    .execute();
}

/** Empties the synced tables. No cursor is stored under the new `databaseId`. */
export async function clearSyncedRecords(
  transaction: Database,
  databaseId: string,
): Promise<void> {
  for (const tableName of [
    ...SYNCED_TABLE_NAMES,
    "serverCopies",
    "syncState",
  ] as const) {
    await transaction.deleteFrom(tableName).execute();
  }
  await transaction
    .insertInto("syncState")
    .values({ databaseId, isInitialSyncComplete: false })
    .execute();
}
