/** The content of a storage key never changes, so a cached file is never stale. */
import {
  LOGO_RESIZE_OPTIONS,
  validateImageSize,
} from "../../domain/imageLimits";
import { getContentType } from "../../domain/storageKeys";
import type { LocalImage } from "../../types/media";
import { downloadImage, uploadImage } from "../api/mediaApi";
import type { ShopServices } from "../shopServices";
import { getMediaPath } from "./mediaPaths";

/** Resolves to a local file URI. Only the first call for a key needs a connection. */
export async function resolveMediaUri(
  { adapters: { fileStore }, http, memberId }: ShopServices,
  storageKey: string,
): Promise<string> {
  const path = getMediaPath(memberId, storageKey);
  const cachedUri = await fileStore.findUri(path);
  return (
    cachedUri ??
    fileStore.writeBytes(path, await downloadImage(http, storageKey))
  );
}

/** Resolves to a base64 data URI, for HTML that cannot load local files. */
export async function resolveMediaDataUri(
  services: ShopServices,
  storageKey: string,
): Promise<string> {
  await resolveMediaUri(services, storageKey);
  const base64 = await services.adapters.fileStore.readBase64(
    getMediaPath(services.memberId, storageKey),
  );
  return `data:${getContentType(storageKey)};base64,${base64}`;
}

async function resizeAndUploadLogo(
  { adapters: { fileStore, images }, http, memberId }: ShopServices,
  image: LocalImage,
): Promise<string> {
  validateImageSize(image);
  const uri = await images.resizeImage(image.uri, LOGO_RESIZE_OPTIONS);
  try {
    const file = await fileStore.createFormPart(uri);
    const storageKey = await uploadImage(http, { kind: "logo" }, file);
    await fileStore.copyFile(uri, getMediaPath(memberId, storageKey));
    return storageKey;
  } finally {
    await fileStore.deleteTemporaryFile(uri);
  }
}

/** Resolves to the key to save as the shop's `logoKey`. Deletes the temporary file of `image`. */
export async function uploadLogo(
  services: ShopServices,
  image: LocalImage,
): Promise<string> {
  try {
    return await resizeAndUploadLogo(services, image);
  } finally {
    await services.adapters.fileStore.deleteTemporaryFile(image.uri);
  }
}
