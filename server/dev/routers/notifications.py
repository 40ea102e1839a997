"""Serves the notifications that the development worker has sent, to dev/FakePush."""

from fastapi import APIRouter

from dev.adapters.file_push_sender import FilePushSender
from dev.settings import DevSettings
from hoistbook.adapters.push_sender import PushMessage

router = APIRouter()


@router.get("/notifications")
def list_sent_notifications(token: str | None = None) -> list[PushMessage]:
    """List sent notifications, oldest first, optionally only those to `token`."""
    messages = FilePushSender(DevSettings()).list_messages()
    return [message for message in messages if token in (None, message.token)]
