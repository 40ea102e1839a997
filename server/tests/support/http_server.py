import json
from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


class JsonRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        self.server.request_paths.append(self.path)
        self.send_response(self.server.response_status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.response_body).encode())


class JsonServer(HTTPServer):
    """A loopback server that answers each GET with the response that a test sets."""

    def __init__(self, response_body: object):
        super().__init__(("127.0.0.1", 0), JsonRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.response_status = 200
        self.response_body = response_body
        self.request_paths: list[str] = []


@contextmanager
def serve_json(response_body: object) -> Iterator[JsonServer]:
    with JsonServer(response_body) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
