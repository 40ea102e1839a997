from datetime import timedelta

from celery import Celery

from hoistbook.context import ServerContext
from hoistbook.worker.scans import Scan
from hoistbook.worker.schedule import INTERVALS_BY_SCAN


def register_scans(app: Celery, context: ServerContext) -> None:
    """Register each scan as a task and as an entry of the beat schedule."""
    for scan, interval in INTERVALS_BY_SCAN.items():
        register_scan(app, context, scan, interval)


def register_scan(
    app: Celery, context: ServerContext, scan: Scan, interval: timedelta
) -> None:
    @app.task(name=scan.__name__, shared=False)
    def run_scan() -> None:
        scan(context)

    app.conf.beat_schedule[scan.__name__] = {
        "task": scan.__name__,
        "schedule": interval,
        # Expiry discards the runs that accumulate while the worker is down.
        "options": {"expires": interval.total_seconds()},
    }
