from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base
from hoistbook.sync.models import SyncedModel, create_shop_reference


class SmsDirection(StrEnum):
    IN = auto()
    OUT = auto()


class SmsStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    RECEIVED = auto()


class SmsFailureReason(StrEnum):
    ADDON_DISABLED = auto()
    GATEWAY_UNAVAILABLE = auto()
    NO_SENDER_NUMBER = auto()
    OPTED_OUT = auto()
    REJECTED = auto()
    REMINDER_OUTDATED = auto()
    UNDELIVERED = auto()
    UNKNOWN_OUTCOME = auto()


class ConsentChange(StrEnum):
    OPT_IN = auto()
    OPT_OUT = auto()


class SmsMessage(SyncedModel):
    __tablename__ = "sms_messages"
    __table_args__ = (
        Index(None, "shop_id", "customer_phone"),
        Index(
            "ix_sms_messages_queued",
            "created_at",
            postgresql_where=text("status = 'queued'"),
        ),
    )

    customer_phone: Mapped[str]
    direction: Mapped[SmsDirection]
    body: Mapped[str]
    status: Mapped[SmsStatus]
    read: Mapped[bool]
    is_reminder: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    failure_reason: Mapped[SmsFailureReason | None]
    consent_change: Mapped[ConsentChange | None]
    # Set on a queued message while a worker is sending it.
    attempt_id: Mapped[UUID | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When to send a queued message or, if it has an `attempt_id`, to time it out.
    due_at: Mapped[datetime | None]


class BookingReminder(SyncedModel):
    """The claim on one occurrence, which may have no booking row of its own.

    It copies its message's status, because mechanics see bookings but no messages.
    """

    __tablename__ = "booking_reminders"
    __table_args__ = (
        create_shop_reference("sms_message_id", "sms_messages"),
        Index(None, "shop_id", "occurrence_id", unique=True),
        Index(None, "shop_id", "sms_message_id"),
    )

    occurrence_id: Mapped[UUID]
    # The start that the message announces.
    occurrence_start: Mapped[datetime]
    sms_message_id: Mapped[UUID]
    status: Mapped[SmsStatus]
    reminder_sent_at: Mapped[datetime | None]


class SenderAssignment(Base):
    """Gives one shop the messages between a sender number and a customer."""

    __tablename__ = "sms_sender_assignments"

    customer_phone: Mapped[str] = mapped_column(primary_key=True)
    sender_number: Mapped[str] = mapped_column(primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("sync_counters.shop_id", ondelete="CASCADE"), index=True
    )
