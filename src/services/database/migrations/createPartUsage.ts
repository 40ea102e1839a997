import type { Migration } from "./Migration";

/** Adds the part lines that match `condition` to their parts' rows. */
function buildAddUsageStatement(condition: string): string {
  return `
    INSERT INTO partUsage
    SELECT description, coalesce(partNo, ''), 1
    FROM partLines WHERE deletedAt IS NULL AND ${condition}
    ON CONFLICT DO UPDATE SET useCount = useCount + 1`;
}

/** Subtracts the stored part line whose id is `lineId`. */
function buildSubtractUsageStatement(lineId: string): string {
  return `
    UPDATE partUsage SET useCount = useCount - 1
    WHERE (description, partNo) = (
      SELECT description, coalesce(partNo, '') FROM partLines
      WHERE id = ${lineId} AND deletedAt IS NULL)`;
}

// One row per distinct part, so that suggestions never scan partLines.
export const createPartUsage: Migration = {
  requiresFullSync: false,
  statements: [
    `CREATE TABLE partUsage (
      description TEXT COLLATE NOCASE, partNo TEXT COLLATE NOCASE, useCount INTEGER,
      PRIMARY KEY (description, partNo)) WITHOUT ROWID`,
    buildAddUsageStatement("true"),
    // Lines are written by INSERT OR REPLACE, which fires no update or delete trigger.
    `CREATE TRIGGER subtractReplacedPartLine BEFORE INSERT ON partLines
      BEGIN ${buildSubtractUsageStatement("NEW.id")}; END`,
    `CREATE TRIGGER addInsertedPartLine AFTER INSERT ON partLines
      BEGIN ${buildAddUsageStatement("rowid = NEW.rowid")}; END`,
    `CREATE TRIGGER subtractDeletedPartLine BEFORE DELETE ON partLines
      BEGIN ${buildSubtractUsageStatement("OLD.id")}; END`,
    `CREATE INDEX pricedLinesByDescription
      ON partLines (description COLLATE NOCASE, createdAt, partNo)
      WHERE unitPrice IS NOT NULL AND deletedAt IS NULL`,
  ],
};
