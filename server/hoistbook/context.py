from dataclasses import dataclass

from hoistbook.adapters import Adapters
from hoistbook.database import SessionFactory
from hoistbook.settings import Settings


@dataclass(frozen=True, kw_only=True)
class ServerContext:
    """The process-wide dependencies of routes and tasks."""

    settings: Settings
    adapters: Adapters
    session_factory: SessionFactory
