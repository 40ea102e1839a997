"""A session token names a user and a `DeviceSession`, whose row holds the expiry."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from hoistbook.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
AUDIENCE = "hoistbook-session"


@dataclass(frozen=True, kw_only=True)
class SessionClaims:
    device_session_id: UUID
    user_id: UUID


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_session_token(claims: SessionClaims, secret: SecretStr) -> str:
    payload = {
        "jti": str(claims.device_session_id),
        "sub": str(claims.user_id),
        "aud": AUDIENCE,
    }
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


# Safe to cache, because expiry and revocation are read from the database.
@lru_cache(maxsize=4096)
def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["jti", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Invalid session token") from error
    return SessionClaims(
        device_session_id=UUID(payload["jti"]), user_id=UUID(payload["sub"])
    )
