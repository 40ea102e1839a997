"""Runs steps, in order, on the database at DATABASE_URL.

Example: python -m dev.database create migrate seed
"""

import argparse
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, make_url

from dev.adapters import create_dev_adapters
from dev.adapters.directory_object_store import delete_object_directory
from dev.adapters.null_event_publisher import NullEventPublisher
from dev.seed import seed_empty_database
from dev.settings import DevSettings
from hoistbook.context import create_context

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 15


def parse_database_url(settings: DevSettings) -> URL:
    url = make_url(settings.database_url.get_secret_value())
    if not url.database:
        sys.exit(f"DATABASE_URL={url} names no database. Append /hoistbook_dev.")
    return url


def connect_to_maintenance_database(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to {maintenance_url} ({reason}). Start PostgreSQL, or set "
            "DATABASE_URL (TEST_POSTGRES_URL for tests) to its address."
        )


def create_database(settings: DevSettings) -> None:
    """Create the database unless it exists."""
    url = parse_database_url(settings)
    with connect_to_maintenance_database(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone():
            return
        name = sql.Identifier(str(url.database))
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            sys.exit(f'Cannot create {url}. In psql, run: ALTER ROLE "{role}" CREATEDB')


def drop_database(settings: DevSettings) -> None:
    url = parse_database_url(settings)
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database(url) as connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))
    delete_object_directory(settings)


def migrate_database(settings: DevSettings) -> None:
    attributes = {"database_url": settings.database_url.get_secret_value()}
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes=attributes), "head")


def seed_database(settings: DevSettings) -> None:
    adapters = create_dev_adapters(settings, NullEventPublisher())
    context = create_context(settings, adapters)
    seed_empty_database(context)
    context.engine.dispose()


STEPS = {
    "drop": drop_database,
    "create": create_database,
    "migrate": migrate_database,
    "seed": seed_database,
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("steps", nargs="+", choices=STEPS)
    step_names = parser.parse_args().steps
    settings = DevSettings()
    for step_name in step_names:
        STEPS[step_name](settings)


if __name__ == "__main__":
    main()
