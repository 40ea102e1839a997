"""Queues notifications in the caller's transaction; `tasks` sends them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from hoistbook.members.models import Role
from hoistbook.notifications.models import PushToken, QueuedNotification
from hoistbook.notifications.tasks import send_queued_notifications
from hoistbook.notifications.tokens import match_active_tokens
from hoistbook.sync.transaction import ShopTransaction

MAX_QUEUE_DURATION = timedelta(hours=12)
# Keeps any payload below the 4,096-byte limit of APNs and FCM.
MAX_TEXT_LENGTH = 200


@dataclass(frozen=True, kw_only=True)
class Notification:
    title: str
    body: str
    # Identifies what a tap opens; src/domain/notifications.ts parses it.
    data: dict[str, str]


def queue_notification(
    transaction: ShopTransaction,
    notification: Notification,
    *,
    required_role: Role = Role.MECHANIC,
    member_id: UUID | None = None,
) -> None:
    """Queue `notification` for each device of each matching member except the actor."""
    query = select(PushToken).where(
        PushToken.shop_id == transaction.shop_id,
        PushToken.member_id.is_distinct_from(transaction.actor_id),
        match_active_tokens(required_role=required_role, now=transaction.now),
    )
    if member_id:
        query = query.where(PushToken.member_id == member_id)
    # Without the lock, a concurrent sign-out would violate the outbox's foreign key.
    query = query.with_for_update(read=True, key_share=True, skip_locked=True)
    for token in transaction.session.scalars(query).all():
        transaction.session.add(
            QueuedNotification(
                id=uuid4(),
                push_token_id=token.id,
                required_role=required_role,
                title=truncate_text(notification.title),
                body=truncate_text(notification.body),
                data=notification.data | {"memberId": str(token.member_id)},
                expires_at=transaction.now + MAX_QUEUE_DURATION,
                next_attempt_at=transaction.now,
            )
        )
        transaction.scans_after_commit.add(send_queued_notifications)


def truncate_text(text: str) -> str:
    if len(text) <= MAX_TEXT_LENGTH:
        return text
    return text[: MAX_TEXT_LENGTH - 1] + "…"
