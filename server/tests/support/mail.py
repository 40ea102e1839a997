from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller

from hoistbook.adapters.smtp import SmtpSettings
from tests.support.network import find_free_port

FROM_ADDRESS = "mail@hoistbook.example"


class FakeMailSender:
    def __init__(self):
        self.from_address = FROM_ADDRESS
        self.messages: list[EmailMessage] = []

    def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)


class SmtpListener:
    """A real SMTP server on a loopback port, which a test can stop and start."""

    def __init__(self):
        self.messages: list[EmailMessage] = []
        self.recipient_reply = "250 OK"
        self.settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=find_free_port(),
            smtp_security="none",
            smtp_from_address=FROM_ADDRESS,
        )
        self._controller: Controller | None = None

    def start(self) -> None:
        self._controller = Controller(
            self, self.settings.smtp_host, self.settings.smtp_port, ready_timeout=15
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.SMTP))
        return "250 OK"
