"""Asks the worker to run a scan ahead of its schedule."""

import logging
from contextlib import suppress
from queue import Full, Queue
from threading import Thread
from typing import Protocol

from celery import Celery

MAX_PENDING_REQUEST_COUNT = 100
# The scan's next scheduled run replaces an older request.
REQUEST_LIFETIME_SECONDS = 60

logger = logging.getLogger(__name__)


class ScanQueue(Protocol):
    def enqueue_scan(self, scan_name: str) -> None:
        """Never blocks and never raises, so the request may be dropped."""


class CeleryScanQueue:
    """Publishes from a background thread, so that no route waits for the broker."""

    def __init__(self, celery_app: Celery):
        self._celery_app = celery_app
        self._scan_names = Queue[str](maxsize=MAX_PENDING_REQUEST_COUNT)
        Thread(target=self._publish_requests, daemon=True).start()

    def enqueue_scan(self, scan_name: str) -> None:
        with suppress(Full):
            self._scan_names.put_nowait(scan_name)

    def _publish_requests(self) -> None:
        while True:
            scan_name = self._scan_names.get()
            try:
                self._celery_app.send_task(scan_name, expires=REQUEST_LIFETIME_SECONDS)
            # Each broker transport raises its own exception types.
            except Exception as error:
                logger.warning("Requesting scan_name=%s failed: %s", scan_name, error)
