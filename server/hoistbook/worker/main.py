"""The production entry point, for `celery --app hoistbook.worker.main`."""

import logging

from celery import signals

from hoistbook.context import create_context
from hoistbook.logs import LogSettings, configure_logging
from hoistbook.main import create_production_adapters
from hoistbook.settings import Settings
from hoistbook.worker.celery_app import CelerySettings, create_celery_app
from hoistbook.worker.registration import register_scans

logger = logging.getLogger(__name__)

configure_logging(LogSettings())
context = create_context(Settings(), create_production_adapters())
app = create_celery_app(CelerySettings().celery_broker_url.get_secret_value())
register_scans(app, context)


@signals.setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@signals.worker_ready.connect
def handle_worker_ready(**_: object) -> None:
    logger.info("Worker started")


@signals.worker_shutdown.connect
def handle_worker_shutdown(**_: object) -> None:
    context.adapters.event_publisher.close()
    logger.info("Worker stopped")
