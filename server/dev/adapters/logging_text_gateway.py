import logging
from collections.abc import Sequence

from hoistbook.adapters.text_gateway import OutboundSms

# Australia reserves this range for fiction. Each copy of the demo shop uses one.
SENDER_NUMBERS = [f"+6175550{index:04}" for index in range(10_000)]
WEBHOOK_SECRET = "hoistbook-development-webhook-secret"

logger = logging.getLogger(__name__)
# The development worker otherwise prints warnings only.
logger.setLevel(logging.INFO)


class LoggingTextGateway:
    """Logs each message instead of sending it."""

    sender_numbers: Sequence[str] = SENDER_NUMBERS

    def send_message(self, message: OutboundSms) -> None:
        logger.info("SMS to %s: %s", message.customer_phone, message.body)

    def verify_webhook_secret(self, secret: str) -> bool:
        return secret == WEBHOOK_SECRET
