"""A session token only names a `DeviceSession`; that row holds the expiry."""

from uuid import UUID

import jwt
from pydantic import SecretStr

from hoistbook.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
AUDIENCE = "hoistbook-session"


def encode_session_token(device_session_id: UUID, secret: SecretStr) -> str:
    claims = {"jti": str(device_session_id), "aud": AUDIENCE}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Invalid session token") from error
    return UUID(claims["jti"])
