import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";

import type { Sqlite, SqliteConnection, SqlValue } from "../types/adapters";

export const MAX_PREPARED_STATEMENT_COUNT = 100;

/**
 * Keeps recently used statements prepared, which saves two native calls for each query.
 * Reuse is safe because `SqliteDriver` runs one query at a time, and SQLite replans a
 * statement after a schema change.
 */
class CachingConnection implements SqliteConnection {
  /** Ordered from the least to the most recently used. */
  private readonly statementsBySql = new Map<string, SQLiteStatement>();

  constructor(private readonly database: SQLiteDatabase) {}

  readonly executeQuery = async (
    sql: string,
    parameters: SqlValue[],
  ): Promise<Record<string, unknown>[]> => {
    const statement = await this.prepareStatement(sql);
    try {
      const result =
        await statement.executeAsync<Record<string, unknown>>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // Finalising a failed statement rejects, so it cannot wait for an eviction.
      await this.discardStatement(sql).catch(() => {});
      throw error;
    }
  };

  readonly close = async (): Promise<void> => {
    // closeAsync finalises nothing while another handle shares the native connection.
    for (const sql of [...this.statementsBySql.keys()]) {
      await this.discardStatement(sql);
    }
    await this.database.closeAsync();
  };

  private async prepareStatement(sql: string): Promise<SQLiteStatement> {
    const statement =
      this.statementsBySql.get(sql) ?? (await this.database.prepareAsync(sql));
    this.statementsBySql.delete(sql);
    this.statementsBySql.set(sql, statement);
    const [oldestSql] = this.statementsBySql.keys();
    if (oldestSql && this.statementsBySql.size > MAX_PREPARED_STATEMENT_COUNT) {
      await this.discardStatement(oldestSql);
    }
    return statement;
  }

  private async discardStatement(sql: string): Promise<void> {
    const statement = this.statementsBySql.get(sql);
    this.statementsBySql.delete(sql);
    await statement?.finalizeAsync();
  }
}

export const sqlite: Sqlite = {
  async openDatabase(name) {
    return new CachingConnection(await openDatabaseAsync(name));
  },

  async deleteDatabase(name) {
    // deleteDatabaseAsync rejects if the file is absent, so create it first.
    const database = await openDatabaseAsync(name);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
