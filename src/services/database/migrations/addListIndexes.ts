import type { Migration } from "./Migration";

export const addListIndexes: Migration = {
  requiresFullSync: false,
  statements: [
    `CREATE INDEX jobsByAssignee ON jobs (assignedMemberId, status, invoicedAt)
      WHERE deletedAt IS NULL`,
    // With customerId in the index, a search by owner reads only the matching vehicles.
    `DROP INDEX vehiclesByRegistration`,
    `CREATE INDEX vehiclesByRegistration ON vehicles (registration, customerId)`,
  ],
};
