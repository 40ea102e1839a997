import { addNote, updateNote } from "../../../src/services/noteService";
import {
  type Action,
  toggleDeletion,
  withEditableJob,
  withRecord,
} from "./Action";

const writeNote = withEditableJob((job, { services, random }) =>
  addNote(services, { jobId: job.id, body: random.generateText() }),
);

const editNote = withRecord(
  "notes",
  ({ id }, { services, random }) =>
    updateNote(services, id, { body: random.generateText() }),
  (note, memberId) => note.memberId === memberId && !note.deletedAt,
);

export const NOTE_ACTIONS: Action[] = [
  { weight: 3, run: writeNote },
  { weight: 2, run: editNote },
  { weight: 2, run: toggleDeletion("notes", "note") },
];
