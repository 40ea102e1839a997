import { selectIsPending, selectJsonValues } from "./database/expressions";
import { getUploadDirectory } from "./media/mediaPaths";
import type { ShopServices } from "./shopServices";

/**
 * Counts the photo files that this device has yet to upload. It omits a photo whose
 * record is still queued, which the sync status already counts.
 */
export async function countPendingUploads({
  adapters,
  database,
  memberId,
}: ShopServices): Promise<number> {
  const fileNames = await adapters.fileStore.listFileNames(
    getUploadDirectory(memberId),
  );
  const photoIds = fileNames.map((fileName) => fileName.replace(".jpg", ""));
  const photos = await database
    .selectFrom("photos")
    .select(selectIsPending("photos.id"))
    .where("id", "in", selectJsonValues(photoIds))
    .where("uploadState", "=", "pending")
    .where("deletedAt", "is", null)
    .execute();
  return photos.filter(({ isPending }) => !isPending).length;
}
