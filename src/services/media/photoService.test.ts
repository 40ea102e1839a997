import { buildJobCard } from "../../../test/builders/jobs";
import { buildLocalImage } from "../../../test/builders/photos";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import { deleteMemberMedia } from "./mediaPaths";
import { addLibraryPhoto, addPhoto } from "./photoService";

const { job, records } = buildJobCard();

let device: TestDevice;
let uri: string;

beforeEach(async () => {
  device = await createTestDevice(createShopServer({ records }));
  device.network.isOffline = true;
  uri = await device.adapters.fileStore.writeBytes(
    "cache/original.jpg",
    new Uint8Array(),
  );
});

test("no copy of a photo survives the deletion of the member's media", async () => {
  const { adapters, services } = device;
  await addPhoto(services, job.id, uri);

  await deleteMemberMedia(adapters.fileStore, services.memberId);

  expect([...adapters.fileStore.files.keys()]).toEqual([]);
});

test("the picker's copy of an oversized image is deleted", async () => {
  const image = buildLocalImage({ uri, byteCount: 20_000_000 });

  await expect(addLibraryPhoto(device.services, job.id, image)).rejects.toThrow(
    "byteCount",
  );

  expect([...device.adapters.fileStore.files.keys()]).toEqual([]);
});
