"""What the server needs from a push notification relay."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID


class PushPlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    # Constant across retries, so that a device replaces a repeated notification.
    id: UUID
    platform: PushPlatform
    token: str
    title: str
    body: str
    data: dict[str, str]


class TransientPushError(Exception):
    """The relay or the platform is unavailable; a retry may succeed."""


class PermanentPushError(Exception):
    """The relay or the platform rejected this message; a retry cannot succeed."""


class InvalidPushTokenError(Exception):
    """The platform accepts no message for this token."""


class PushSender(Protocol):
    def send_message(self, message: PushMessage) -> None:
        """Raise one of this module's errors unless `message` is accepted."""


class NullPushSender:
    """Discards every message, in a deployment that has no relay."""

    def send_message(self, message: PushMessage) -> None:
        pass
