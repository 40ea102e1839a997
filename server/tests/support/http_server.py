import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from typing import Self

SHUTDOWN_POLL_SECONDS = 0.005


class JsonRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        self.server.request_paths.append(self.path)
        self.send_response(self.server.response_status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())


class LoopbackServer(HTTPServer):
    """Serves a free loopback port from a thread, for the length of a `with` block."""

    def __init__(self, handler_class: type[BaseHTTPRequestHandler]):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_port}"

    def __enter__(self) -> Self:
        Thread(target=self.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        return self

    def __exit__(self, *_: object) -> None:
        self.shutdown()
        self.server_close()


class JsonServer(LoopbackServer):
    """A loopback server that answers each GET with the response that a test sets."""

    def __init__(self, response_body: object):
        super().__init__(JsonRequestHandler)
        self.response_status = 200
        self.response_body = response_body
        self.request_paths: list[str] = []
