from celery import Celery
from sqlalchemy import make_url

from dev.settings import DevSettings
from hoistbook.worker.celery_app import create_celery_app


def create_dev_celery_app(settings: DevSettings) -> Celery:
    """Use the development database as the task broker, so that Redis is not needed."""
    database_url = make_url(settings.database_url.get_secret_value())
    broker_url = database_url.set(drivername="sqla+postgresql+psycopg")
    return create_celery_app(broker_url.render_as_string(hide_password=False))
