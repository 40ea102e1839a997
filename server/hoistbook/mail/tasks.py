"""Delivers the outbox at least once. A repeated mail keeps its Message-ID."""

import logging
from datetime import timedelta
from email import message_from_bytes
from email.headerregistry import Address
from email.message import EmailMessage

from sqlalchemy import delete, select, update

from hoistbook.adapters.mail_sender import PermanentMailError, TransientMailError
from hoistbook.context import ServerContext
from hoistbook.mail.message import MESSAGE_POLICY
from hoistbook.mail.models import MailOwner, MailStatus, QueuedMail
from hoistbook.sync.records import MODELS_BY_TABLE_NAME
from hoistbook.sync.transaction import open_shop_transaction
from hoistbook.worker.scans import calculate_retry_delay

# Longer than any delivery, so that only a killed worker's claim expires.
CLAIM_DURATION = timedelta(minutes=10)
# RFC 5321 section 4.5.4.1 recommends retrying for four to five days.
MAX_QUEUE_DURATION = timedelta(days=5)

logger = logging.getLogger(__name__)


def send_queued_mail(context: ServerContext) -> None:
    """Send each due mail. A transient error ends the scan, to wait one timeout only."""
    sender = context.adapters.mail_sender
    while mail := claim_next_mail(context):
        try:
            sender.send_message(load_message(mail, from_address=sender.from_address))
        except TransientMailError as error:
            logger.warning("mail_id=%s was deferred: %s", mail.id, error)
            defer_mail(context, mail)
            return
        except PermanentMailError as error:
            logger.warning("mail_id=%s was rejected: %s", mail.id, error)
            finish_mail(context, mail, MailStatus.FAILED)
        else:
            finish_mail(context, mail, MailStatus.SENT)


def claim_next_mail(context: ServerContext) -> QueuedMail | None:
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        mail = session.scalar(
            select(QueuedMail)
            .where(QueuedMail.next_attempt_at <= now)
            .order_by(QueuedMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail:
            mail.attempt_count += 1
            mail.next_attempt_at = now + CLAIM_DURATION
        return mail


def load_message(mail: QueuedMail, *, from_address: str) -> EmailMessage:
    message = message_from_bytes(mail.mime_message, policy=MESSAGE_POLICY)
    sender = Address(mail.from_name, addr_spec=from_address)
    message["From"] = sender
    message["Message-ID"] = f"<{mail.id}@{sender.domain}>"
    return message


def defer_mail(context: ServerContext, mail: QueuedMail) -> None:
    now = context.adapters.clock()
    if now - mail.queued_at >= MAX_QUEUE_DURATION:
        finish_mail(context, mail, MailStatus.FAILED)
        return
    with context.session_factory.begin() as session:
        session.execute(
            update(QueuedMail)
            .filter_by(shop_id=mail.shop_id, id=mail.id)
            .values(next_attempt_at=now + calculate_retry_delay(mail.attempt_count))
        )


def finish_mail(context: ServerContext, mail: QueuedMail, status: MailStatus) -> None:
    with open_shop_transaction(
        context, shop_id=mail.shop_id, actor_id=None
    ) as transaction:
        owner_id = transaction.session.scalar(
            delete(QueuedMail)
            .filter_by(shop_id=mail.shop_id, id=mail.id)
            .returning(QueuedMail.owner_id)
        )
        if owner_id is None:
            return
        owner_model = MODELS_BY_TABLE_NAME[mail.owner_table_name]
        owner = transaction.get_record(owner_model, owner_id, include_deleted=True)
        assert isinstance(owner, MailOwner)
        owner.mail_status = status
        transaction.mark_changed(owner)
