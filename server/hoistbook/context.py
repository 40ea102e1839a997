from dataclasses import dataclass, field
from functools import cached_property

from sqlalchemy import Engine

from hoistbook.adapters import Adapters
from hoistbook.database import (
    SessionFactory,
    create_database_engine,
    create_session_factory,
)
from hoistbook.settings import Settings
from hoistbook.sync.page_cache import PageCache


@dataclass(frozen=True, kw_only=True)
class ServerContext:
    """The process-wide dependencies of routes and tasks."""

    settings: Settings
    adapters: Adapters
    engine: Engine
    page_cache: PageCache = field(default_factory=PageCache)

    @cached_property
    def session_factory(self) -> SessionFactory:
        return create_session_factory(self.engine)


def create_context(settings: Settings, adapters: Adapters) -> ServerContext:
    engine = create_database_engine(settings.database_url.get_secret_value())
    return ServerContext(settings=settings, adapters=adapters, engine=engine)
