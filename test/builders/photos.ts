import { getPhotoKey } from "../../src/domain/storageKeys";
import type { Job, Photo } from "../../src/types/api";
import type { LocalImage } from "../../src/types/media";
import { buildLineFields } from "./jobLines";

/** A photo by `MEMBERS.mechanic` whose file has not been uploaded. */
export function buildPhoto(job: Job, overrides: Partial<Photo> = {}): Photo {
  const fields = buildLineFields(job);
  return {
    ...fields,
    storageKey: getPhotoKey(fields.shopId, fields.id),
    uploadState: "pending",
    takenAt: fields.createdAt,
    ...overrides,
  };
}

export function buildLocalImage(
  overrides: Partial<LocalImage> = {},
): LocalImage {
  return {
    uri: "file:///library.jpg",
    width: 4000,
    height: 3000,
    byteCount: 3_000_000,
    ...overrides,
  };
}
