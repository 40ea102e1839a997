/** The server derives the same keys; test/vectors/storage-keys.json pins both. */

export function getPhotoKey(shopId: string, photoId: string): string {
  return `${shopId}/photos/${photoId}.jpg`;
}

export function getThumbnailKey(shopId: string, photoId: string): string {
  return `${shopId}/thumbnails/${photoId}.jpg`;
}

export function getContentType(storageKey: string): string {
  return storageKey.endsWith(".png") ? "image/png" : "image/jpeg";
}
