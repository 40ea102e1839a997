import { Mutex } from "async-mutex";
import type {
  CompiledQuery,
  DatabaseConnection,
  Driver,
  QueryResult,
} from "kysely";

import type { SqliteConnection, SqlValue } from "../../types/adapters";
import { BOOLEAN_COLUMN_NAMES, JSON_COLUMN_NAMES } from "./schema";

function encodeParameter(value: unknown): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number")
    return value;
  return typeof value === "boolean" ? Number(value) : JSON.stringify(value);
}

function decodeRow(row: Record<string, unknown>): unknown {
  for (const name of JSON_COLUMN_NAMES) {
    if (typeof row[name] === "string") row[name] = JSON.parse(row[name]);
  }
  for (const name of BOOLEAN_COLUMN_NAMES) {
    if (typeof row[name] === "number") row[name] = row[name] !== 0;
  }
  return row;
}

/** A Kysely driver for one connection, which a query or transaction holds exclusively. */
export class SqliteDriver implements Driver, DatabaseConnection {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqliteConnection) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    await this.mutex.acquire();
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.mutex.release();
  }

  async beginTransaction(): Promise<void> {
    await this.connection.executeQuery("BEGIN", []);
  }

  async commitTransaction(): Promise<void> {
    await this.connection.executeQuery("COMMIT", []);
  }

  async rollbackTransaction(): Promise<void> {
    await this.connection.executeQuery("ROLLBACK", []);
  }

  async executeQuery<Row>({
    sql,
    parameters,
  }: CompiledQuery): Promise<QueryResult<Row>> {
    const rows = await this.connection.executeQuery(
      sql,
      parameters.map(encodeParameter),
    );
    return { rows: rows.map(decodeRow) as Row[] };
  }

  streamQuery(): never {
    throw new Error("SqliteDriver does not support streaming");
  }

  destroy(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
