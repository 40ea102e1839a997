import { sumMinutes } from "../../../src/domain/labour";
import { calculateTotals } from "../../../src/domain/totals";
import type { ChangedRecords, Invoice, PartLine } from "../../../src/types/api";

function formatPartLines(
  lines: readonly Pick<PartLine, "description" | "qty" | "unitPrice">[],
): string[] {
  return lines
    .map(
      ({ description, qty, unitPrice }) =>
        `${qty} x ${description} at ${unitPrice}`,
    )
    .sort();
}

/** `invoice` must not be superseded in `records`. */
export function checkInvoiceLines(
  { jobId, invoiceNo, snapshot }: Invoice,
  records: ChangedRecords,
): void {
  const isOnInvoice = (line: Pick<PartLine, "jobId" | "deletedAt">) =>
    line.jobId === jobId && !line.deletedAt;
  const partLines = records.partLines.filter(isOnInvoice);
  const labourEntries = records.labourEntries.filter(isOnInvoice);
  const minutes = sumMinutes(labourEntries);

  expect(formatPartLines(snapshot.partLines)).toEqual(
    formatPartLines(partLines),
  );
  expect(labourEntries.filter(({ endedAt }) => !endedAt)).toEqual([]);
  expect(snapshot.labour.minutes).toBe(minutes);
  expect(snapshot.totals).toEqual(
    calculateTotals(snapshot.shop, partLines, minutes),
  );
  expect(records.jobs.find(({ id }) => id === jobId)).toMatchObject({
    status: "invoiced",
    invoiceNo,
    lockedTotals: snapshot.totals,
  });
}

export function checkInvoiceNumbers(invoices: readonly Invoice[]): void {
  const sequenceNumbers = invoices
    .map(({ sequenceNo }) => sequenceNo)
    .sort((left, right) => left - right);

  expect(sequenceNumbers).toEqual(invoices.map((_, index) => index + 1));
  expect(new Set(invoices.map(({ invoiceNo }) => invoiceNo)).size).toBe(
    invoices.length,
  );
}
