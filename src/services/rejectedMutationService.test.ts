import { buildJobCard } from "../../test/builders/jobs";
import { flushSync } from "../../test/clock";
import { createTestDevice, type TestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import type { FakeServer } from "../../test/server/FakeServer";
import type { RejectedMutation } from "./database/schema";
import { addNote } from "./noteService";
import {
  listRejectedMutations,
  retryRejectedMutations,
} from "./rejectedMutationService";

const { job, records } = buildJobCard();

let server: FakeServer;
let device: TestDevice;
let rejections: RejectedMutation[];

beforeEach(async () => {
  server = createShopServer({ records });
  device = await createTestDevice(server);
  server.getRejectionCode = jest.fn().mockReturnValueOnce("job_invoiced");
  await addNote(device.services, { jobId: job.id, body: "Rear tyres worn" });
  await flushSync();
  rejections = await listRejectedMutations(device.services);
});

test("start-up dismisses a rejection whose retry was queued before a crash", async () => {
  device.network.isOffline = true;
  device.adapters.sqlite.failurePattern = /delete from "rejectedMutations"/;
  await expect(
    retryRejectedMutations(device.services, rejections),
  ).rejects.toThrow("disk I/O error");

  device.adapters.sqlite.failurePattern = null;
  await device.restartApp();

  expect(await listRejectedMutations(device.services)).toEqual([]);
});

test("two concurrent retries of a rejection send one new mutation", async () => {
  server.receipts.clear();

  await Promise.all([
    retryRejectedMutations(device.services, rejections),
    retryRejectedMutations(device.services, rejections),
  ]);
  await flushSync();

  expect(server.receipts.size).toBe(1);
});
