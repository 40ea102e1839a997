import { buildInvoicedFields, buildJobCard } from "../../../test/builders/jobs";
import { MEMBERS } from "../../../test/builders/members";
import { flushSync, HOUR_MS } from "../../../test/clock";
import { buildPartLine } from "../../../test/builders/jobLines";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import { listPartLines, updatePartLine } from "../partLineService";
import {
  listRejectedMutations,
  retryRejectedMutations,
} from "../rejectedMutationService";

const { job, records } = buildJobCard();
const line = buildPartLine(job, { qty: "1" });

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = createShopServer({ records: { ...records, partLines: [line] } });
  device = await createTestDevice(server);
});

async function editQuantity(qty: string): Promise<void> {
  await updatePartLine(device.services, line.id, { qty });
  await flushSync();
}

async function loadLocalLine() {
  const [localLine] = await listPartLines(device.services, job.id);
  return localLine;
}

function getServerLine() {
  return server.records.findRecord("partLines", line.id);
}

test("an offline edit survives a restart", async () => {
  device.network.isOffline = true;
  await editQuantity("2");

  await device.restartApp();

  expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: true });
});

test("a queued edit is replayed over a pulled change to another field", async () => {
  device.network.failingPath = "/sync/push";
  await editQuantity("2");

  server.records.saveRecord("partLines", { ...line, unitPrice: "45" });
  await flushSync();

  expect(await loadLocalLine()).toMatchObject({ qty: "2", unitPrice: "45" });
});

test("an edit is timestamped after the value it replaces, despite a slow clock", async () => {
  device.adapters.device.clockSkewMs = -24 * HOUR_MS;
  const expectedDate = new Date(Date.parse(line.updatedAt) + 1);

  await editQuantity("2");

  expect(getServerLine()?.updatedAt).toBe(expectedDate.toISOString());
});

describe("start-up after a crash", () => {
  test("replays a mutation that was queued but not written to SQLite", async () => {
    device.network.isOffline = true;
    device.adapters.sqlite.failurePattern = /COMMIT/;
    await expect(editQuantity("2")).rejects.toThrow("disk I/O error");

    device.adapters.sqlite.failurePattern = null;
    await device.restartApp();

    expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: true });
  });

  test("pulls a page again if it was not committed", async () => {
    jest.spyOn(console, "error").mockImplementation();
    device.adapters.sqlite.failurePattern = /COMMIT/;
    server.records.saveRecord("partLines", { ...line, qty: "5" });
    await flushSync();

    device.adapters.sqlite.failurePattern = null;
    await device.restartApp();

    expect(await loadLocalLine()).toMatchObject({ qty: "5" });
  });

  test("skips a mutation that was rejected but not dequeued", async () => {
    jest.spyOn(console, "error").mockImplementation();
    jest
      .spyOn(device.adapters.keyValueStore, "multiRemove")
      .mockRejectedValueOnce(new Error("process killed"));
    server.getRejectionCode = () => "forbidden";
    await editQuantity("2");

    device.network.isOffline = true;
    await device.restartApp();

    expect(await loadLocalLine()).toMatchObject({ qty: "1", isPending: false });
  });
});

describe("a rejected mutation", () => {
  test("is reverted and listed with its content", async () => {
    server.records.saveRecord("jobs", { ...job, ...buildInvoicedFields() });

    await editQuantity("2");

    expect(await loadLocalLine()).toMatchObject({ qty: "1", isPending: false });
    expect(await listRejectedMutations(device.services)).toMatchObject([
      { errorCode: "job_invoiced", mutation: { fields: { qty: "2" } } },
    ]);
  });

  test("does not block the rest of the queue", async () => {
    device.network.isOffline = true;
    await updatePartLine(device.services, line.id, { unitPrice: "45" });
    await editQuantity("2");
    server.getRejectionCode = jest.fn().mockReturnValueOnce("forbidden");

    device.network.isOffline = false;
    await device.restartApp();

    expect(await loadLocalLine()).toMatchObject({
      qty: "2",
      unitPrice: null,
      isPending: false,
    });
  });

  test("is retried as a new mutation", async () => {
    server.getRejectionCode = jest.fn().mockReturnValueOnce("forbidden");
    await editQuantity("2");

    await retryRejectedMutations(
      device.services,
      await listRejectedMutations(device.services),
    );
    await flushSync();

    expect(getServerLine()?.qty).toBe("2");
    expect(await listRejectedMutations(device.services)).toEqual([]);
  });
});

describe("a reset", () => {
  test("discards records that the server no longer has", async () => {
    server.records.restoreBackup({ missingRecordId: line.id });

    await device.services.syncEngine.syncNow();

    expect(await loadLocalLine()).toBeUndefined();
  });

  test("follows a role change", async () => {
    const query = device.services.database
      .selectFrom("syncState")
      .select("databaseId");
    const previousRows = await query.execute();

    server.records.saveRecord("members", {
      ...MEMBERS.mechanic,
      role: "admin",
    });
    await flushSync();

    expect(await query.execute()).not.toEqual(previousRows);
  });

  test("keeps the queue", async () => {
    device.network.failingPath = "/sync/push";
    await editQuantity("2");

    server.records.restoreBackup();
    await device.restartApp();

    expect(await loadLocalLine()).toMatchObject({ qty: "2", isPending: true });
  });
});
