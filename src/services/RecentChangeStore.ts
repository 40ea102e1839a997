import type { ChangedRecords, SyncedRecord } from "../types/api";
import { EventChannel } from "../utils/EventChannel";

export const RECENT_CHANGE_DURATION_MS = 6000;

export interface RecentChange {
  authorId: string;
  changedAt: string;
}

/** Holds colleagues' changes for `RECENT_CHANGE_DURATION_MS` after they reach this device. */
export class RecentChangeStore {
  readonly updates = new EventChannel();
  private readonly changesByRecordId = new Map<string, RecentChange>();

  constructor(private readonly currentMemberId: string) {}

  getChange(recordId: string): RecentChange | undefined {
    return this.changesByRecordId.get(recordId);
  }

  readonly addPulledRecords = (recordsByTable: ChangedRecords): void => {
    const records: SyncedRecord[] = Object.values(recordsByTable).flat();
    const addedChanges = new Map<string, RecentChange>();
    for (const { id, updatedBy, updatedAt } of records) {
      if (updatedBy === null || updatedBy === this.currentMemberId) {
        this.changesByRecordId.delete(id);
      } else {
        const change = { authorId: updatedBy, changedAt: updatedAt };
        this.changesByRecordId.set(id, change);
        addedChanges.set(id, change);
      }
    }
    this.updates.emitEvent();
    if (addedChanges.size === 0) return;
    setTimeout(
      () => this.expireChanges(addedChanges),
      RECENT_CHANGE_DURATION_MS,
    );
  };

  private expireChanges(changes: Map<string, RecentChange>): void {
    for (const [recordId, change] of changes) {
      // A later change to the record has its own timeout.
      if (this.getChange(recordId) === change)
        this.changesByRecordId.delete(recordId);
    }
    this.updates.emitEvent();
  }
}
