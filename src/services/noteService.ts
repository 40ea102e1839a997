import type { Note, Schemas } from "../types/api";
import { selectIsPending, type WithPendingState } from "./database/expressions";
import type { ShopServices } from "./shopServices";

export function listNotes(
  { database }: ShopServices,
  jobId: string,
): Promise<WithPendingState<Note>[]> {
  return database
    .selectFrom("notes")
    .selectAll()
    .select(selectIsPending("notes.id"))
    .where("jobId", "=", jobId)
    .where("deletedAt", "is", null)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

export function addNote(
  { replica, adapters }: ShopServices,
  fields: Schemas["NoteFields"],
): Promise<void> {
  const recordId = adapters.device.generateUuid();
  return replica.enqueueMutations({ type: "note.create", recordId, fields });
}

export function updateNote(
  { replica }: ShopServices,
  recordId: string,
  fields: Schemas["NotePatch"],
): Promise<void> {
  return replica.enqueueMutations({ type: "note.update", recordId, fields });
}
