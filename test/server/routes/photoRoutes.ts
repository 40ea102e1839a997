import { randomUUID } from "node:crypto";

import {
  getContentType,
  getThumbnailKey,
} from "../../../src/domain/storageKeys";
import type { Photo } from "../../../src/types/api";
import type { FakeServer } from "../FakeServer";
import {
  ApiError,
  type FakeRequest,
  type FakeResponse,
  type Route,
} from "../http";

/** Stores the files of `photo`, and marks it as uploaded. */
export function savePhotoFile(
  { objects, records }: FakeServer,
  photo: Photo,
  content = "photo",
): void {
  objects.set(photo.storageKey, content);
  objects.set(getThumbnailKey(photo.shopId, photo.id), content);
  records.saveRecord("photos", { ...photo, uploadState: "uploaded" });
}

function uploadImage(server: FakeServer, request: FakeRequest): FakeResponse {
  const { objects, records } = server;
  const { shopId } = server.requireMember(request);
  const form = request.body as Map<string, string>;
  const content = String(form.get("file"));
  const photo = records.findRecord("photos", form.get("photoId") ?? null);

  if (photo && server.uploadRejectionCode) {
    records.saveRecord("photos", { ...photo, uploadState: "failed" });
    throw new ApiError(422, server.uploadRejectionCode);
  }
  if (form.get("kind") === "logo") {
    if (records.findRecord("shops", shopId)?.plan !== "pro")
      throw new ApiError(402, "pro_plan_required");
    const storageKey = `${shopId}/logos/${randomUUID()}.png`;
    objects.set(storageKey, content);
    return { status: 200, body: { storageKey } };
  }
  if (!photo) throw new ApiError(404, "not_found");
  if (photo.uploadState !== "uploaded") savePhotoFile(server, photo, content);
  return { status: 200, body: { storageKey: photo.storageKey } };
}

function downloadImage(
  server: FakeServer,
  request: FakeRequest,
  keySegments: string[],
): FakeResponse {
  server.requireMember(request);
  const storageKey = keySegments.join("/");
  const content = server.objects.get(storageKey);
  if (content === undefined) throw new ApiError(404, "not_found");
  return {
    status: 200,
    body: Uint8Array.from(Buffer.from(content)).buffer,
    contentType: getContentType(storageKey),
  };
}

export const photoRoutes: Route[] = [
  { method: "POST", path: "/photos", handleRequest: uploadImage },
  {
    method: "GET",
    path: "/photos/:shopId/:directory/:fileName",
    handleRequest: downloadImage,
  },
];
