"""Converts every failure to an `ErrorBody` response."""

import logging
from collections.abc import Iterable
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hoistbook.body_limits import BodyTooLargeError
from hoistbook.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorBody, ErrorCode
from hoistbook.request_logging import REQUEST_ID_HEADER

# A validation message quotes unknown keys, whose number and length are unbounded.
MAX_VALIDATION_MESSAGE_LENGTH = 1000

logger = logging.getLogger(__name__)


def describe_validation_errors(errors: Iterable[ErrorDetails]) -> ErrorBody:
    """Name each invalid field. `ascii` escapes lone surrogates echoed from input."""
    message = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors
    )[:MAX_VALIDATION_MESSAGE_LENGTH]
    return ErrorBody(code=ErrorCode.INVALID_REQUEST, message=ascii(message)[1:-1])


def create_error_response(body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[body.code])


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    @app.exception_handler(BodyTooLargeError)
    async def handle_api_error(
        _: Request, error: ApiError | BodyTooLargeError
    ) -> JSONResponse:
        if error.body.code == ErrorCode.SERVICE_UNAVAILABLE:
            logger.error("Service request failed: %s", error)
        return create_error_response(error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _: Request, error: RequestValidationError
    ) -> JSONResponse:
        return create_error_response(describe_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.INVALID_REQUEST
        body = ErrorBody(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database request failed: %s", error)
        code = ErrorCode.SERVICE_UNAVAILABLE
        return create_error_response(ErrorBody(code=code, message="Database error"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        body = ErrorBody(code=ErrorCode.INTERNAL_ERROR, message="Unexpected error")
        response = create_error_response(body)
        # Starlette sends this response from outside `RequestLoggingMiddleware`.
        response.headers[REQUEST_ID_HEADER] = request.scope["request_id"]
        return response
