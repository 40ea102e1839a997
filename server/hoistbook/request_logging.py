"""Gives each request an id and one log entry."""

import logging
import re
import time
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hoistbook.logs import log_context

REQUEST_ID_HEADER = "X-Request-ID"
# A UUID with or without hyphens, so that a client cannot write free text to the log.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = logging.getLogger(__name__)


def get_route_name(scope: Scope) -> str:
    return getattr(scope.get("route"), "name", "unmatched")


def resolve_request_id(scope: Scope) -> str:
    """Return the reverse proxy's request id, or else a new one."""
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex


class RequestLoggingMiddleware:
    """Logs the route's name, because a path or query string can hold personal data."""

    def __init__(self, app: ASGIApp):
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = resolve_request_id(scope)
        scope["request_id"] = request_id
        # Not reset: uvicorn logs an unhandled exception later, in this request's task.
        log_context.set({"request_id": request_id})
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_message(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        finally:
            fields = {
                "method": scope["method"],
                "route": get_route_name(scope),
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra={"fields": fields})
