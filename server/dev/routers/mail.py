"""Reads the `.eml` files that the development worker writes."""

from base64 import b64encode
from email import message_from_bytes, policy
from pathlib import Path

from fastapi import APIRouter

from dev.settings import DevSettings
from hoistbook.schemas import ApiModel

router = APIRouter()


class SentAttachment(ApiModel):
    filename: str | None
    content_type: str
    content_base64: str


class SentMail(ApiModel):
    sender: str
    to: str
    reply_to: str | None
    subject: str
    text: str
    attachments: list[SentAttachment]


def read_mail_file(path: Path) -> SentMail:
    message = message_from_bytes(path.read_bytes(), policy=policy.default)
    body = message.get_body(("plain",))
    return SentMail(
        sender=message["From"],
        to=message["To"],
        reply_to=message["Reply-To"],
        subject=message["Subject"],
        text=body.get_content() if body else "",
        attachments=[
            SentAttachment(
                filename=part.get_filename(),
                content_type=part.get_content_type(),
                content_base64=b64encode(part.get_content()).decode(),
            )
            for part in message.iter_attachments()
        ],
    )


@router.get("/mail")
def list_sent_mail(to: str | None = None) -> list[SentMail]:
    """List sent mail, newest first, optionally only that to the address `to`."""
    paths = sorted(DevSettings().mail_directory.glob("*.eml"), reverse=True)
    return [mail for mail in map(read_mail_file, paths) if to in (None, mail.to)]
