import { type Migration, SYNCED_COLUMNS } from "./Migration";

export const createPhotoTable: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE photos (${SYNCED_COLUMNS},
      jobId TEXT, storageKey TEXT, uploadState TEXT, takenAt TEXT)`,
    `CREATE INDEX photosByJob ON photos (jobId)`,
  ],
};
