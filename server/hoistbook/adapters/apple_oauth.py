"""Apple's OAuth endpoints: browser authorisation, code exchange and revocation."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Literal, Protocol
from urllib.parse import quote, urlencode

import httpx2
import jwt
from pydantic import BaseModel, Field, FilePath

from hoistbook.adapters.apple_identity import APPLE_ISSUER
from hoistbook.clock import Clock
from hoistbook.settings import EnvironmentSettings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
TIMEOUT_SECONDS = 5

SignInFlow = Literal["native", "browser"]


class AppleSettings(EnvironmentSettings):
    apple_bundle_id: str
    apple_services_id: str
    apple_redirect_url: str = Field(pattern=r"^https://")
    apple_team_id: str
    apple_key_id: str
    apple_private_key_path: FilePath


@dataclass(frozen=True, kw_only=True)
class AppleGrant:
    subject: str
    client_id: str
    refresh_token: str = field(repr=False)


class AppleOAuthError(Exception):
    """Apple was unreachable or refused the request."""


class AppleOAuth(Protocol):
    def build_authorization_url(self, *, state: str, nonce: str) -> str: ...

    def exchange_code(self, code: str, *, flow: SignInFlow) -> AppleGrant:
        """Redeem an authorisation code, or raise `AppleOAuthError`."""

    def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        """Raise `AppleOAuthError` unless `refresh_token` is now invalid."""


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class AppleOAuthClient:
    def __init__(self, settings: AppleSettings, *, base_url: str, clock: Clock):
        self._settings = settings
        self._base_url = base_url
        self._clock = clock
        self._key = jwt.Key.load(settings.apple_private_key_path.read_text(), "ES256")

    def build_authorization_url(self, *, state: str, nonce: str) -> str:
        query = {
            "client_id": self._settings.apple_services_id,
            "redirect_uri": self._settings.apple_redirect_url,
            "response_type": "code id_token",
            "response_mode": "form_post",
            "scope": "name email",
            "state": state,
            "nonce": nonce,
        }
        # Apple requires %20 for a space, where the default encoder writes a plus.
        return f"{self._base_url}/auth/authorize?{urlencode(query, quote_via=quote)}"

    def exchange_code(self, code: str, *, flow: SignInFlow) -> AppleGrant:
        client_id = self._settings.apple_bundle_id
        form = {"grant_type": "authorization_code", "code": code}
        if flow == "browser":
            client_id = self._settings.apple_services_id
            form["redirect_uri"] = self._settings.apple_redirect_url
        response = self._post_form("/auth/token", form, client_id=client_id)
        require_success(response)
        try:
            body = TokenResponse.model_validate_json(response.content)
            # It comes straight from Apple over TLS (OpenID Connect Core 3.1.3.7).
            claims = jwt.decode(body.id_token, options={"verify_signature": False})
        except (jwt.PyJWTError, ValueError):
            # The cause would quote the tokens in a traceback.
            raise AppleOAuthError("/auth/token returned a malformed body") from None
        return AppleGrant(
            subject=claims["sub"], client_id=client_id, refresh_token=body.refresh_token
        )

    def revoke_token(self, refresh_token: str, *, client_id: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = self._post_form("/auth/revoke", form, client_id=client_id)
        if find_error_code(response) != "invalid_grant":
            require_success(response)

    def _post_form(
        self, path: str, form: dict[str, str], *, client_id: str
    ) -> httpx2.Response:
        client_secret = self._sign_client_secret(client_id)
        try:
            return httpx2.post(
                f"{self._base_url}{path}",
                data={**form, "client_id": client_id, "client_secret": client_secret},
                timeout=TIMEOUT_SECONDS,
            )
        except httpx2.HTTPError as error:
            raise AppleOAuthError(f"POST {path} failed: {error}") from error

    def _sign_client_secret(self, client_id: str) -> str:
        now = self._clock()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self._settings.apple_key_id}
        return jwt.encode(claims, self._key, "ES256", headers)


def find_error_code(response: httpx2.Response) -> str | None:
    try:
        return str(response.json()["error"])
    except (KeyError, TypeError, ValueError):
        return None


def require_success(response: httpx2.Response) -> None:
    if not response.is_success:
        outcome = f"status={response.status_code} error={find_error_code(response)}"
        raise AppleOAuthError(f"{response.url.path} returned {outcome}")
