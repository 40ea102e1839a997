import {
  type Database,
  SYNCED_TABLE_NAMES,
} from "../../../src/services/database/schema";
import type { ChangedRecords, SyncedRecord } from "../../../src/types/api";
import type { SimulatedDevice } from "../SimulatedDevice";
import { checkInvoiceLines, checkInvoiceNumbers } from "./checkInvoices";
import { checkTimers } from "./checkTimers";
import type { ShopModel } from "./ShopModel";
import type { ShopObserver } from "./ShopObserver";

function sortById<Item extends { id: string }>(items: Iterable<Item>): Item[] {
  return [...items].sort((left, right) => left.id.localeCompare(right.id));
}

/** `records` is everything that the server returns to the member of `device`. */
export async function checkFinalState(
  device: SimulatedDevice,
  observer: ShopObserver,
  records: ChangedRecords,
): Promise<void> {
  const database = await device.inspectDatabase();
  await checkDeviceEqualsServer(database, records);
  await checkWriteOutcomes(database, device, observer);
  if (device.login.role === "mechanic") expect(records.smsMessages).toEqual([]);
  else checkServerEqualsModel(records, observer.model);
  checkShopIsolation(records, device.login.shopId);
  checkInvoices(records, observer);
  checkTimers(records.labourEntries, observer.acceptedStops);
}

async function checkDeviceEqualsServer(
  database: Database,
  records: ChangedRecords,
): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    const rows = await database.selectFrom(tableName).selectAll().execute();
    expect(sortById(rows)).toMatchObject(
      sortById<SyncedRecord>(records[tableName]),
    );
  }
  const pendingRecords = await database
    .selectFrom("serverCopies")
    .selectAll()
    .execute();
  expect(pendingRecords).toEqual([]);
}

async function checkWriteOutcomes(
  database: Database,
  { writeLog }: SimulatedDevice,
  observer: ShopObserver,
): Promise<void> {
  const rejections = await database
    .selectFrom("rejectedMutations")
    .selectAll()
    .execute();
  for (const { id, errorCode } of rejections) {
    expect(errorCode).toBe(observer.resultsByMutationId.get(id)?.error?.code);
  }
  writeLog.checkOutcomes(rejections);
}

function checkServerEqualsModel(
  records: ChangedRecords,
  model: ShopModel,
): void {
  // No mutation creates an invoice or a member.
  const writtenRecords = Object.values({
    ...records,
    invoices: [],
    members: [],
  }).flat();
  expect(writtenRecords.map(({ id }) => id).sort()).toEqual(
    [...model.records.keys()].sort(),
  );
  for (const record of writtenRecords) {
    const expected = model.records.get(record.id);
    expect({ ...record, isDeleted: record.deletedAt !== null }).toMatchObject({
      ...expected?.fields,
      isDeleted: expected?.isDeleted,
    });
  }
}

function checkShopIsolation(records: ChangedRecords, shopId: string): void {
  const foreignRecords = Object.values(records)
    .flat()
    .filter((record) => record.shopId !== shopId);
  expect(foreignRecords).toEqual([]);
}

function checkInvoices(records: ChangedRecords, observer: ShopObserver): void {
  expect(sortById(records.invoices)).toEqual(
    sortById(observer.invoicesById.values()),
  );
  checkInvoiceNumbers(records.invoices);
  for (const invoice of records.invoices) {
    if (!invoice.supersededAt) checkInvoiceLines(invoice, records);
  }
}
