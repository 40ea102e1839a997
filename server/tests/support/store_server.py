"""Serves a fake store's API on a loopback port."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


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


class StoreServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), StoreRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests: list[StoreRequest] = []
        # When set, every request gets this status.
        self.failure_status: int | None = None

    def build_response(self, request: StoreRequest) -> tuple[int, dict]:
        raise NotImplementedError


@contextmanager
def serve_store(server: StoreServer) -> Iterator[StoreServer]:
    with server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
