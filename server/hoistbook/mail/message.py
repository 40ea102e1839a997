"""Converts a feature's `Mail` to a MIME message with safe headers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from email import policy
from email.message import EmailMessage

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.mail.addresses import is_mailbox_address

MESSAGE_POLICY = policy.SMTP.clone(cte_type="7bit")


@dataclass(frozen=True, kw_only=True)
class MailAttachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class Mail:
    to_address: str
    subject: str
    text: str
    reply_to_address: str | None = None
    attachments: Sequence[MailAttachment] = ()


def sanitize_header_value(value: str) -> str:
    """Remove control characters, and encoded words that could decode to them."""
    printable = "".join(char if char.isprintable() else " " for char in value)
    return " ".join(printable.replace("=?", "= ?").split())


def build_message(mail: Mail, *, now: datetime) -> EmailMessage:
    """Build all but the From and Message-ID headers, which depend on the sender."""
    if not is_mailbox_address(mail.to_address):
        raise ApiError(ErrorCode.INVALID_REQUEST, "to_address is not a mailbox address")
    message = EmailMessage(MESSAGE_POLICY)
    message["To"] = mail.to_address
    message["Subject"] = sanitize_header_value(mail.subject)
    message["Date"] = now
    if mail.reply_to_address and is_mailbox_address(mail.reply_to_address):
        message["Reply-To"] = mail.reply_to_address
    message.set_content(mail.text)
    for attachment in mail.attachments:
        maintype, subtype = attachment.content_type.split("/")
        message.add_attachment(
            attachment.content,
            maintype=maintype,
            subtype=subtype,
            filename=sanitize_header_value(attachment.filename),
        )
    return message
