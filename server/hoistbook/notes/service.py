from uuid import UUID

from hoistbook.jobs.guards import (
    get_editable_job,
    get_editable_line,
    require_author_or_role,
)
from hoistbook.members.models import Role
from hoistbook.notes.models import Note
from hoistbook.notes.schemas import (
    CreateNote,
    DeleteNote,
    NoteFields,
    NoteMutation,
    NotePatch,
    RestoreNote,
    UpdateNote,
)
from hoistbook.sync.transaction import ShopTransaction


def apply_note_mutation(transaction: ShopTransaction, mutation: NoteMutation) -> None:
    note_id = mutation.record_id
    match mutation:
        case CreateNote():
            create_note(transaction, note_id, mutation.fields)
        case UpdateNote():
            update_note(transaction, note_id, mutation.fields)
        case DeleteNote():
            transaction.delete_record(get_deletable_note(transaction, note_id))
        case RestoreNote():
            transaction.restore_record(get_deletable_note(transaction, note_id))


def create_note(
    transaction: ShopTransaction, note_id: UUID, fields: NoteFields
) -> None:
    get_editable_job(transaction, fields.job_id)
    note = Note(id=note_id, member_id=transaction.actor_id, **fields.dump_fields())
    transaction.add_record(note)


def update_note(transaction: ShopTransaction, note_id: UUID, patch: NotePatch) -> None:
    note = get_editable_line(transaction, Note, note_id)
    require_author_or_role(transaction, note, Role.ADMIN)
    transaction.patch_record(note, patch.dump_fields())


def get_deletable_note(transaction: ShopTransaction, note_id: UUID) -> Note:
    note = get_editable_line(transaction, Note, note_id, include_deleted=True)
    require_author_or_role(transaction, note, Role.ADMIN)
    return note
