import { type Migration, SYNCED_COLUMNS } from "./Migration";

export const createBookingsTable: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE bookings (${SYNCED_COLUMNS},
      vehicleId TEXT, customerId TEXT, memberId TEXT, start TEXT, durationMin INTEGER,
      notes TEXT, recurrenceRule TEXT, seriesId TEXT, originalDate TEXT, jobId TEXT,
      reminderSentAt TEXT)`,
    `CREATE INDEX singleBookingsByStart ON bookings (start)
      WHERE recurrenceRule IS NULL AND deletedAt IS NULL`,
    `CREATE INDEX seriesByStart ON bookings (start)
      WHERE recurrenceRule IS NOT NULL AND deletedAt IS NULL`,
    `CREATE INDEX bookingsByOriginalDate ON bookings (originalDate, seriesId)
      WHERE originalDate IS NOT NULL`,
    `CREATE INDEX bookingsByJob ON bookings (jobId) WHERE jobId IS NOT NULL`,
  ],
};
