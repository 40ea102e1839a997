from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from hoistbook.labour.models import LabourSource
from hoistbook.schemas import ApiModel, ShortText, Timestamp, TimestampInput
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

LabourMinutes = Annotated[int, Field(gt=0, le=60_000)]


class LabourEntryRecord(SyncedRecord):
    job_id: UUID
    member_id: UUID
    source: LabourSource
    started_at: Timestamp
    ended_at: Timestamp | None = Field(description="Null while the timer runs.")
    minutes: int = Field(description="Zero while the timer runs.")
    note: str | None


class LabourEntryFields(ApiModel):
    job_id: UUID
    member_id: UUID = Field(description="Who did the work.")
    started_at: TimestampInput
    minutes: LabourMinutes
    note: ShortText | None


class LabourEntryPatch(ApiModel):
    minutes: LabourMinutes | MISSING = MISSING
    note: ShortText | MISSING | None = MISSING


class TimerStartFields(ApiModel):
    job_id: UUID
    started_at: TimestampInput


class TimerStopFields(ApiModel):
    ended_at: TimestampInput


class CreateLabourEntry(BaseMutation):
    type: Literal["labourEntry.create"]
    fields: LabourEntryFields


class UpdateLabourEntry(BaseMutation):
    type: Literal["labourEntry.update"]
    fields: LabourEntryPatch


class StartTimer(BaseMutation):
    type: Literal["labourEntry.start"]
    fields: TimerStartFields


class StopTimer(BaseMutation):
    type: Literal["labourEntry.stop"]
    fields: TimerStopFields


class DeleteLabourEntry(BaseMutation):
    type: Literal["labourEntry.delete"]


class RestoreLabourEntry(BaseMutation):
    type: Literal["labourEntry.restore"]


LabourEntryMutation = (
    CreateLabourEntry
    | UpdateLabourEntry
    | StartTimer
    | StopTimer
    | DeleteLabourEntry
    | RestoreLabourEntry
)
