"""JSON logs for the API and the worker, without personal data or secrets."""

import json
import logging
import logging.config
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from copy import copy
from datetime import UTC, datetime
from typing import Literal

import httpx2
import psycopg
from sqlalchemy.exc import DBAPIError

from hoistbook.errors import ApiError
from hoistbook.schemas import format_timestamp
from hoistbook.settings import EnvironmentSettings

# Their exception messages contain only ids, service addresses and status codes.
PACKAGES_WITH_SAFE_MESSAGES = {"aiomqtt", "botocore", "hoistbook", "kombu", "redis"}

# Added to every entry that the current request or scan logs.
log_context = ContextVar[Mapping[str, str]]("log_context")


class LogSettings(EnvironmentSettings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


def configure_logging(settings: LogSettings) -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {
                "stderr": {"class": "logging.StreamHandler", "formatter": "json"}
            },
            # Below WARNING, httpx and uvicorn log URLs with their query strings.
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "hoistbook": {"level": settings.log_level},
                "uvicorn": {"handlers": [], "level": "WARNING", "propagate": True},
                "uvicorn.access": {"handlers": [], "level": "WARNING"},
                "uvicorn.error": {"handlers": [], "level": "WARNING"},
            },
        }
    )
    logging.captureWarnings(True)


class JsonFormatter(logging.Formatter):
    """Formats a record as one line. Add fields with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": format_timestamp(datetime.fromtimestamp(record.created, UTC)),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            **log_context.get({}),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["exception"] = describe_exception(error)
            entry["traceback"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ]
        return json.dumps(entry, default=str)


def format_message(record: logging.LogRecord) -> str:
    """Interpolate `record.args`, with each exception replaced by its description."""
    redacted_record = copy(record)
    if isinstance(record.args, tuple):
        redacted_record.args = tuple(
            describe_exception(value) if isinstance(value, BaseException) else value
            for value in record.args
        )
    return redacted_record.getMessage()


def describe_exception(error: BaseException) -> str:
    """Omit the message unless it is known to be safe, because most quote a value."""
    if isinstance(error, DBAPIError) and error.orig:
        return describe_exception(error.orig)
    module_name = type(error).__module__
    type_name = f"{module_name}.{type(error).__qualname__}"
    if isinstance(error, ApiError) and error.__cause__:
        return f"{type_name}: {error}; cause={describe_exception(error.__cause__)}"
    if isinstance(error, httpx2.HTTPStatusError):
        return f"{type_name}: status={error.response.status_code}"
    if isinstance(error, psycopg.Error) and error.sqlstate:
        return (
            f"{type_name}: sqlstate={error.sqlstate} table={error.diag.table_name} "
            f"constraint={error.diag.constraint_name}"
        )
    # Without a SQLSTATE, it is a connection failure and involves no statement.
    is_connection_error = isinstance(error, psycopg.OperationalError)
    if is_connection_error or module_name.split(".")[0] in PACKAGES_WITH_SAFE_MESSAGES:
        return f"{type_name}: {error}"
    return type_name
