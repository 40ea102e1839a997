import type { UseQueryResult } from "@tanstack/react-query";

import type { WithPendingState } from "../services/database/expressions";
import { addNote, listNotes, updateNote } from "../services/noteService";
import type { Note } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { useServiceFunction } from "./useServiceFunction";

export function useNotes(
  jobId: string,
): UseQueryResult<WithPendingState<Note>[]> {
  return useLocalQuery({
    queryKey: ["notes", jobId],
    tableNames: ["notes"],
    queryFn: (services) => listNotes(services, jobId),
  });
}

export function useNoteActions() {
  return {
    addNote: useServiceFunction(addNote),
    updateNote: useServiceFunction(updateNote),
  };
}
