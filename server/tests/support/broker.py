import json
import secrets
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from hoistbook.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class PublishedEvent:
    topic: str
    payload: dict


class FakeEventPublisher:
    def __init__(self):
        self._listeners: list[Callable[[PublishedEvent], None]] = []

    def add_listener(self, listener: Callable[[PublishedEvent], None]) -> None:
        """Call `listener` synchronously for each later event."""
        self._listeners.append(listener)

    def capture_events(self) -> list[PublishedEvent]:
        """Return a list that collects each later event."""
        events: list[PublishedEvent] = []
        self.add_listener(events.append)
        return events

    def publish_event(self, topic: str, payload: bytes) -> None:
        for listener in self._listeners:
            listener(PublishedEvent(topic, json.loads(payload)))

    def close(self) -> None:
        self._listeners.clear()


class FakeBrokerAccessControl:
    def __init__(self):
        self.is_available = True
        self.shop_ids_by_username: dict[str, UUID] = {}

    def grant_access(self, *, username: str, shop_id: UUID) -> str:
        self._require_availability()
        self.shop_ids_by_username[username] = shop_id
        return secrets.token_urlsafe()

    def revoke_access(self, *, username: str) -> None:
        self._require_availability()
        self.shop_ids_by_username.pop(username, None)

    def _require_availability(self) -> None:
        if not self.is_available:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "is_available=False")
