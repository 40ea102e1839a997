from typing import Literal
from uuid import UUID

from pydantic import MISSING, Field

from hoistbook.jobs.models import JobStatus
from hoistbook.schemas import ApiModel, DecimalText, LongText, Odometer, Timestamp
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord


class Totals(ApiModel):
    parts: DecimalText
    labour: DecimalText
    subtotal: DecimalText
    tax: DecimalText
    total: DecimalText


class JobRecord(SyncedRecord):
    vehicle_id: UUID
    customer_id: UUID
    assigned_member_id: UUID | None
    description: str
    odometer: int | None
    status: JobStatus
    completed_at: Timestamp | None
    invoice_no: str | None
    invoiced_at: Timestamp | None
    locked_totals: Totals | None
    version: int = Field(description="Rises when the job or any of its lines changes.")


class JobFields(ApiModel):
    vehicle_id: UUID
    customer_id: UUID
    assigned_member_id: UUID | None
    description: LongText
    odometer: Odometer | None


class JobPatch(ApiModel):
    assigned_member_id: UUID | MISSING | None = MISSING
    description: LongText | MISSING = MISSING
    odometer: Odometer | MISSING | None = MISSING


class CreateJob(BaseMutation):
    type: Literal["job.create"]
    fields: JobFields


class UpdateJob(BaseMutation):
    type: Literal["job.update"]
    fields: JobPatch


class CompleteJob(BaseMutation):
    type: Literal["job.complete"]


class ReopenJob(BaseMutation):
    type: Literal["job.reopen"]


class DeleteJob(BaseMutation):
    type: Literal["job.delete"]


JobMutation = CreateJob | UpdateJob | CompleteJob | ReopenJob | DeleteJob
