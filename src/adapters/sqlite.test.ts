import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { MAX_PREPARED_STATEMENT_COUNT, sqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const FAILING_SQL = "SELECT fail()";

async function openConnection() {
  const preparedSql: string[] = [];
  const finalisedSql: string[] = [];
  async function prepareAsync(sql: string) {
    preparedSql.push(sql);
    return {
      async executeAsync(parameters: unknown[]) {
        if (sql === FAILING_SQL) throw new Error("disk I/O error");
        return { getAllAsync: async () => [{ value: parameters[0] }] };
      },
      async finalizeAsync() {
        finalisedSql.push(sql);
        if (sql === FAILING_SQL) throw new Error("Error finalizing statement");
      },
    };
  }
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    prepareAsync,
    closeAsync: jest.fn(),
  } as unknown as SQLiteDatabase);
  const connection = await sqlite.openDatabase("test.db");
  return { connection, preparedSql, finalisedSql };
}

test("prepares a repeated query once", async () => {
  const { connection, preparedSql } = await openConnection();

  await connection.executeQuery("SELECT ?", [1]);
  await connection.executeQuery("SELECT ?", [2]);

  expect(preparedSql).toEqual(["SELECT ?"]);
});

test("binds new parameters to a reused statement", async () => {
  const { connection } = await openConnection();
  await connection.executeQuery("SELECT ?", [1]);

  const rows = await connection.executeQuery("SELECT ?", [2]);

  expect(rows).toEqual([{ value: 2 }]);
});

test("finalises the least recently used statement past the limit", async () => {
  const { connection, finalisedSql } = await openConnection();
  for (let index = 0; index < MAX_PREPARED_STATEMENT_COUNT; index++) {
    await connection.executeQuery(`SELECT ${index}`, []);
  }
  await connection.executeQuery("SELECT 0", []);

  await connection.executeQuery("SELECT -1", []);

  expect(finalisedSql).toEqual(["SELECT 1"]);
});

test("finalises a statement that fails", async () => {
  const { connection, finalisedSql } = await openConnection();

  await expect(connection.executeQuery(FAILING_SQL, [])).rejects.toThrow();

  expect(finalisedSql).toEqual([FAILING_SQL]);
});

test("rejects with the query's error although finalising also fails", async () => {
  const { connection } = await openConnection();

  await expect(connection.executeQuery(FAILING_SQL, [])).rejects.toThrow(
    "disk I/O error",
  );
});

test("finalises its statements on closing", async () => {
  const { connection, finalisedSql } = await openConnection();
  await connection.executeQuery("SELECT 1", []);

  await connection.close();

  expect(finalisedSql).toEqual(["SELECT 1"]);
});
