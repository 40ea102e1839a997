import { buildPartLine } from "../../../test/builders/jobLines";
import { buildJobCard } from "../../../test/builders/jobs";
import { flushSync, HOUR_MS, MINUTE_MS } from "../../../test/clock";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import type { Mutation } from "../../types/api";
import { updateNote } from "../noteService";
import { updatePartLine } from "../partLineService";

const { job, records } = buildJobCard();
const line = buildPartLine(job);
const NOTE_ID = "6f1c1c0e-6a4b-4c53-9d55-0b6f3d3f7a11";

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = createShopServer({ records: { ...records, partLines: [line] } });
  device = await createTestDevice(server);
});

async function createNote(): Promise<void> {
  await device.services.replica.enqueueMutations({
    type: "note.create",
    recordId: NOTE_ID,
    fields: { jobId: job.id, body: "Original" },
  });
  await flushSync();
}

function restoreBackupWithoutNote(): void {
  server.records.restoreBackup({ missingRecordId: NOTE_ID });
  server.receipts.clear();
}

test("an edit pushed before the device detects a restore waits for its record's resend", async () => {
  device.network.failingPath = "/sync/pull";
  await createNote();
  restoreBackupWithoutNote();

  await updateNote(device.services, NOTE_ID, { body: "Edited" });
  await flushSync();
  device.network.failingPath = null;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.records.findRecord("notes", NOTE_ID)?.body).toBe("Edited");
});

test("a mutation is resent if its receipt from before a restore arrives after the reset", async () => {
  device.adapters.liveUpdates.dropsEvents = true;
  device.network.latencyMs = 1000;
  await createNote();
  device.network.latencyMs = 0;
  restoreBackupWithoutNote();

  device.adapters.device.foregroundEvents.emitEvent();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.records.findRecord("notes", NOTE_ID)).not.toBeNull();
});

test("an edit during a reset is timestamped after queued edits of its record", async () => {
  const pushedMutations: Mutation[] = [];
  server.getRejectionCode = (mutation) => {
    pushedMutations.push(mutation);
    return null;
  };
  device.network.isOffline = true;
  await updatePartLine(device.services, line.id, { qty: "2" });
  await device.services.replica.resetRecords();
  device.adapters.device.clockSkewMs = -HOUR_MS;

  await updatePartLine(device.services, line.id, { qty: "3" });
  device.network.isOffline = false;
  await device.services.syncEngine.syncNow();

  const [firstTimeMs = NaN, secondTimeMs] = pushedMutations.map(
    ({ updatedAt }) => Date.parse(updatedAt),
  );
  expect(secondTimeMs).toBeGreaterThan(firstTimeMs);
});
