import type { Migration } from "./Migration";

/** Adds the part lines that match `condition` to their parts' rows. */
function buildAddUsageStatement(condition: string): string {
  return `
    INSERT INTO partUsage
    SELECT description, coalesce(partNo, ''), 1,
      unitPrice, iif(unitPrice IS NULL, '', createdAt), id
    FROM partLines WHERE deletedAt IS NULL AND ${condition}
    ON CONFLICT DO UPDATE SET
      useCount = useCount + 1,
      lastPrice = iif(excluded.pricedAt >= pricedAt, excluded.lastPrice, lastPrice),
      priceLineId = iif(excluded.pricedAt >= pricedAt, excluded.priceLineId, priceLineId),
      pricedAt = max(excluded.pricedAt, pricedAt)`;
}

/** Subtracts the stored part line whose id is `lineId`, and withdraws its price. */
function buildSubtractUsageStatement(lineId: string): string {
  return `
    UPDATE partUsage SET
      useCount = useCount - 1,
      lastPrice = iif(priceLineId = ${lineId}, NULL, lastPrice),
      pricedAt = iif(priceLineId = ${lineId}, '', pricedAt)
    WHERE (description, partNo) = (
      SELECT description, coalesce(partNo, '') FROM partLines
      WHERE id = ${lineId} AND deletedAt IS NULL)`;
}

// One row per distinct part, so that suggestions never scan partLines.
export const createPartUsage: Migration = {
  requiresFullSync: false,
  statements: [
    `CREATE TABLE partUsage (
      description TEXT COLLATE NOCASE, partNo TEXT COLLATE NOCASE,
      useCount INTEGER, lastPrice TEXT, pricedAt TEXT, priceLineId TEXT,
      PRIMARY KEY (description, partNo)) WITHOUT ROWID`,
    buildAddUsageStatement("true"),
    // Lines are written by INSERT OR REPLACE, which fires no update or delete trigger.
    `CREATE TRIGGER subtractReplacedPartLine BEFORE INSERT ON partLines
      BEGIN ${buildSubtractUsageStatement("NEW.id")}; END`,
    `CREATE TRIGGER addInsertedPartLine AFTER INSERT ON partLines
      BEGIN ${buildAddUsageStatement("rowid = NEW.rowid")}; END`,
    `CREATE TRIGGER subtractDeletedPartLine BEFORE DELETE ON partLines
      BEGIN ${buildSubtractUsageStatement("OLD.id")}; END`,
  ],
};
