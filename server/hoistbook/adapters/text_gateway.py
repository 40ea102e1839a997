"""What the server needs from an SMS gateway."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class GatewayUnavailableError(Exception):
    """The gateway did not receive the message, so a retry cannot duplicate it."""


class GatewayRejectionError(Exception):
    """The gateway refused the message."""


class UnknownOutcomeError(Exception):
    """The gateway may have sent the message, so a retry could duplicate it."""


@dataclass(frozen=True, kw_only=True)
class OutboundSms:
    # Identifies this attempt in delivery reports.
    attempt_id: UUID
    sender_number: str
    customer_phone: str
    body: str


class TextGateway(Protocol):
    sender_numbers: Sequence[str]

    def send_message(self, message: OutboundSms) -> None:
        """Raise one of this module's errors unless the gateway accepts `message`."""

    def verify_webhook_secret(self, secret: str) -> bool:
        """Return whether `secret` proves that a request comes from the gateway."""


class NullTextGateway:
    """Serves a deployment without a gateway: nothing is sent or received."""

    sender_numbers: Sequence[str] = ()

    def send_message(self, message: OutboundSms) -> None:
        raise GatewayRejectionError("No SMS gateway is configured")

    def verify_webhook_secret(self, secret: str) -> bool:
        return False
