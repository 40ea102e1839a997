import { addMinutes, calculateLabourMinutes } from "../../../domain/labour";
import type { LabourEntry, MutationOf, Schemas } from "../../../types/api";
import { type Author, createCommonFields } from "./recordFields";

export function replayLabourEntry(
  entry: LabourEntry | null,
  mutation: MutationOf<"labourEntry">,
  author: Author,
): LabourEntry | null {
  switch (mutation.type) {
    case "labourEntry.create":
      return (
        entry ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          source: "manual",
          endedAt: addMinutes(
            mutation.fields.startedAt,
            mutation.fields.minutes,
          ),
        }
      );
    case "labourEntry.start":
      return (
        entry ?? {
          ...createCommonFields(mutation, author),
          ...mutation.fields,
          source: "timer",
          memberId: author.memberId,
          endedAt: null,
          minutes: 0,
          note: null,
        }
      );
    case "labourEntry.stop":
      return entry && endTimer(entry, mutation.fields.endedAt);
    case "labourEntry.update":
      return entry && patchEntry(entry, mutation.fields);
    case "labourEntry.delete":
      return entry && deleteEntry(entry, mutation.updatedAt);
    case "labourEntry.restore":
      return entry && { ...entry, deletedAt: null };
  }
}

/** Of two stops, the earlier wins. */
function endTimer(entry: LabourEntry, endedAt: string): LabourEntry {
  if (entry.source !== "timer") return entry;
  if (entry.endedAt !== null && entry.endedAt <= endedAt) return entry;
  return {
    ...entry,
    endedAt,
    minutes: calculateLabourMinutes(entry.startedAt, endedAt),
  };
}

function patchEntry(
  entry: LabourEntry,
  patch: Schemas["LabourEntryPatch"],
): LabourEntry {
  if (patch.minutes === undefined) return { ...entry, ...patch };
  return {
    ...entry,
    ...patch,
    source: entry.source === "timer" ? "corrected" : entry.source,
    endedAt: addMinutes(entry.startedAt, patch.minutes),
  };
}

function deleteEntry(entry: LabourEntry, deletedAt: string): LabourEntry {
  const endedEntry =
    entry.endedAt === null ? endTimer(entry, deletedAt) : entry;
  return { ...endedEntry, deletedAt };
}
