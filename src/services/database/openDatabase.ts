import type { SqliteConnection } from "../../types/adapters";
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from "./kysely";
import { MIGRATIONS } from "./migrations";
import type { Migration } from "./migrations/Migration";
import type { Database, DatabaseSchema } from "./schema";
import { SqliteDriver } from "./SqliteDriver";
import { clearSyncedRecords } from "./syncedRecords";

const CACHE_SIZE_KIB = 32_768;
const CHECKPOINT_PAGE_COUNT = 4000;

/** Wraps `connection` in Kysely and applies any outstanding migrations. */
export async function openDatabase(
  connection: SqliteConnection,
  generateUuid: () => string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = new Kysely<DatabaseSchema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new SqliteDriver(connection),
      createIntrospector: (instance) => new SqliteIntrospector(instance),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await sql`PRAGMA journal_mode = WAL`.execute(database);
  // A commit must survive power loss, because the cursor saved after it will.
  await sql`PRAGMA synchronous = FULL`.execute(database);
  // A pulled page touches more index pages than the default 2 MB holds.
  await sql`PRAGMA cache_size = ${sql.lit(-CACHE_SIZE_KIB)}`.execute(database);
  // The default of 1,000 would checkpoint after every page of a first sync.
  await sql`PRAGMA wal_autocheckpoint = ${sql.lit(CHECKPOINT_PAGE_COUNT)}`.execute(
    database,
  );
  await database
    .transaction()
    .execute((transaction) =>
      applyMigrations(transaction, generateUuid, migrations),
    );
  return database;
}

async function applyMigrations(
  transaction: Database,
  generateUuid: () => string,
  migrations: readonly Migration[],
): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(transaction);
  const pendingMigrations = migrations.slice(rows[0]?.user_version);
  if (pendingMigrations.length === 0) return;
  for (const statement of pendingMigrations.flatMap(
    (migration) => migration.statements,
  )) {
    await sql.raw(statement).execute(transaction);
  }
  if (pendingMigrations.some((migration) => migration.requiresFullSync)) {
    await clearSyncedRecords(transaction, generateUuid());
  }
  await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(
    transaction,
  );
}
