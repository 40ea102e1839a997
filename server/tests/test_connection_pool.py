import pytest
from sqlalchemy import func, select

from hoistbook.database import create_database_engine

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def separate_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


def get_backend_pid(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def test_pool_reuses_open_connection(separate_engine):
    assert get_backend_pid(separate_engine) == get_backend_pid(separate_engine)


def test_pool_replaces_connection_that_server_closed(separate_engine, session_factory):
    pid = get_backend_pid(separate_engine)
    with session_factory() as session:
        session.execute(select(func.pg_terminate_backend(pid, TERMINATION_TIMEOUT_MS)))

    assert get_backend_pid(separate_engine) != pid
