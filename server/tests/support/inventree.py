"""A loopback HTTPS server that answers as InvenTree's part list does."""

import json
import ssl
from datetime import UTC, datetime
from http.server import BaseHTTPRequestHandler
from pathlib import Path
from urllib.parse import parse_qsl, urlsplit

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.certificates import export_private_key
from tests.support.http_server import LoopbackServer

HOST = "parts.invalid"
API_KEY = "inv-valid-key"
API_KEY_WITHOUT_ROLE = "inv-key-without-role"


def write_certificate(path: Path) -> None:
    """Write a self-signed certificate for `HOST`, and its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={HOST}")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(HOST)]), False)
        .sign(key, hashes.SHA256())
    )
    certificate_pem = certificate.public_bytes(serialization.Encoding.PEM).decode()
    path.write_text(export_private_key(key) + certificate_pem)


def build_part(**overrides) -> dict:
    defaults = {
        "pk": 7,
        "name": "Oil filter",
        "description": "Spin-on",
        "IPN": "OF-1182",
        "active": True,
        "total_in_stock": 12.5,
        "pricing_min": 6.2,
        "pricing_max": None,
    }
    return defaults | overrides


def filter_parts(parts: list[dict], params: dict[str, str]) -> list[dict]:
    if "active" in params:
        parts = [
            part for part in parts if json.dumps(part["active"]) == params["active"]
        ]
    for term in params.get("search", "").lower().split():
        parts = [
            part
            for part in parts
            if term in "{name} {description} {IPN}".format(**part).lower()
        ]
    return parts


class PartListHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        self.server.request_hosts.append(self.headers["Host"])
        status, body = self.server.forced_response or self.build_response()
        self.send_response(status)
        self.send_header("Location", "/redirected")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def build_response(self) -> tuple[int, object]:
        url = urlsplit(self.path)
        if url.path != "/api/part/":
            return 404, {"detail": "API endpoint not found"}
        if self.headers["Authorization"] == f"Token {API_KEY_WITHOUT_ROLE}":
            return 403, {"detail": "You do not have permission to perform this action."}
        if self.headers["Authorization"] != f"Token {API_KEY}":
            return 401, {"detail": "Invalid token."}
        params = dict(parse_qsl(url.query))
        parts = filter_parts(self.server.parts, params)
        if "limit" not in params:
            return 200, parts
        results = parts[: int(params["limit"])]
        return 200, {"count": len(parts), "next": None, "results": results}


class InvenTreeServer(LoopbackServer):
    def __init__(self, certificate_path: Path):
        super().__init__(PartListHandler)
        ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        ssl_context.load_cert_chain(certificate_path)
        self.socket = ssl_context.wrap_socket(self.socket, server_side=True)
        self.url = f"https://{HOST}:{self.server_port}"
        self.parts = [build_part()]
        self.forced_response: tuple[int, object] | None = None
        self.request_hosts: list[str] = []
