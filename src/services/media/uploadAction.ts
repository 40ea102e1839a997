import { selectIsPending } from "../database/expressions";
import type { Database } from "../database/schema";

/** How long a deleted photo's file is kept, in case the photo is restored. */
const DELETED_FILE_RETENTION_MS = 24 * 60 * 60 * 1000;

type UploadAction = "upload" | "keep" | "delete";

/** Decides what the upload queue does with the file of `photoId`. */
export function chooseUploadAction(
  database: Database,
  photoId: string,
  nowMs: number,
): Promise<UploadAction> {
  // One transaction, so that a retry or reset cannot fall between the reads.
  return database.transaction().execute(async (transaction) => {
    const photo = await transaction
      .selectFrom("photos")
      .select(["uploadState", "deletedAt", selectIsPending("photos.id")])
      .where("id", "=", photoId)
      .executeTakeFirst();
    if (!photo) {
      return (await isRecordRecoverable(transaction, photoId))
        ? "keep"
        : "delete";
    }
    if (photo.uploadState === "uploaded") return "delete";
    if (photo.deletedAt) {
      const ageMs = nowMs - Date.parse(photo.deletedAt);
      return ageMs > DELETED_FILE_RETENTION_MS ? "delete" : "keep";
    }
    return photo.isPending || photo.uploadState === "failed"
      ? "keep"
      : "upload";
  });
}

/** An absent record can still arrive from a full sync, or from a retried mutation. */
async function isRecordRecoverable(
  transaction: Database,
  photoId: string,
): Promise<boolean> {
  const { isInitialSyncComplete } = await transaction
    .selectFrom("syncState")
    .select("isInitialSyncComplete")
    .executeTakeFirstOrThrow();
  const rejections = await transaction
    .selectFrom("rejectedMutations")
    .select("mutation")
    .execute();
  return (
    !isInitialSyncComplete ||
    rejections.some(({ mutation }) => mutation.recordId === photoId)
  );
}
