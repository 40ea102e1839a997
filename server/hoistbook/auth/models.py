from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    apple_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None]
    name: Mapped[str | None]
    created_at: Mapped[datetime]


class DeletedUser(Base):
    """A tombstone, which tells the user's other devices to erase their data.

    A missing `User` is not proof of deletion: a restored backup can lack one too.
    """

    __tablename__ = "deleted_users"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes its session token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInNonce(Base):
    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class BrowserSignIn(Base):
    """One run of Apple's browser flow. The callback sets `user_id` and `code_hash`."""

    __tablename__ = "browser_sign_ins"

    nonce: Mapped[str] = mapped_column(primary_key=True)
    state: Mapped[str]
    code_challenge: Mapped[str]
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE")
    )
    expires_at: Mapped[datetime]


class AppleRefreshToken(Base):
    """Deleting the user clears `user_id`, which marks the token for revocation."""

    __tablename__ = "apple_refresh_tokens"
    __table_args__ = (UniqueConstraint("user_id", "client_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    client_id: Mapped[str]
    ciphertext: Mapped[bytes]
