import { buildJobCard } from "../../../test/builders/jobs";
import {
  advanceClock,
  flushSync,
  HOUR_MS,
  MINUTE_MS,
} from "../../../test/clock";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import { deleteLine, restoreLine } from "../jobLineService";
import { addNote } from "../noteService";
import {
  dismissRejectedMutations,
  listRejectedMutations,
  retryRejectedMutations,
} from "../rejectedMutationService";
import { getUploadDirectory } from "./mediaPaths";
import { addPhoto } from "./photoService";

const { job, records } = buildJobCard();

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = createShopServer({ records });
  device = await createTestDevice(server);
});

async function capturePhoto(): Promise<string> {
  const photoId = await addPhoto(device.services, job.id, "file:///camera.jpg");
  await flushSync();
  return photoId;
}

async function captureRejectedPhoto(): Promise<string> {
  server.getRejectionCode = () => "job_invoiced";
  const photoId = await capturePhoto();
  server.getRejectionCode = () => null;
  return photoId;
}

async function captureDeletedPhoto(): Promise<string> {
  device.network.isOffline = true;
  const photoId = await capturePhoto();
  await deleteLine(device.services, "photo", photoId);
  device.network.isOffline = false;
  await device.restartApp();
  return photoId;
}

function getUploadState(photoId: string) {
  return server.records.findRecord("photos", photoId)?.uploadState;
}

function listQueuedFiles(): Promise<string[]> {
  return device.adapters.fileStore.listFileNames(
    getUploadDirectory(device.services.memberId),
  );
}

test("a photo taken offline uploads after a restart", async () => {
  device.network.isOffline = true;
  const photoId = await capturePhoto();
  await device.restartApp();

  device.network.isOffline = false;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getUploadState(photoId)).toBe("uploaded");
});

test("an uploaded file leaves the document directory", async () => {
  await capturePhoto();

  expect(await listQueuedFiles()).toEqual([]);
});

test("an interrupted upload is retried", async () => {
  device.network.failingPath = "/photos";
  const photoId = await capturePhoto();

  device.network.failingPath = null;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getUploadState(photoId)).toBe("uploaded");
});

test("retries back off", async () => {
  const uploadPhoto = jest.spyOn(device.services.photoUploads, "uploadPhoto");
  device.network.failingPath = "/photos";
  await capturePhoto();

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(uploadPhoto.mock.calls.length).toBeLessThan(15);
});

test("an upload in progress does not delay other writes", async () => {
  jest
    .spyOn(device.services.photoUploads, "uploadPhoto")
    .mockReturnValue(new Promise(() => {}));
  await capturePhoto();

  await addNote(device.services, { jobId: job.id, body: "Rotor is scored" });
  await flushSync();

  expect(server.records.listRecords("notes")).toHaveLength(1);
});

test("a refused file is not sent again", async () => {
  const uploadPhoto = jest.spyOn(device.services.photoUploads, "uploadPhoto");
  server.uploadRejectionCode = "invalid_image";
  await capturePhoto();

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

test("a rejected photo uploads when its user retries", async () => {
  const photoId = await captureRejectedPhoto();
  const rejections = await listRejectedMutations(device.services);

  await retryRejectedMutations(device.services, rejections);
  await flushSync();

  expect(getUploadState(photoId)).toBe("uploaded");
});

test("the file of a dismissed rejection is deleted", async () => {
  await captureRejectedPhoto();
  const rejections = await listRejectedMutations(device.services);

  await dismissRejectedMutations(device.services, rejections);
  await device.restartApp();

  expect(await listQueuedFiles()).toEqual([]);
});

test("a photo deleted before its upload is not sent", async () => {
  await captureDeletedPhoto();

  expect(server.objects.size).toBe(0);
});

test("a restored photo uploads", async () => {
  const photoId = await captureDeletedPhoto();

  await restoreLine(device.services, "photo", photoId);
  await flushSync();

  expect(getUploadState(photoId)).toBe("uploaded");
});

test("the file of a deleted photo is removed after a day", async () => {
  await captureDeletedPhoto();

  advanceClock(25 * HOUR_MS);
  await device.restartApp();

  expect(await listQueuedFiles()).toEqual([]);
});

test("a queued file survives a sync reset", async () => {
  device.network.failingPath = "/photos";
  await capturePhoto();

  server.records.restoreBackup();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await listQueuedFiles()).toHaveLength(1);
});
