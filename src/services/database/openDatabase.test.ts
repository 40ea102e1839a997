import { randomUUID } from "node:crypto";

import { buildCustomer } from "../../../test/builders/customers";
import { FakeSqlite } from "../../../test/fakes/FakeSqlite";
import { MIGRATIONS } from "./migrations";
import type { Migration } from "./migrations/Migration";
import { openDatabase } from "./openDatabase";
import type { Database } from "./schema";
import { saveRecords } from "./syncedRecords";

const ADD_COLUMN = "ALTER TABLE customers ADD COLUMN nickname TEXT";

let sqlite: FakeSqlite;
let database: Database;

async function openWithMigrations(
  ...newMigrations: Migration[]
): Promise<void> {
  const connection = await sqlite.openDatabase("shop.db");
  database = await openDatabase(connection, randomUUID, [
    ...MIGRATIONS,
    ...newMigrations,
  ]);
}

function listRows(tableName: "customers" | "syncState") {
  return database.selectFrom(tableName).selectAll().execute();
}

beforeEach(async () => {
  sqlite = await FakeSqlite.create();
  await openWithMigrations();
  await saveRecords(database, "customers", [buildCustomer()]);
});

test("reopening an up-to-date database keeps its records", async () => {
  await openWithMigrations();

  expect(await listRows("customers")).toHaveLength(1);
});

test("a new migration is applied to existing records", async () => {
  await openWithMigrations({
    statements: [ADD_COLUMN],
    requiresFullSync: false,
  });

  expect(await listRows("customers")).toMatchObject([{ nickname: null }]);
});

test("requiresFullSync clears the records and regenerates databaseId", async () => {
  const previousState = await listRows("syncState");

  await openWithMigrations({
    statements: [ADD_COLUMN],
    requiresFullSync: true,
  });

  expect(await listRows("customers")).toEqual([]);
  expect(await listRows("syncState")).not.toEqual(previousState);
});

test("a failed migration is rolled back", async () => {
  const migration = {
    statements: [ADD_COLUMN, "NOT SQL"],
    requiresFullSync: false,
  };

  await expect(openWithMigrations(migration)).rejects.toThrow("syntax error");

  const [customer] = await listRows("customers");
  expect(customer).not.toHaveProperty("nickname");
});
