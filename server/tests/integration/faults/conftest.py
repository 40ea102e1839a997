"""Replaces the shared PostgreSQL server with a cluster that these tests own.

The usual in-process clients arrange and inspect data. Requests under test go to
production API processes, which accept the same session tokens.
"""

from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import pytest
from alembic import command

from hoistbook.database import create_database_engine, create_session_factory
from tests.support.api_process import ApiProcess
from tests.support.database import create_alembic_config
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.postgres_cluster import PostgresCluster
from tests.support.sync_workload import SyncWorkload


@pytest.fixture(scope="package")
def postgres():
    # The cluster's system user may be unable to enter pytest's `tmp_path`.
    with TemporaryDirectory(prefix="hoistbook-postgres-") as directory:
        cluster = PostgresCluster(Path(directory))
        try:
            cluster.initialise_and_start()
            command.upgrade(create_alembic_config(cluster.database_url), "head")
            yield cluster
        finally:
            cluster.kill()


@pytest.fixture
def database_url(postgres):
    return postgres.database_url


@pytest.fixture
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    return create_session_factory(engine)


@pytest.fixture
def start_api(production_environment, settings, mosquitto):
    environment = {
        "MQTT_PASSWORD": mosquitto.settings.mqtt_password.get_secret_value(),
        "MQTT_PORT": str(mosquitto.settings.mqtt_port),
        "MQTT_PUBLIC_URL": mosquitto.websocket_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
    }
    with ExitStack() as stack:

        def start_process():
            process = ApiProcess(environment)
            stack.callback(process.kill)
            process.start()
            return process

        yield start_process


@pytest.fixture
def connect_admin(admin_client):
    """A function that returns the admin's client of an `ApiProcess`."""
    headers = {"Authorization": admin_client.headers["Authorization"]}
    with ExitStack() as stack:
        yield lambda api: stack.enter_context(
            httpx2.Client(
                base_url=api.base_url, headers=headers, timeout=TIMEOUT_SECONDS
            )
        )


@pytest.fixture
def api(start_api):
    return start_api()


@pytest.fixture
def client(connect_admin, api):
    return connect_admin(api)


@pytest.fixture
def workload(job):
    return SyncWorkload(job.id)
