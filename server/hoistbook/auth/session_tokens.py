"""A session token only names a `DeviceSession`; that row holds the expiry."""

from uuid import UUID

import jwt
from pydantic import SecretStr

from hoistbook.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
AUDIENCE = "hoistbook-session"


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_session_token(device_session_id: UUID, secret: SecretStr) -> str:
    claims = {"jti": str(device_session_id), "aud": AUDIENCE}
    return jwt.encode(claims, load_signing_key(secret), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Invalid session token") from error
    return UUID(claims["jti"])
