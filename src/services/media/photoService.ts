import { validateImageSize } from "../../domain/imageLimits";
import { getThumbnailKey } from "../../domain/storageKeys";
import type { Photo } from "../../types/api";
import type { LocalImage } from "../../types/media";
import type { ShopServices } from "../shopServices";
import { getMediaPath, getUploadPath } from "./mediaPaths";
import { resolveMediaUri } from "./mediaService";

export type PhotoSize = "thumbnail" | "full";

export function listPhotos(
  { database }: ShopServices,
  jobId: string,
): Promise<Photo[]> {
  return database
    .selectFrom("photos")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** Deletes the file at `temporaryUri`, and resolves to the new photo's id. It needs no connection. */
export async function addPhoto(
  { adapters, clock, photoUploads }: ShopServices,
  jobId: string,
  temporaryUri: string,
): Promise<string> {
  const takenAt = new Date(clock.getTimeMs()).toISOString();
  try {
    return await photoUploads.enqueuePhoto(temporaryUri, { jobId, takenAt });
  } finally {
    await adapters.fileStore.deleteTemporaryFile(temporaryUri);
  }
}

export async function addLibraryPhoto(
  services: ShopServices,
  jobId: string,
  image: LocalImage,
): Promise<string> {
  try {
    validateImageSize(image);
  } catch (error) {
    await services.adapters.fileStore.deleteTemporaryFile(image.uri);
    throw error;
  }
  return addPhoto(services, jobId, image.uri);
}

export function retryPhotoUpload(
  { photoUploads }: ShopServices,
  photoId: string,
): Promise<void> {
  return photoUploads.uploadPhoto(photoId);
}

/** Resolves to a local file URI, or null while only another device has the file. */
export async function resolvePhotoUri(
  services: ShopServices,
  photo: Photo,
  size: PhotoSize,
): Promise<string | null> {
  const { adapters, memberId } = services;
  if (photo.uploadState !== "uploaded") {
    return adapters.fileStore.findUri(getUploadPath(memberId, photo.id));
  }
  const fullSizeUri = await adapters.fileStore.findUri(
    getMediaPath(memberId, photo.storageKey),
  );
  const storageKey =
    size === "full"
      ? photo.storageKey
      : getThumbnailKey(photo.shopId, photo.id);
  return fullSizeUri ?? resolveMediaUri(services, storageKey);
}
