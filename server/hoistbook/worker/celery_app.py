from celery import Celery
from pydantic import SecretStr

from hoistbook.settings import EnvironmentSettings


class CelerySettings(EnvironmentSettings):
    celery_broker_url: SecretStr


def create_celery_app(broker_url: str) -> Celery:
    """Create the application that the API publishes to and the worker consumes."""
    app = Celery("hoistbook", broker=broker_url, set_as_current=False)
    app.conf.update(
        # Scans wait on I/O, and a fork would lose the event publisher's thread.
        worker_pool="threads",
        worker_concurrency=8,
        worker_prefetch_multiplier=0,
        worker_enable_remote_control=False,
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # Scans catch up by themselves, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    return app
