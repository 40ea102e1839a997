import json
from collections.abc import Iterator
from contextlib import contextmanager

from tests.support.http_server import JsonRequestHandler, JsonServer


class GorushRequestHandler(JsonRequestHandler):
    def do_POST(self) -> None:  # noqa: N802 - http.server dispatches on this name.
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications = body["notifications"]
        self.server.authorization = self.headers["Authorization"]
        self.do_GET()


@contextmanager
def serve_gorush() -> Iterator[JsonServer]:
    """Serve a loopback relay that accepts a notification and records the request."""
    with JsonServer({"success": "ok", "counts": 1, "logs": []}) as server:
        server.RequestHandlerClass = GorushRequestHandler
        yield server
