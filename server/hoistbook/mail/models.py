from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.sync.models import ShopScopedModel, SyncedModel


class MailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class MailOwner(SyncedModel):
    """A synced record on which the outbox reports the status of its latest mail."""

    __abstract__ = True

    mail_status: Mapped[MailStatus | None]


class QueuedMail(ShopScopedModel):
    """An outbox row. It is deleted, with its content, once sent or failed."""

    __tablename__ = "mail_outbox"

    owner_table_name: Mapped[str]
    # None once the owner has queued a newer mail.
    owner_id: Mapped[UUID | None]
    from_name: Mapped[str]
    mime_message: Mapped[bytes]
    queued_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
