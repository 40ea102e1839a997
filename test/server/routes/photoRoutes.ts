import { v5 as deriveUuid } from "uuid";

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

function uploadLogo(
  server: FakeServer,
  request: FakeRequest,
  content: string,
): string {
  const { shopId } = server.requireRole(request, "admin");
  if (server.records.requireRecord("shops", shopId).plan !== "pro")
    throw new ApiError(402, "pro_plan_required");
  const storageKey = `${shopId}/logos/${deriveUuid(content, shopId)}.png`;
  server.objects.set(storageKey, content);
  return storageKey;
}

/** Any content but an empty file counts as an image. */
function uploadPhoto(
  server: FakeServer,
  request: FakeRequest,
  photoId: string,
  content: string,
): string {
  const member = server.requireMember(request);
  const photo = server.records.requireRecord("photos", photoId);
  if (photo.createdBy !== member.id) throw new ApiError(403, "forbidden");
  if (photo.uploadState === "uploaded") return photo.storageKey;
  const rejectionCode = content ? server.uploadRejectionCode : "invalid_image";
  if (rejectionCode) {
    server.records.saveRecord("photos", { ...photo, uploadState: "failed" });
    throw new ApiError(415, rejectionCode);
  }
  savePhotoFile(server, photo, content);
  return photo.storageKey;
}

function uploadImage(server: FakeServer, request: FakeRequest): FakeResponse {
  const form = request.body as Map<string, string>;
  const content = String(form.get("file"));
  const storageKey =
    form.get("kind") === "logo"
      ? uploadLogo(server, request, content)
      : uploadPhoto(server, request, String(form.get("photoId")), content);
  return { status: 200, body: { storageKey } };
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
