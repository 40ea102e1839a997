from dev.adapters.logging_text_gateway import LoggingTextGateway
from hoistbook.adapters.text_gateway import OutboundSms


class FakeTextGateway(LoggingTextGateway):
    """Logs and records each message, or raises `error` while it is set."""

    def __init__(self) -> None:
        self.messages: list[OutboundSms] = []
        self.error: Exception | None = None

    def send_message(self, message: OutboundSms) -> None:
        if self.error:
            raise self.error
        super().send_message(message)
        self.messages.append(message)
