"""What the server needs from the MQTT broker."""

from typing import Protocol
from uuid import UUID


class EventPublisher(Protocol):
    def publish_event(self, topic: str, payload: bytes) -> None:
        """Queue the event for delivery. Never blocks and never raises."""

    def close(self) -> None: ...


class BrokerAccessControl(Protocol):
    """Both methods raise `ApiError` (`service_unavailable`) if the broker fails."""

    def grant_access(self, *, username: str, shop_id: UUID) -> str:
        """Let `username` subscribe to the shop's topics; return its new password."""

    def revoke_access(self, *, username: str) -> None:
        """Disconnect and delete `username`, if it exists."""
