import type { Migration } from "./Migration";

export const createOwnerSearchIndexes: Migration = {
  requiresFullSync: false,
  statements: [
    // A substring search scans this index in name order, and reads only the matching rows.
    `CREATE INDEX customersByNameAndPhone ON customers (searchText, phone)`,
    `CREATE INDEX vehiclesByOwner ON vehicles (customerId)`,
  ],
};
