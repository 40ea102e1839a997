from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message, Receive

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.photos.images import MAX_BYTE_COUNT

MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024
MAX_BODY_BYTE_COUNT = MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT


def validate_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTE_COUNT:
        message = f"body has byte_count={byte_count}; the limit is {MAX_BYTE_COUNT}"
        raise ApiError(ErrorCode.IMAGE_FILE_TOO_LARGE, message)


def limit_body_size(receive: Receive) -> Receive:
    """Count bytes as they arrive, because a chunked body has no Content-Length."""
    byte_count = 0

    async def receive_message() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        validate_body_size(byte_count)
        return message

    return receive_message


class SizeLimitedRoute(APIRoute):
    """Refuses an oversized form, which FastAPI would first spool to disk in full."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            validate_body_size(int(request.headers.get("Content-Length", 0)))
            limited_request = Request(request.scope, limit_body_size(request.receive))
            # Parse here: FastAPI turns an error raised during its own parse into a 400.
            async with limited_request.form(max_files=1):
                return await handle_request(limited_request)

        return handle_limited_request
