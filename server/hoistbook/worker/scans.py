"""A scan finds due work in the database and does it.

It takes no arguments besides the context, and must be idempotent and safe to run
concurrently with itself. A lost or killed task then only delays the work.
"""

from collections.abc import Callable
from datetime import timedelta

from hoistbook.context import ServerContext

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 600

Scan = Callable[[ServerContext], None]


def request_scan(context: ServerContext, scan: Scan) -> None:
    """Run `scan` in the worker now. Call it after the commit that creates its work.

    Never blocks or raises: if the task broker is down, the scheduled run follows.
    """
    context.adapters.scan_queue.enqueue_scan(scan.__name__)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    """Return the exponential backoff after `attempt_count` failed attempts."""
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
