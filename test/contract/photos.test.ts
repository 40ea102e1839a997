/** The photo and logo routes that app tests rely on, checked on both servers. */
import { randomUUID } from "node:crypto";

import { getPhotoKey, getThumbnailKey } from "../../src/domain/storageKeys";
import type { HttpClient } from "../../src/services/api/httpClient";
import { downloadImage, uploadImage } from "../../src/services/api/mediaApi";
import { fetchChangePage } from "../../src/services/api/syncApi";
import { HttpRequestError } from "../../src/types/HttpRequestError";
import { getTimestamp } from "../clock";
import { describeBackends } from "./backends";
import { createPricedJob, invoiceJob, pushMutation } from "./jobs";
import {
  addMechanic,
  createFreeShop,
  createProShop,
  type TestShop,
} from "./shops";

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);
const EMPTY_FILE = Buffer.alloc(0);

describeBackends((getBackend) => {
  let shop: TestShop;
  let http: HttpClient;
  let photoId: string;

  function uploadPhoto(client: HttpClient, content = ONE_PIXEL_PNG) {
    const file = getBackend().createFormPart(content);
    return uploadImage(client, { kind: "photo", photoId }, file);
  }

  function uploadLogo(client: HttpClient) {
    const file = getBackend().createFormPart(ONE_PIXEL_PNG);
    return uploadImage(client, { kind: "logo" }, file);
  }

  async function pullUploadState() {
    return (await fetchChangePage(http, null)).changes.photos[0]?.uploadState;
  }

  beforeEach(async () => {
    shop = await createProShop(getBackend());
    http = shop.admin.http;
    photoId = randomUUID();
  });

  test("refuses the file of an unknown photo", async () => {
    await expect(uploadPhoto(http)).rejects.toMatchObject({
      code: "not_found",
    });
  });

  test("serves an uploaded logo", async () => {
    const storageKey = await uploadLogo(http);

    expect(await downloadImage(http, storageKey)).not.toHaveLength(0);
  });

  test("gives the same logo the same key", async () => {
    expect(await uploadLogo(http)).toBe(await uploadLogo(http));
  });

  test("refuses a logo from a mechanic", async () => {
    const mechanic = await addMechanic(shop);

    await expect(uploadLogo(mechanic.http)).rejects.toMatchObject({
      code: "forbidden",
    });
  });

  test("refuses a logo on the free plan", async () => {
    const { admin } = await createFreeShop(getBackend());

    await expect(uploadLogo(admin.http)).rejects.toMatchObject({
      code: "pro_plan_required",
    });
  });

  describe("with a photo record", () => {
    beforeEach(async () => {
      const jobId = await createPricedJob(http);
      await pushMutation(http, {
        type: "photo.create",
        recordId: photoId,
        fields: { jobId, takenAt: getTimestamp() },
      });
    });

    test("syncs the photo as pending", async () => {
      expect(await pullUploadState()).toBe("pending");
    });

    test("serves no file before the upload", async () => {
      await expect(
        downloadImage(http, getPhotoKey(shop.shopId, photoId)),
      ).rejects.toThrow(HttpRequestError);
    });

    test("returns the storage key that the app predicts", async () => {
      expect(await uploadPhoto(http)).toBe(getPhotoKey(shop.shopId, photoId));
    });

    test.each([
      ["full-size file", getPhotoKey],
      ["thumbnail", getThumbnailKey],
    ])("serves the %s to a colleague", async (_, getStorageKey) => {
      const mechanic = await addMechanic(shop);
      await uploadPhoto(http);

      const storageKey = getStorageKey(shop.shopId, photoId);

      expect(await downloadImage(mechanic.http, storageKey)).not.toHaveLength(
        0,
      );
    });

    test("refuses a file from anyone but the author", async () => {
      const mechanic = await addMechanic(shop);

      await expect(uploadPhoto(mechanic.http)).rejects.toMatchObject({
        code: "forbidden",
      });
    });

    test("marks the photo as failed if its file is not an image", async () => {
      await expect(uploadPhoto(http, EMPTY_FILE)).rejects.toMatchObject({
        code: "invalid_image",
      });

      expect(await pullUploadState()).toBe("failed");
    });

    test("ignores any file after the first", async () => {
      await uploadPhoto(http);

      await uploadPhoto(http, EMPTY_FILE);

      expect(await pullUploadState()).toBe("uploaded");
    });

    test("accepts the file after the job is invoiced", async () => {
      await invoiceJob(http);

      await uploadPhoto(http);

      expect(await pullUploadState()).toBe("uploaded");
    });
  });
});
