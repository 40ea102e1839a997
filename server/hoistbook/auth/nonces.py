"""Single-use nonces, which stop an identity token from being replayed."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from hoistbook.auth.models import SignInNonce
from hoistbook.errors import ApiError, ErrorCode

NONCE_LIFETIME = timedelta(minutes=10)


def issue_nonce(session: Session, *, now: datetime) -> str:
    session.execute(delete(SignInNonce).where(SignInNonce.expires_at <= now))
    value = secrets.token_urlsafe(32)
    session.add(SignInNonce(value=value, expires_at=now + NONCE_LIFETIME))
    return value


def consume_nonce(session: Session, *, value: str, now: datetime) -> None:
    consumed_value = session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.value == value, SignInNonce.expires_at > now)
        .returning(SignInNonce.value)
    )
    if consumed_value is None:
        message = "The nonce claim is unknown, expired or already used"
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message)
