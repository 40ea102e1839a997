import type {
  ChangedRecords,
  SyncedRecord,
  SyncedTableName,
} from "../../src/types/api";
import { EventChannel } from "../../src/utils/EventChannel";
import { ApiError } from "./http";

export type RecordsByTable = Partial<ChangedRecords>;

interface Change {
  tableName: SyncedTableName;
  record: SyncedRecord;
  syncVersion: number;
}

/** The in-memory server's synced records. Every write publishes a live update. */
export class RecordStore {
  readonly commits = new EventChannel<number>();
  epoch = 1;
  syncVersion = 0;
  private changes: Change[] = [];

  listRecords<Table extends SyncedTableName>(
    tableName: Table,
  ): SyncedRecord<Table>[] {
    return this.changes
      .filter((change) => change.tableName === tableName)
      .map(({ record }) => record as SyncedRecord<Table>);
  }

  findRecord<Table extends SyncedTableName>(
    tableName: Table,
    recordId: string | null,
  ): SyncedRecord<Table> | null {
    return (
      this.listRecords(tableName).find(({ id }) => id === recordId) ?? null
    );
  }

  requireRecord<Table extends SyncedTableName>(
    tableName: Table,
    recordId: string | null,
  ): SyncedRecord<Table> {
    const record = this.findRecord(tableName, recordId);
    if (!record) throw new ApiError(404, "not_found");
    return record;
  }

  listChangesAfter(syncVersion: number): Change[] {
    return this.changes.filter((change) => change.syncVersion > syncVersion);
  }

  saveRecord<Table extends SyncedTableName>(
    tableName: Table,
    record: SyncedRecord<Table>,
  ): void {
    this.syncVersion += 1;
    this.changes = this.changes.filter(
      (change) => change.record.id !== record.id,
    );
    this.changes.push({ tableName, record, syncVersion: this.syncVersion });
    this.commits.emitEvent(this.syncVersion);
  }

  /** Starts a new epoch, which invalidates every cursor. */
  restoreBackup({ missingRecordId }: { missingRecordId?: string } = {}): void {
    this.epoch += 1;
    this.changes = this.changes.filter(
      ({ record }) => record.id !== missingRecordId,
    );
  }

  saveRecords(recordsByTable: RecordsByTable): void {
    for (const [tableName, records] of Object.entries(recordsByTable)) {
      for (const record of records)
        this.saveRecord(tableName as SyncedTableName, record);
    }
  }
}
