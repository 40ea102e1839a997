import initSqlJs, { type Database, type SqlJsStatic } from "sql.js";

import type {
  Sqlite,
  SqliteConnection,
  SqlValue,
} from "../../src/types/adapters";

function selectRows(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Record<string, unknown>[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class FakeSqlite implements Sqlite {
  /** Statements that match this pattern fail. */
  failurePattern: RegExp | null = null;
  private readonly databases = new Map<string, Database>();

  private constructor(private readonly sqlJs: SqlJsStatic) {}

  static async create(): Promise<FakeSqlite> {
    return new FakeSqlite(await initSqlJs());
  }

  listDatabaseNames(): string[] {
    return [...this.databases.keys()];
  }

  async openDatabase(name: string): Promise<SqliteConnection> {
    const database = this.databases.get(name) ?? new this.sqlJs.Database();
    this.databases.set(name, database);
    let isOpen = true;
    return {
      executeQuery: async (sql, parameters) => {
        if (!isOpen) throw new Error(`database name=${name} is closed`);
        if (this.failurePattern?.test(sql)) throw new Error("disk I/O error");
        return selectRows(database, sql, parameters);
      },
      close: async () => {
        isOpen = false;
      },
    };
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
