from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.auth.models import User
from hoistbook.mail.models import MailOwner


class Role(StrEnum):
    """In ascending order: each role includes the permissions of those before it."""

    MECHANIC = auto()
    FRONT_DESK = auto()
    ADMIN = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Member(MailOwner):
    __tablename__ = "members"
    __table_args__ = (
        Index(
            "uq_members_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    email: Mapped[str | None] = mapped_column(index=True)
    invite_code_hash: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    last_synced_at: Mapped[datetime | None]
