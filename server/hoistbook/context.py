from dataclasses import dataclass

from hoistbook.adapters import Adapters
from hoistbook.database import (
    SessionFactory,
    create_database_engine,
    create_session_factory,
)
from hoistbook.settings import Settings


@dataclass(frozen=True, kw_only=True)
class ServerContext:
    """The process-wide dependencies of routes and tasks."""

    settings: Settings
    adapters: Adapters
    session_factory: SessionFactory


def create_context(settings: Settings, adapters: Adapters) -> ServerContext:
    """Create a context whose database engine lasts as long as the process."""
    engine = create_database_engine(settings.database_url.get_secret_value())
    return ServerContext(
        settings=settings,
        adapters=adapters,
        session_factory=create_session_factory(engine),
    )
