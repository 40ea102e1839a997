import { type Migration, SYNCED_COLUMNS } from "./Migration";

// There are no foreign keys, because a pull can deliver a line before its job.
export const createJobCardTables: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE syncState (
      databaseId TEXT NOT NULL, isInitialSyncComplete INTEGER NOT NULL)`,
    `CREATE TABLE serverCopies (
      recordId TEXT PRIMARY KEY NOT NULL, tableName TEXT NOT NULL, jobId TEXT, record TEXT)`,
    `CREATE INDEX serverCopiesByJob ON serverCopies (jobId)`,
    `CREATE TABLE rejectedMutations (
      id TEXT PRIMARY KEY NOT NULL, jobId TEXT, errorCode TEXT NOT NULL,
      mutation TEXT NOT NULL, record TEXT)`,

    `CREATE TABLE shops (${SYNCED_COLUMNS},
      name TEXT, country TEXT, currency TEXT, currencyDigits INTEGER, timeZone TEXT,
      distanceUnit TEXT, powerUnit TEXT, taxName TEXT, taxRate TEXT, taxNumber TEXT,
      labourRate TEXT, address TEXT, phone TEXT, email TEXT, paymentInstructions TEXT,
      brandColor TEXT, logoKey TEXT, invoicePrefix TEXT, nextInvoiceNo INTEGER,
      plan TEXT, smsAddon INTEGER, reminderHours INTEGER)`,
    `CREATE TABLE members (${SYNCED_COLUMNS},
      userId TEXT, name TEXT, email TEXT, role TEXT, status TEXT)`,
    `CREATE TABLE customers (${SYNCED_COLUMNS},
      name TEXT, phone TEXT, email TEXT, address TEXT, searchText TEXT)`,
    // A substring search scans this index in name order, and reads only the matching rows.
    `CREATE INDEX customersByNameAndPhone ON customers (searchText, phone)`,
    `CREATE TABLE vehicles (${SYNCED_COLUMNS},
      customerId TEXT, registration TEXT, make TEXT, model TEXT, year INTEGER,
      odometer INTEGER)`,
    `CREATE INDEX vehiclesByRegistration ON vehicles (registration, customerId)`,
    `CREATE INDEX vehiclesByOwner ON vehicles (customerId)`,

    `CREATE TABLE jobs (${SYNCED_COLUMNS},
      vehicleId TEXT, customerId TEXT, assignedMemberId TEXT, description TEXT,
      odometer INTEGER, status TEXT, completedAt TEXT, invoiceNo TEXT, invoicedAt TEXT,
      lockedTotals TEXT, version INTEGER)`,
    `CREATE INDEX jobsByStatus ON jobs (status, invoicedAt) WHERE deletedAt IS NULL`,
    `CREATE INDEX jobsByAssignee ON jobs (assignedMemberId, status, invoicedAt)
      WHERE deletedAt IS NULL`,
    // The trailing columns let a search count and sort jobs without reading their rows.
    `CREATE INDEX jobsByVehicle ON jobs (vehicleId, deletedAt, status, invoicedAt, id)`,
    `CREATE INDEX jobsByCustomer ON jobs (customerId, deletedAt, status, invoicedAt, id)`,
    `CREATE TABLE partLines (${SYNCED_COLUMNS},
      jobId TEXT, description TEXT, partNo TEXT, qty TEXT, unitPrice TEXT, addedBy TEXT)`,
    `CREATE INDEX partLinesByJob ON partLines (jobId)`,
    `CREATE TABLE labourEntries (${SYNCED_COLUMNS},
      jobId TEXT, memberId TEXT, source TEXT, startedAt TEXT, endedAt TEXT,
      minutes INTEGER, note TEXT)`,
    `CREATE INDEX labourEntriesByJob ON labourEntries (jobId)`,
    `CREATE INDEX runningTimersByMember ON labourEntries (memberId) WHERE endedAt IS NULL`,
    `CREATE TABLE notes (${SYNCED_COLUMNS}, jobId TEXT, memberId TEXT, body TEXT)`,
    `CREATE INDEX notesByJob ON notes (jobId)`,
  ],
};
