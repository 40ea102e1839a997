"""Verifies Sign in with Apple identity tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

import jwt

from hoistbook.errors import ApiError, ErrorCode

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_LEEWAY_SECONDS = 30


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str
    verified_email: str | None


class SigningKeySource(Protocol):
    def find_signing_key(self, key_id: str) -> jwt.PyJWK | None: ...


class AppleIdentityVerifier:
    def __init__(self, *, key_source: SigningKeySource, audiences: Sequence[str]):
        self._key_source = key_source
        self._audiences = audiences

    def verify_token(self, identity_token: str) -> AppleIdentity:
        """Check signature, issuer, audience and expiry. The caller checks the nonce."""
        try:
            claims = jwt.decode(
                identity_token,
                self._get_signing_key(identity_token),
                algorithms=["RS256"],
                issuer=APPLE_ISSUER,
                audience=self._audiences,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp", "iat", "sub", "nonce"]},
            )
        except jwt.InvalidTokenError as error:
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, str(error)) from error
        # Apple sends email_verified as either a Boolean or a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        email = claims.get("email") if is_email_verified else None
        return AppleIdentity(
            subject=claims["sub"],
            nonce=claims["nonce"],
            verified_email=email.lower() if email else None,
        )

    def _get_signing_key(self, identity_token: str) -> jwt.PyJWK:
        key_id = jwt.get_unverified_header(identity_token).get("kid", "")
        key = self._key_source.find_signing_key(key_id)
        if key is None:
            raise jwt.InvalidTokenError("The kid header names no known signing key")
        return key
