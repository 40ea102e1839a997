"""Serves a fake store's API on a loopback port."""

import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler

from tests.support.http_server import LoopbackServer


@dataclass(frozen=True)
class StoreRequest:
    method: str
    path: str
    bearer_token: str
    body: str


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        request = StoreRequest(
            method=self.command,
            path=self.path,
            bearer_token=self.headers.get("Authorization", "").removeprefix("Bearer "),
            body=self.rfile.read(int(self.headers.get("Content-Length", 0))).decode(),
        )
        self.server.requests.append(request)
        if self.server.failure_status:
            status, body = self.server.failure_status, {}
        else:
            status, body = self.server.build_response(request)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self) -> None:
        self.do_GET()


class StoreServer(LoopbackServer):
    def __init__(self):
        super().__init__(StoreRequestHandler)
        self.requests: list[StoreRequest] = []
        # When set, every request gets this status.
        self.failure_status: int | None = None

    def build_response(self, request: StoreRequest) -> tuple[int, dict]:
        raise NotImplementedError
