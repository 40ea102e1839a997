import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from hoistbook.database import Base
from tests.support.database import create_alembic_config, create_temporary_database


def test_migrations_match_models(session_factory):
    with session_factory() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as url:
        config = create_alembic_config(url)
        command.upgrade(config, "head")

        command.downgrade(config, "base")

        with psycopg.connect(url) as connection:
            query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            assert connection.execute(query).fetchall() == [("alembic_version",)]
