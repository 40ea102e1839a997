from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.adapters.push_sender import PushPlatform
from hoistbook.auth.models import DeviceSession
from hoistbook.database import Base
from hoistbook.members.models import Role


class PushToken(Base):
    """A member's token on one device. Deleting its session, at sign-out, deletes it."""

    __tablename__ = "push_tokens"
    __table_args__ = (
        ForeignKeyConstraint(
            ["shop_id", "member_id"],
            ["members.shop_id", "members.id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(index=True)
    member_id: Mapped[UUID]
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), unique=True
    )
    platform: Mapped[PushPlatform]
    value: Mapped[str] = mapped_column(unique=True)


class QueuedNotification(Base):
    """An outbox row for one device. It is deleted once sent, or with its token."""

    __tablename__ = "notification_outbox"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    push_token_id: Mapped[UUID] = mapped_column(
        ForeignKey(PushToken.id, ondelete="CASCADE"), index=True
    )
    # Checked again when sending, in case the recipient has since been demoted.
    required_role: Mapped[Role]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
