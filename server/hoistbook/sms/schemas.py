from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from hoistbook.schemas import ApiModel, PhoneNumber, Text, Timestamp
from hoistbook.sms.models import (
    ConsentChange,
    SmsDirection,
    SmsFailureReason,
    SmsStatus,
)
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

# `max-messages` in deploy/kannel/kannel.conf must cover this many emoji.
MAX_REPLY_LENGTH = 1000


class SmsMessageRecord(SyncedRecord):
    customer_phone: str
    direction: SmsDirection
    body: str
    status: SmsStatus
    read: bool
    is_reminder: bool
    sent_at: Timestamp | None
    delivered_at: Timestamp | None
    failure_reason: SmsFailureReason | None
    consent_change: ConsentChange | None = Field(
        description="The latest one by `sentAt` is the customer's current choice."
    )


class BookingReminderRecord(SyncedRecord):
    occurrence_id: UUID
    status: SmsStatus
    reminder_sent_at: Timestamp | None


class SmsMessageFields(ApiModel):
    customer_phone: PhoneNumber
    body: Annotated[Text, Field(max_length=MAX_REPLY_LENGTH)]


class CreateSmsMessage(BaseMutation):
    type: Literal["smsMessage.create"]
    fields: SmsMessageFields


class MarkSmsMessageRead(BaseMutation):
    type: Literal["smsMessage.markRead"]


class RetrySmsMessage(BaseMutation):
    """Queues a failed message again. It has no effect on any other."""

    type: Literal["smsMessage.retry"]


SmsMessageMutation = CreateSmsMessage | MarkSmsMessageRead | RetrySmsMessage
