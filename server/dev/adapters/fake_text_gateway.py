import logging
from collections.abc import Sequence

from hoistbook.adapters.text_gateway import OutboundSms

# Australia reserves this range for fiction. Each copy of the demo shop uses one.
SENDER_NUMBERS = [f"+6175550{index:04}" for index in range(10_000)]
WEBHOOK_SECRET = "hoistbook-development-webhook-secret"

logger = logging.getLogger(__name__)
# The development worker otherwise prints warnings only.
logger.setLevel(logging.INFO)


class FakeTextGateway:
    """Logs and records each message. Tests and `npm run dev` both use it."""

    def __init__(self) -> None:
        self.sender_numbers: Sequence[str] = SENDER_NUMBERS
        self.messages: list[OutboundSms] = []
        self.error: Exception | None = None

    def send_message(self, message: OutboundSms) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)
        logger.info("SMS to %s: %s", message.customer_phone, message.body)

    def verify_webhook_secret(self, secret: str) -> bool:
        return secret == WEBHOOK_SECRET
