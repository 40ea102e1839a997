"""Queues mail in the caller's transaction; `mail.tasks` delivers it."""

from uuid import uuid4

from sqlalchemy import delete, update

from hoistbook.mail.message import Mail, build_message, sanitize_header_value
from hoistbook.mail.models import MailOwner, MailStatus, QueuedMail
from hoistbook.mail.tasks import send_queued_mail
from hoistbook.sync.transaction import ShopTransaction


def queue_mail(transaction: ShopTransaction, mail: Mail, *, owner: MailOwner) -> None:
    """Queue `mail` from the shop. `owner.mail_status` follows it from now on."""
    message = build_message(mail, now=transaction.now)
    transaction.session.execute(
        update(QueuedMail)
        .filter_by(shop_id=transaction.shop_id, owner_id=owner.id)
        .values(owner_id=None)
    )
    transaction.session.add(
        QueuedMail(
            shop_id=transaction.shop_id,
            id=uuid4(),
            owner_table_name=owner.__tablename__,
            owner_id=owner.id,
            from_name=sanitize_header_value(transaction.get_shop().name),
            mime_message=message.as_bytes(),
            queued_at=transaction.now,
            next_attempt_at=transaction.now,
        )
    )
    owner.mail_status = MailStatus.QUEUED
    transaction.mark_changed(owner)
    transaction.scans_after_commit.add(send_queued_mail)


def cancel_mail(transaction: ShopTransaction, *, owner: MailOwner) -> None:
    """Discard the latest mail of `owner` if it is still queued."""
    transaction.session.execute(
        delete(QueuedMail).filter_by(shop_id=transaction.shop_id, owner_id=owner.id)
    )
    owner.mail_status = None
    transaction.mark_changed(owner)
