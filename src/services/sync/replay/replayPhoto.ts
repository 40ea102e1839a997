import { getPhotoKey } from "../../../domain/storageKeys";
import type { MutationOf, Photo } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayPhoto(
  photo: Photo | null,
  mutation: MutationOf<"photo">,
  author: Author,
): Photo | null {
  switch (mutation.type) {
    case "photo.create":
      return (
        photo ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          storageKey: getPhotoKey(author.shopId, mutation.recordId),
          uploadState: "pending",
        }
      );
    case "photo.delete":
      return photo && { ...photo, deletedAt: mutation.updatedAt };
    case "photo.restore":
      return photo && { ...photo, deletedAt: null };
  }
}
