"""A loopback server that follows Apple's documented token and revocation endpoints."""

import json
import secrets
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from hoistbook.adapters.apple_oauth import AppleSettings
from tests.support.apple import FakeAppleIssuer
from tests.support.http_server import LoopbackServer


class AppleRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self) -> None:
        content = self.rfile.read(int(self.headers["Content-Length"])).decode()
        status, body = self.server.handle_form(self.path, dict(parse_qsl(content)))
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode() if body else b"")


class FakeAppleServer(LoopbackServer):
    def __init__(self, settings: AppleSettings, issuer: FakeAppleIssuer):
        super().__init__(AppleRequestHandler)
        self.is_available = True
        self.client_ids_by_refresh_token: dict[str, str] = {}
        self._settings = settings
        self._issuer = issuer
        self._subjects_by_grant: dict[tuple[str, str, str | None], str] = {}

    def issue_code(
        self, *, subject: str, client_id: str, redirect_uri: str | None = None
    ) -> str:
        code = secrets.token_urlsafe()
        self._subjects_by_grant[code, client_id, redirect_uri] = subject
        return code

    def authorize_user(self, query: dict[str, str], *, subject: str) -> dict[str, str]:
        """Return the form that Apple's page posts after `subject` signs in."""
        code = self.issue_code(
            subject=subject,
            client_id=query["client_id"],
            redirect_uri=query["redirect_uri"],
        )
        id_token = self._issuer.sign_token(
            sub=subject, aud=query["client_id"], nonce=query["nonce"]
        )
        return {"code": code, "id_token": id_token, "state": query["state"]}

    def handle_form(self, path: str, form: dict[str, str]) -> tuple[int, dict | None]:
        if not self.is_available:
            return 503, None
        if not self._is_valid_client(form):
            return 400, {"error": "invalid_client"}
        handlers = {
            "/auth/token": self._redeem_code,
            "/auth/revoke": self._revoke_token,
        }
        return handlers[path](form)

    def _is_valid_client(self, form: dict[str, str]) -> bool:
        pem = self._settings.apple_private_key_path.read_bytes()
        try:
            token = jwt.decode_complete(
                form["client_secret"],
                jwt.Key.load(load_pem_private_key(pem, None).public_key(), "ES256"),
                algorithms=["ES256"],
                audience="https://appleid.apple.com",
                issuer=self._settings.apple_team_id,
                subject=form["client_id"],
                # The client signs with the fake clock's time.
                options={"verify_iat": False, "verify_exp": False},
            )
        except jwt.InvalidTokenError:
            return False
        return token["header"]["kid"] == self._settings.apple_key_id

    def _redeem_code(self, form: dict[str, str]) -> tuple[int, dict]:
        grant = (form.get("code"), form["client_id"], form.get("redirect_uri"))
        subject = self._subjects_by_grant.pop(grant, None)
        if subject is None or form["grant_type"] != "authorization_code":
            return 400, {"error": "invalid_grant"}
        refresh_token = secrets.token_urlsafe()
        self.client_ids_by_refresh_token[refresh_token] = form["client_id"]
        id_token = self._issuer.sign_token(sub=subject, aud=form["client_id"])
        return 200, {"refresh_token": refresh_token, "id_token": id_token}

    def _revoke_token(self, form: dict[str, str]) -> tuple[int, dict | None]:
        if self.client_ids_by_refresh_token.get(form["token"]) != form["client_id"]:
            return 400, {"error": "invalid_grant"}
        del self.client_ids_by_refresh_token[form["token"]]
        return 200, None
