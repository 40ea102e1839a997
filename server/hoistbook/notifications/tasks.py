import logging
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hoistbook.adapters.push_sender import (
    InvalidPushTokenError,
    PermanentPushError,
    PushMessage,
    TransientPushError,
)
from hoistbook.context import ServerContext
from hoistbook.notifications.models import PushToken, QueuedNotification
from hoistbook.notifications.tokens import match_active_tokens
from hoistbook.worker.scans import calculate_retry_delay

logger = logging.getLogger(__name__)


def send_queued_notifications(context: ServerContext) -> None:
    """Send each due notification. A transient error ends the scan.

    The outbox row stays locked during its request. Concurrent scans skip it and a
    sign-out waits for it, so no request starts after its token has been deleted.
    """
    clock = context.adapters.clock
    with context.session_factory() as session:
        while notification := lock_next_notification(session, now=clock()):
            try:
                if message := build_message(session, notification, now=clock()):
                    context.adapters.push_sender.send_message(message)
            except TransientPushError as error:
                logger.warning(
                    "notification_id=%s deferred: %s", notification.id, error
                )
                defer_notification(notification, now=clock())
                session.commit()
                return
            except PermanentPushError as error:
                logger.warning("notification_id=%s failed: %s", notification.id, error)
                session.delete(notification)
            except InvalidPushTokenError as error:
                token_id = notification.push_token_id
                logger.warning("Deleting push_token_id=%s: %s", token_id, error)
                # Release the row lock first: deleting a token locks its outbox rows.
                session.rollback()
                session.execute(delete(PushToken).filter_by(id=token_id))
            else:
                session.delete(notification)
            session.commit()


def lock_next_notification(
    session: Session, *, now: datetime
) -> QueuedNotification | None:
    return session.scalar(
        select(QueuedNotification)
        .where(QueuedNotification.next_attempt_at <= now)
        .order_by(QueuedNotification.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def build_message(
    session: Session, notification: QueuedNotification, *, now: datetime
) -> PushMessage | None:
    """Return None if `notification` has expired or its recipient has lost access."""
    token = session.scalar(
        select(PushToken).where(
            PushToken.id == notification.push_token_id,
            match_active_tokens(required_role=notification.required_role, now=now),
        )
    )
    if token is None or notification.expires_at <= now:
        return None
    return PushMessage(
        id=notification.id,
        platform=token.platform,
        token=token.value,
        title=notification.title,
        body=notification.body,
        data=notification.data,
    )


def defer_notification(notification: QueuedNotification, *, now: datetime) -> None:
    notification.attempt_count += 1
    retry_delay = calculate_retry_delay(notification.attempt_count)
    notification.next_attempt_at = now + retry_delay
