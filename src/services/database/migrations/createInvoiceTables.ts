import { type Migration, SYNCED_COLUMNS } from "./Migration";

export const createInvoiceTables: Migration = {
  requiresFullSync: true,
  statements: [
    `CREATE TABLE invoices (${SYNCED_COLUMNS},
      jobId TEXT, invoiceNo TEXT, sequenceNo INTEGER, issueDate TEXT,
      replacedInvoiceNo TEXT, supersededAt TEXT, snapshot TEXT)`,
    `CREATE INDEX invoicesByJob ON invoices (jobId, invoiceNo)`,
    `CREATE INDEX invoicesByInvoiceNo
      ON invoices (upper(replace(replace(invoiceNo, '-', ''), ' ', '')))`,
    `CREATE INDEX invoicesBySequenceNo ON invoices (sequenceNo)`,
    // The expression must equal the one in `listRepeatableInvoiceNos`.
    `CREATE INDEX invoicesByTrailingNumber ON invoices (
      cast(substr(invoiceNo, length(rtrim(invoiceNo, '0123456789')) + 1) as integer))`,
    `CREATE INDEX invoicesByLogo ON invoices (snapshot ->> '$.shop.logoKey')`,
    `CREATE TABLE invoiceEmails (${SYNCED_COLUMNS},
      invoiceId TEXT, recipient TEXT, mailStatus TEXT)`,
    `CREATE INDEX invoiceEmailsByInvoice ON invoiceEmails (invoiceId)`,
  ],
};
