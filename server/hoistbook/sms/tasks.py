from sqlalchemy import select

from hoistbook.context import ServerContext
from hoistbook.shops.models import Shop
from hoistbook.sms.models import SmsMessage, SmsStatus
from hoistbook.sms.outbound import send_message
from hoistbook.sms.reminders import claim_reminder, list_due_reminders
from hoistbook.sync.transaction import open_shop_transaction
from hoistbook.worker.scans import request_scan


def queue_due_reminders(context: ServerContext) -> None:
    now = context.adapters.clock()
    # This first read takes no lock, so a shop with nothing due is not written to.
    with context.session_factory() as session:
        shop_ids = [
            shop.id
            for shop in session.scalars(select(Shop).where(Shop.sms_addon)).all()
            if list_due_reminders(session, shop=shop, now=now)
        ]
    for shop_id in shop_ids:
        with open_shop_transaction(
            context, shop_id=shop_id, actor_id=None
        ) as transaction:
            for reminder in list_due_reminders(
                transaction.session, shop=transaction.get_shop(), now=transaction.now
            ):
                claim_reminder(transaction, reminder)
    if shop_ids:
        request_scan(context, send_queued_sms)


def send_queued_sms(context: ServerContext) -> None:
    with context.session_factory() as session:
        due_messages = session.execute(
            select(SmsMessage.shop_id, SmsMessage.id)
            .where(
                SmsMessage.status == SmsStatus.QUEUED,
                SmsMessage.due_at <= context.adapters.clock(),
            )
            .order_by(SmsMessage.created_at)
        ).all()
    for shop_id, message_id in due_messages:
        send_message(context, shop_id=shop_id, message_id=message_id)
