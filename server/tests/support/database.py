import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic.config import Config
from sqlalchemy import make_url

POSTGRES_URL = os.environ.get("TEST_POSTGRES_URL", "postgresql://localhost/postgres")
SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, named so that concurrent runs never meet."""
    name = f"hoistbook_test_{uuid4().hex}"
    url = make_url(POSTGRES_URL).set(database=name)
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
            yield url.render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )
