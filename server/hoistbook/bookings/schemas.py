from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from hoistbook.bookings.recurrence import parse_recurrence_rule
from hoistbook.jobs.schemas import JobFields
from hoistbook.schemas import ApiModel, LongText, Timestamp, TimestampInput
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

MAX_DURATION_MINUTES = 7 * 24 * 60


def validate_recurrence_rule(rule: str) -> str:
    parse_recurrence_rule(rule)
    return rule


DurationMinutes = Annotated[int, Field(gt=0, le=MAX_DURATION_MINUTES)]
RecurrenceRule = Annotated[str, AfterValidator(validate_recurrence_rule)]


class BookingRecord(SyncedRecord):
    vehicle_id: UUID | None
    customer_id: UUID | None
    member_id: UUID | None
    start: Timestamp
    duration_min: int
    notes: str | None
    recurrence_rule: str | None
    series_id: UUID | None
    original_date: date | None
    job_id: UUID | None
    reminder_sent_at: Timestamp | None


class OccurrenceFields(ApiModel):
    vehicle_id: UUID | None
    customer_id: UUID | None
    member_id: UUID | None
    start: TimestampInput
    duration_min: DurationMinutes
    notes: LongText | None


class BookingFields(OccurrenceFields):
    recurrence_rule: RecurrenceRule | None


class DetachedBookingFields(OccurrenceFields):
    series_id: UUID
    original_date: date


class BookingPatch(ApiModel):
    vehicle_id: UUID | MISSING | None = MISSING
    customer_id: UUID | MISSING | None = MISSING
    member_id: UUID | MISSING | None = MISSING
    start: TimestampInput | MISSING = MISSING
    duration_min: DurationMinutes | MISSING = MISSING
    notes: LongText | MISSING | None = MISSING
    recurrence_rule: RecurrenceRule | MISSING | None = MISSING


class JobLinkFields(ApiModel):
    job_id: UUID


class CreateBooking(BaseMutation):
    type: Literal["booking.create"]
    fields: BookingFields
    # The occurrence that becomes the first of this series, and keeps its reminder.
    replaced_occurrence_id: UUID | None = None


class DetachBooking(BaseMutation):
    """Gives an occurrence its own record, unless another device already has."""

    type: Literal["booking.detach"]
    fields: DetachedBookingFields


class UpdateBooking(BaseMutation):
    type: Literal["booking.update"]
    fields: BookingPatch


class DeleteBooking(BaseMutation):
    type: Literal["booking.delete"]


class RestoreBooking(BaseMutation):
    type: Literal["booking.restore"]


class LinkBookingToJob(BaseMutation):
    type: Literal["booking.linkJob"]
    fields: JobLinkFields


class CreateBookingJob(BaseMutation):
    """Creates a booking's job, unless another device already has."""

    type: Literal["bookingJob.create"]
    fields: JobFields


BookingMutation = (
    CreateBooking
    | DetachBooking
    | UpdateBooking
    | DeleteBooking
    | RestoreBooking
    | LinkBookingToJob
    | CreateBookingJob
)
