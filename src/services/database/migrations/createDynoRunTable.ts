import { type Migration, SYNCED_COLUMNS } from "./Migration";

export const createDynoRunTable: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE dynoRuns (${SYNCED_COLUMNS},
      jobId TEXT, runNo INTEGER, peakPowerKw TEXT, peakTorqueNm TEXT, atRpm INTEGER,
      note TEXT, photoId TEXT)`,
    `CREATE INDEX dynoRunsByJob ON dynoRuns (jobId)`,
  ],
};
