import { buildLocalImage } from "../../../test/builders/photos";
import {
  createTestDevice,
  type TestDevice,
} from "../../../test/createTestDevice";
import { createShopServer } from "../../../test/server/createShopServer";
import type { FakeServer } from "../../../test/server/FakeServer";
import { closeShopServices } from "../shopServices";
import { deleteFormerShopData } from "../shopStorage";
import {
  resolveMediaDataUri,
  resolveMediaUri,
  uploadLogo,
} from "./mediaService";

const LOGO_KEY = "shop/logos/logo.png";

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  server = createShopServer();
  server.objects.set(LOGO_KEY, "logo");
  device = await createTestDevice(server, "admin");
});

test("a downloaded logo resolves to a data URI offline", async () => {
  await resolveMediaUri(device.services, LOGO_KEY);
  device.network.isOffline = true;

  const dataUri = await resolveMediaDataUri(device.services, LOGO_KEY);

  expect(dataUri).toBe(`data:image/png;base64,${btoa("logo")}`);
});

test("a captive portal's page counts as a failed download", async () => {
  jest.spyOn(server, "handleRequest").mockReturnValueOnce({
    status: 200,
    body: new ArrayBuffer(8),
    contentType: "text/html",
  });

  await expect(
    resolveMediaUri(device.services, LOGO_KEY),
  ).rejects.toMatchObject({ code: "unreachable" });
});

test("a picked logo is uploaded", async () => {
  const storageKey = await uploadLogo(device.services, buildLocalImage());

  expect([...server.objects.keys()]).toEqual([LOGO_KEY, storageKey]);
});

test("a former member's files are deleted", async () => {
  await resolveMediaUri(device.services, LOGO_KEY);
  await closeShopServices(device.services);

  await deleteFormerShopData(
    device.adapters,
    device.services.userId,
    undefined,
  );

  expect(device.adapters.fileStore.files.size).toBe(0);
});

test("a failed logo upload leaves no temporary file", async () => {
  const { fileStore } = device.adapters;
  const uri = await fileStore.writeBytes("cache/picked.png", new Uint8Array());
  const image = buildLocalImage({ uri });
  device.network.isOffline = true;

  await expect(uploadLogo(device.services, image)).rejects.toThrow();

  expect([...fileStore.files.keys()]).toEqual([]);
});
