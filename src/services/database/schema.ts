import type { Kysely } from "kysely";

import type {
  ActivityPage,
  ErrorCode,
  Mutation,
  SyncedRecord,
  SyncedTableName,
} from "../../types/api";

/** The server's last copy of a record that has queued mutations. */
export interface ServerCopy {
  recordId: string;
  tableName: SyncedTableName;
  jobId: string | null;
  /** Null if the record exists only on this device. */
  record: SyncedRecord | null;
}

export interface RejectedMutation {
  id: string;
  jobId: string | null;
  errorCode: ErrorCode;
  mutation: Mutation;
  /** The record as its user last saw it. */
  record: SyncedRecord | null;
}

/** The only row of its table. */
export interface SyncState {
  databaseId: string;
  isInitialSyncComplete: boolean;
}

/** A distinct part, maintained by triggers on `partLines`. */
export interface PartUsage {
  description: string;
  /** Empty for a part without a number. */
  partNo: string;
  useCount: number;
}

type SyncedTables = { [Table in SyncedTableName]: SyncedRecord<Table> };

export interface DatabaseSchema extends SyncedTables {
  customers: SyncedTables["customers"] & { searchText: string };
  jobActivity: { jobId: string; activityPage: ActivityPage };
  partUsage: PartUsage;
  rejectedMutations: RejectedMutation;
  serverCopies: ServerCopy;
  syncState: SyncState;
}

export type Database = Kysely<DatabaseSchema>;

export const SYNCED_TABLE_NAMES: readonly SyncedTableName[] = [
  "bookingReminders",
  "bookings",
  "customers",
  "dynoRuns",
  "invoiceEmails",
  "invoices",
  "jobs",
  "labourEntries",
  "members",
  "notes",
  "partLines",
  "photos",
  "shops",
  "smsMessages",
  "vehicles",
];

// SQLite has neither type, so the driver decodes result columns with these names.
export const JSON_COLUMN_NAMES = [
  "activityPage",
  "lockedTotals",
  "mutation",
  "record",
  "snapshot",
];
export const BOOLEAN_COLUMN_NAMES = [
  "isInitialSyncComplete",
  "isPending",
  "isReminder",
  "read",
  "smsAddon",
];
