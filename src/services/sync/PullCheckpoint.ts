import type { Database, SyncState } from "../database/schema";
import type { ScopedStore } from "../ScopedStore";

/** The key names the database, so that a cursor never outlives the rows it describes. */
function getCursorKey({ databaseId }: SyncState): string {
  return `cursor/${databaseId}`;
}

/** How far the device has pulled. It is read once, so that no pull waits for storage. */
export class PullCheckpoint {
  private constructor(
    private readonly database: Database,
    private readonly store: ScopedStore,
    private state: SyncState & { cursor: string | null },
  ) {}

  static async load(
    database: Database,
    store: ScopedStore,
  ): Promise<PullCheckpoint> {
    const syncState = await database
      .selectFrom("syncState")
      .selectAll()
      .executeTakeFirstOrThrow();
    const cursor = await store.getValue<string>(getCursorKey(syncState));
    return new PullCheckpoint(database, store, { ...syncState, cursor });
  }

  get cursor(): string | null {
    return this.state.cursor;
  }

  get isInitialSyncComplete(): boolean {
    return this.state.isInitialSyncComplete;
  }

  async saveCursor(cursor: string): Promise<void> {
    await this.store.setValue(getCursorKey(this.state), cursor);
    this.state.cursor = cursor;
  }

  async markInitialSyncComplete(): Promise<void> {
    await this.database
      .updateTable("syncState")
      .set({ isInitialSyncComplete: true })
      .execute();
    this.state.isInitialSyncComplete = true;
  }

  /** Call it once `clearSyncedRecords` has committed `databaseId`. */
  resetState(databaseId: string): void {
    this.state = { databaseId, isInitialSyncComplete: false, cursor: null };
  }
}
