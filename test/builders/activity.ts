import { randomUUID } from "node:crypto";

import type { ActivityEntry } from "../../src/types/api";
import { getTimestamp } from "../clock";
import { MEMBERS } from "./members";

export function buildActivityEntry(
  action: string,
  details: ActivityEntry["details"] = {},
): ActivityEntry {
  return {
    id: randomUUID(),
    actorId: MEMBERS.mechanic.id,
    action,
    changedAt: getTimestamp(),
    details,
  };
}

export function buildNoteActivity(entryCount: number): ActivityEntry[] {
  return Array.from({ length: entryCount }, () =>
    buildActivityEntry("note.create"),
  );
}
