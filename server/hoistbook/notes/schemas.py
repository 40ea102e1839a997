from typing import Literal
from uuid import UUID

from hoistbook.schemas import ApiModel, LongText
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord


class NoteRecord(SyncedRecord):
    job_id: UUID
    member_id: UUID
    body: str


class NoteFields(ApiModel):
    job_id: UUID
    body: LongText


class NotePatch(ApiModel):
    body: LongText


class CreateNote(BaseMutation):
    type: Literal["note.create"]
    fields: NoteFields


class UpdateNote(BaseMutation):
    type: Literal["note.update"]
    fields: NotePatch


class DeleteNote(BaseMutation):
    type: Literal["note.delete"]


class RestoreNote(BaseMutation):
    type: Literal["note.restore"]


NoteMutation = CreateNote | UpdateNote | DeleteNote | RestoreNote
