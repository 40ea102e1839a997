"""Migrates the database at DATABASE_URL, or the one that the caller configures."""

from alembic import context

# Importing the routes and scans imports every model into Base.metadata.
import hoistbook.routes
import hoistbook.worker.schedule  # noqa: F401
from hoistbook.database import Base, create_database_engine
from hoistbook.settings import DatabaseSettings

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
