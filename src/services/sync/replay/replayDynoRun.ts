import { UNASSIGNED_RUN_NO } from "../../../domain/dyno";
import type { DynoRun, MutationOf } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayDynoRun(
  run: DynoRun | null,
  mutation: MutationOf<"dynoRun">,
  author: Author,
): DynoRun | null {
  switch (mutation.type) {
    case "dynoRun.create":
      return (
        run ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          runNo: UNASSIGNED_RUN_NO,
        }
      );
    case "dynoRun.update":
      return run && { ...run, ...mutation.fields };
    case "dynoRun.delete":
      return run && { ...run, deletedAt: mutation.updatedAt };
    case "dynoRun.restore":
      return run && { ...run, deletedAt: null };
  }
}
