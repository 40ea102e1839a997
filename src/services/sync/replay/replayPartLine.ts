import type { MutationOf, PartLine } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayPartLine(
  line: PartLine | null,
  mutation: MutationOf<"partLine">,
  author: Author,
): PartLine | null {
  switch (mutation.type) {
    case "partLine.create":
      return (
        line ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          addedBy: author.memberId,
        }
      );
    case "partLine.update":
      return line && { ...line, ...mutation.fields };
    case "partLine.delete":
      return line && { ...line, deletedAt: mutation.updatedAt };
    case "partLine.restore":
      return line && { ...line, deletedAt: null };
  }
}
