/** Where a membership's images are kept on the device. */
import type { FilePath, FileStore } from "../../types/media";

/** Logos are kept out of the purgeable cache, because invoices need them offline. */
export function getMediaPath(memberId: string, storageKey: string): FilePath {
  const root = storageKey.includes("/logos/") ? "document" : "cache";
  return `${root}/media/${memberId}/${storageKey}`;
}

export function getUploadDirectory(memberId: string): FilePath {
  return `document/media/${memberId}/uploads`;
}

export function getUploadPath(memberId: string, photoId: string): FilePath {
  return `${getUploadDirectory(memberId)}/${photoId}.jpg`;
}

export async function deleteMemberMedia(
  fileStore: FileStore,
  memberId: string,
): Promise<void> {
  await fileStore.deleteDirectory(`cache/media/${memberId}`);
  await fileStore.deleteDirectory(`document/media/${memberId}`);
}
