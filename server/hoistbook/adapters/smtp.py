import asyncio
from email.message import EmailMessage
from typing import Literal

import aiosmtplib
from pydantic import SecretStr

from hoistbook.adapters.mail_sender import PermanentMailError, TransientMailError
from hoistbook.mail.addresses import MailboxAddress
from hoistbook.settings import EnvironmentSettings

TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from_address: MailboxAddress


def is_permanent_error(error: Exception) -> bool:
    """A refused login or sender is transient, because the operator can correct it."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(is_permanent_error(refusal) for refusal in error.recipients)
    if isinstance(error, aiosmtplib.SMTPRecipientRefused | aiosmtplib.SMTPDataError):
        return error.code >= MIN_PERMANENT_REPLY_CODE
    return False


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings):
        self._settings = settings
        self.from_address = settings.smtp_from_address

    def send_message(self, message: EmailMessage) -> None:
        delivery = aiosmtplib.send(
            message,
            hostname=self._settings.smtp_host,
            port=self._settings.smtp_port,
            username=self._settings.smtp_username,
            password=self._settings.smtp_password.get_secret_value() or None,
            use_tls=self._settings.smtp_security == "tls",
            start_tls=self._settings.smtp_security == "starttls",
            timeout=TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, which must not be logged.
            description = f"SMTP delivery raised {type(error).__name__}"
            if is_permanent_error(error):
                raise PermanentMailError(description) from error
            raise TransientMailError(description) from error
