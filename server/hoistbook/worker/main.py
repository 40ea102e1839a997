"""The production entry point, for `celery --app hoistbook.worker.main`."""

from hoistbook.context import create_context
from hoistbook.main import create_production_adapters
from hoistbook.settings import Settings
from hoistbook.worker.celery_app import CelerySettings, create_celery_app
from hoistbook.worker.registration import register_scans

app = create_celery_app(CelerySettings().celery_broker_url.get_secret_value())
register_scans(app, create_context(Settings(), create_production_adapters()))
