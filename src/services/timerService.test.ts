import { buildJob, buildJobCard } from "../../test/builders/jobs";
import {
  advanceClock,
  getTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from "../../test/clock";
import { createTestDevice, type TestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import { completeJob } from "./jobService";
import { listLabourEntries } from "./labourService";
import { findRunningTimer, startTimer } from "./timerService";

const { job, vehicle, records } = buildJobCard();
const otherJob = buildJob(vehicle);

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice(
    createShopServer({ records: { ...records, jobs: [job, otherJob] } }),
  );
});

test("starting a second timer stops the first", async () => {
  await startTimer(device.services, job.id);
  advanceClock(10 * MINUTE_MS);

  await startTimer(device.services, otherJob.id);

  expect(await listLabourEntries(device.services, job.id)).toMatchObject([
    { minutes: 10 },
  ]);
});

test("two concurrent starts on one job create one timer", async () => {
  await Promise.all([
    startTimer(device.services, job.id),
    startTimer(device.services, job.id),
  ]);

  expect(await listLabourEntries(device.services, job.id)).toHaveLength(1);
});

test("completing a job stops its timer", async () => {
  await startTimer(device.services, job.id);

  await completeJob(device.services, job.id);

  expect(await findRunningTimer(device.services)).toBeNull();
});

test("startedAt is corrected by the server's clock offset", async () => {
  device.adapters.device.clockSkewMs = HOUR_MS;
  await device.services.syncEngine.syncNow();

  await startTimer(device.services, job.id);

  expect(await findRunningTimer(device.services)).toMatchObject({
    startedAt: getTimestamp(),
  });
});

test("a clock correction does not change a running timer's duration", async () => {
  device.adapters.device.clockSkewMs = -HOUR_MS;
  await startTimer(device.services, job.id);
  await device.services.syncEngine.syncNow();
  advanceClock(10 * MINUTE_MS);

  await completeJob(device.services, job.id);

  expect(await listLabourEntries(device.services, job.id)).toMatchObject([
    { minutes: 10 },
  ]);
});
