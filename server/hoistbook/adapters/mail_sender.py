"""What the server needs from a mail server."""

from email.message import EmailMessage
from typing import Protocol


class TransientMailError(Exception):
    """The mail server is unavailable or deferred the message; a retry may succeed."""


class PermanentMailError(Exception):
    """The mail server rejected this recipient or message; a retry cannot succeed."""


class MailSender(Protocol):
    from_address: str

    def send_message(self, message: EmailMessage) -> None:
        """Raise `TransientMailError` or `PermanentMailError` unless it is accepted."""
