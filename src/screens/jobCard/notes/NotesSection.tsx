import { memo } from "react";

import { QueryContent } from "../../../components/QueryContent";
import { SectionCard, SectionMessage } from "../../../components/SectionCard";
import { useNotes } from "../../../hooks/useNotes";
import type { SectionProps } from "../sectionProps";
import { NoteRow } from "./NoteRow";

export const NotesSection = memo(function NotesSection({
  jobId,
  isEditable,
  onOpenSheet,
}: SectionProps) {
  const query = useNotes(jobId);
  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {(notes) => (
        <SectionCard
          icon="create"
          title="Notes"
          summary={String(notes.length || "")}
          addAction={
            isEditable
              ? {
                  accessibilityLabel: "Add note",
                  onPress: () => onOpenSheet({ kind: "note" }),
                }
              : undefined
          }
        >
          {notes.length === 0 && (
            <SectionMessage>No notes on this job.</SectionMessage>
          )}
          {notes.map((note) => (
            <NoteRow
              key={note.id}
              note={note}
              isEditable={isEditable}
              onOpenSheet={onOpenSheet}
            />
          ))}
        </SectionCard>
      )}
    </QueryContent>
  );
});
