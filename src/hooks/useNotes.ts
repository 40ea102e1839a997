import type { UseQueryResult } from "@tanstack/react-query";

import type { WithPendingState } from "../services/database/expressions";
import { addNote, listNotes, updateNote } from "../services/noteService";
import type { Note } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

export function useNotes(
  jobId: string,
): UseQueryResult<WithPendingState<Note>[]> {
  return useLocalQuery({
    queryKey: ["notes", jobId],
    tableNames: ["notes"],
    queryFn: (services) => listNotes(services, jobId),
  });
}

interface NoteActions {
  addNote: Bound<typeof addNote>;
  updateNote: Bound<typeof updateNote>;
}

export function useNoteActions(): NoteActions {
  return {
    addNote: useServiceFunction(addNote),
    updateNote: useServiceFunction(updateNote),
  };
}
