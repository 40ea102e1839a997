import type { MutationOf, Note } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayNote(
  note: Note | null,
  mutation: MutationOf<"note">,
  author: Author,
): Note | null {
  switch (mutation.type) {
    case "note.create":
      return (
        note ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          memberId: author.memberId,
        }
      );
    case "note.update":
      return note && { ...note, ...mutation.fields };
    case "note.delete":
      return note && { ...note, deletedAt: mutation.updatedAt };
    case "note.restore":
      return note && { ...note, deletedAt: null };
  }
}
