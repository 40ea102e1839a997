"""Generated signing keys, whose tokens go through the real identity verifier."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

BUNDLE_ID = "com.example.hoistbook"
SERVICES_ID = "com.example.hoistbook.browser"


class FakeAppleIssuer:
    """Signs identity tokens, and is the `SigningKeySource` for its own key."""

    def __init__(self, key_id: str = "test-key"):
        self._key_id = key_id
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwt.Key.load(private_key, "RS256")
        public_key = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
        self.public_jwk = {**public_key, "kid": key_id, "alg": "RS256", "use": "sig"}

    def find_signing_key(self, key_id: str) -> jwt.PyJWK | None:
        return jwt.PyJWK(self.public_jwk) if key_id == self._key_id else None

    def sign_token(self, **overrides) -> str:
        """Sign valid claims with `overrides` applied. None omits a claim."""
        # PyJWT checks iat and exp against the system clock.
        now = int(time.time())
        claims = {
            "iss": "https://appleid.apple.com",
            "aud": BUNDLE_ID,
            "iat": now,
            "exp": now + 600,
            "email": "dana@example.com",
            "email_verified": True,
        } | overrides
        payload = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode(payload, self._signing_key, "RS256", {"kid": self._key_id})
