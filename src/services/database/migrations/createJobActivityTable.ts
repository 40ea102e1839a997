import type { Migration } from "./Migration";

export const createJobActivityTable: Migration = {
  requiresFullSync: false,
  statements: [
    `CREATE TABLE jobActivity (
      jobId TEXT PRIMARY KEY NOT NULL, activityPage TEXT NOT NULL)`,
  ],
};
