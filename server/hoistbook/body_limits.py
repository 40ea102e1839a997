"""Refuses an oversized request body before it is buffered.

FastAPI's own `max_body_size` responds in plain text. The app treats a response without
an error code as a network failure, and would resend the request indefinitely.
"""

from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hoistbook.errors import ErrorBody, ErrorCode
from hoistbook.invoices.emails import MAX_PDF_BYTE_COUNT
from hoistbook.photos.images import MAX_BYTE_COUNT as MAX_IMAGE_BYTE_COUNT
from hoistbook.request_logging import get_route_name

MAX_BODY_BYTE_COUNT = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024


@dataclass(frozen=True)
class BodyLimit:
    byte_count: int
    error_code: ErrorCode = ErrorCode.PAYLOAD_TOO_LARGE


DEFAULT_LIMIT = BodyLimit(MAX_BODY_BYTE_COUNT)
LIMITS_BY_ROUTE_NAME = {
    "send_invoice": BodyLimit(MAX_PDF_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT),
    "upload_image": BodyLimit(
        MAX_IMAGE_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT,
        ErrorCode.IMAGE_FILE_TOO_LARGE,
    ),
}


class BodyTooLargeError(HTTPException):
    """Not an `ApiError`, which FastAPI's body parser would convert to a 400."""

    def __init__(self, limit: BodyLimit) -> None:
        message = f"The request body exceeds the limit of {limit.byte_count} bytes"
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)
        self.body = ErrorBody(code=limit.error_code, message=message)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp):
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body_size(scope, receive)
        await self._app(scope, receive, send)


def limit_body_size(scope: Scope, receive: Receive) -> Receive:
    """Wrap `receive`, which is first called after routing has updated `scope`."""
    declared_byte_count = int(Headers(scope=scope).get("Content-Length", 0))
    received_byte_count = 0

    async def receive_message() -> Message:
        nonlocal received_byte_count
        limit = LIMITS_BY_ROUTE_NAME.get(get_route_name(scope), DEFAULT_LIMIT)
        if declared_byte_count > limit.byte_count:
            raise BodyTooLargeError(limit)
        message = await receive()
        # A chunked body has no Content-Length.
        received_byte_count += len(message.get("body", b""))
        if received_byte_count > limit.byte_count:
            raise BodyTooLargeError(limit)
        return message

    return receive_message
