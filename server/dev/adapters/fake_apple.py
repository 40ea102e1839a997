"""Issues identity tokens in Apple's format, signed by a key local to this process."""

from datetime import datetime, timedelta
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from hoistbook.adapters.apple_identity import APPLE_ISSUER
from hoistbook.adapters.apple_oauth import AppleGrant, SignInFlow

AUDIENCE = "app.hoistbook.dev"
KEY_ID = "development"
TOKEN_LIFETIME = timedelta(minutes=10)
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_identity_token(*, subject: str, email: str, nonce: str, now: datetime) -> str:
    claims = {
        "iss": APPLE_ISSUER,
        "aud": AUDIENCE,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
        "sub": subject,
        "nonce": nonce,
        "email": email,
        "email_verified": True,
    }
    return jwt.encode(claims, PRIVATE_KEY, algorithm="RS256", headers={"kid": KEY_ID})


class FakeAppleKeySource:
    def find_signing_key(self, key_id: str) -> jwt.PyJWK | None:
        if key_id != KEY_ID:
            return None
        return jwt.PyJWK(RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True))


class FakeAppleOAuth:
    """The login picker replaces both flows, and sends the subject as the code."""

    def build_authorization_url(self, *, state: str, nonce: str) -> str:
        return "https://apple.invalid/?" + urlencode({"state": state, "nonce": nonce})

    def exchange_code(self, code: str, *, flow: SignInFlow) -> AppleGrant:
        return AppleGrant(subject=code, client_id=AUDIENCE, refresh_token="unused")

    def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        pass
