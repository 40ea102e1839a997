import logging
from datetime import timedelta
from uuid import uuid4

from celery import Celery

from hoistbook.context import ServerContext
from hoistbook.logs import log_context
from hoistbook.worker.scans import Scan
from hoistbook.worker.schedule import INTERVALS_BY_SCAN

logger = logging.getLogger(__name__)


def register_scans(app: Celery, context: ServerContext) -> None:
    """Register each scan as a task and as an entry of the beat schedule."""
    for scan, interval in INTERVALS_BY_SCAN.items():
        register_scan(app, context, scan, interval)


def register_scan(
    app: Celery, context: ServerContext, scan: Scan, interval: timedelta
) -> None:
    @app.task(name=scan.__name__, shared=False)
    def run_task() -> None:
        run_scan(context, scan)

    app.conf.beat_schedule[scan.__name__] = {
        "task": scan.__name__,
        "schedule": interval,
        # Expiry discards the runs that accumulate while the worker is down.
        "options": {"expires": interval.total_seconds()},
    }


def run_scan(context: ServerContext, scan: Scan) -> None:
    token = log_context.set({"request_id": uuid4().hex, "scan": scan.__name__})
    try:
        scan(context)
    # Celery's own failure entry would quote the exception's message.
    except Exception:
        logger.exception("Scan failed")
    finally:
        log_context.reset(token)
