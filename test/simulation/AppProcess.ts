import type {
  KeyValueStore,
  Sqlite,
  SqliteConnection,
} from "../../src/types/adapters";
import type { Random } from "./Random";

const MAX_STORAGE_LATENCY_MS = 8;

/** One launch of the app. Its storage calls take time, and any of them can be its last. */
export class AppProcess {
  isAlive = true;
  /** The number of storage calls that succeed before a crash. */
  remainingCallCount = Infinity;
  private connection: SqliteConnection | null = null;

  constructor(
    private readonly random: Random,
    private readonly onCrash: () => void,
  ) {}

  wrapKeyValueStore(store: KeyValueStore): KeyValueStore {
    return {
      getItem: (key) => this.callStorage(() => store.getItem(key)),
      setItem: (key, value) =>
        this.callStorage(() => store.setItem(key, value)),
      removeItem: (key) => this.callStorage(() => store.removeItem(key)),
      getAllKeys: () => this.callStorage(() => store.getAllKeys()),
      multiGet: (keys) => this.callStorage(() => store.multiGet(keys)),
      multiSet: (entries) => this.callStorage(() => store.multiSet(entries)),
      multiRemove: (keys) => this.callStorage(() => store.multiRemove(keys)),
    };
  }

  wrapSqlite(sqlite: Sqlite): Sqlite {
    return {
      deleteDatabase: (name) =>
        this.callStorage(() => sqlite.deleteDatabase(name)),
      openDatabase: async (name) => {
        const connection = await sqlite.openDatabase(name);
        this.connection = connection;
        return {
          executeQuery: (sql, parameters) => {
            const runQuery = () => connection.executeQuery(sql, parameters);
            // Only a run's first seed makes this cached read, so it must draw no number.
            const isCachedRead = sql.includes("pragma_table_info");
            return isCachedRead ? runQuery() : this.callStorage(runQuery);
          },
          close: () => connection.close(),
        };
      },
    };
  }

  /** Never resolves after a crash, so that no `catch` or `finally` block runs. */
  haltIfCrashed(): Promise<void> {
    return this.isAlive ? Promise.resolve() : new Promise(() => {});
  }

  private async callStorage<Result>(
    call: () => Promise<Result>,
  ): Promise<Result> {
    await this.random.waitUpTo(MAX_STORAGE_LATENCY_MS);
    if (this.isAlive && this.remainingCallCount === 0) await this.crash();
    this.remainingCallCount -= 1;
    // An unconditional await would let a concurrent call crash between this check and `call`.
    if (!this.isAlive) await this.haltIfCrashed();
    return call();
  }

  private async crash(): Promise<void> {
    this.isAlive = false;
    // SAVEPOINT opens a transaction if none is open, which makes ROLLBACK valid.
    await this.connection?.executeQuery("SAVEPOINT crash", []);
    await this.connection?.executeQuery("ROLLBACK", []);
    this.onCrash();
  }
}
