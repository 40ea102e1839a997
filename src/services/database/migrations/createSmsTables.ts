import { type Migration, SYNCED_COLUMNS } from "./Migration";

export const createSmsTables: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE smsMessages (${SYNCED_COLUMNS},
      customerPhone TEXT, direction TEXT, body TEXT, status TEXT, read INTEGER,
      isReminder INTEGER, sentAt TEXT, deliveredAt TEXT, failureReason TEXT,
      consentChange TEXT)`,
    `CREATE INDEX smsMessagesByPhone ON smsMessages (customerPhone, createdAt, id)`,
    `CREATE INDEX smsMessagesByTime ON smsMessages (createdAt, id, customerPhone)`,
    `CREATE INDEX unreadSmsMessages ON smsMessages (customerPhone) WHERE read = 0`,
    `CREATE TABLE bookingReminders (${SYNCED_COLUMNS},
      occurrenceId TEXT, status TEXT, reminderSentAt TEXT)`,
    `CREATE INDEX bookingRemindersByOccurrence ON bookingReminders (occurrenceId)`,
    `CREATE INDEX bookingsByCustomer ON bookings (customerId, start)`,
    `CREATE INDEX customersByPhone ON customers (phone)`,
  ],
};
