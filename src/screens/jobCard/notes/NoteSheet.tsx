import { object } from "yup";

import { TextField } from "../../../components/form/TextField";
import { FormSheet } from "../../../components/sheet/FormSheet";
import { longTextSchema } from "../../../domain/fieldSchemas";
import { useDeleteLine } from "../../../hooks/useDeleteLine";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useNoteActions } from "../../../hooks/useNotes";
import type { Note } from "../../../types/api";

const noteSchema = object({
  body: longTextSchema.required("Write the note first."),
});

export function NoteSheet({
  jobId,
  note,
  onClose,
}: {
  jobId: string;
  note?: Note;
  onClose(): void;
}) {
  const { addNote, updateNote } = useNoteActions();
  const deleteLine = useDeleteLine("note", "Note deleted");
  const form = useDraftForm({
    draftKey: note ? `note/${note.id}` : `note/new/${jobId}`,
    initialValues: { body: note?.body ?? "" },
    schema: noteSchema,
    async onSubmit({ body }, changes) {
      if (!note) await addNote({ jobId, body });
      else if (changes) await updateNote(note.id, { body });
    },
  });
  return (
    <FormSheet
      title={note ? "Edit note" : "Add note"}
      form={form}
      submitLabel={note ? "Save" : "Add note"}
      deleteAction={
        note && { label: "Delete note", onDelete: () => deleteLine(note.id) }
      }
      onClose={onClose}
    >
      <TextField
        name="body"
        label="Note"
        hint="For the team only. Customers never see notes."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
