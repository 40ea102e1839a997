import logging
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid5

from hoistbook.context import ServerContext
from hoistbook.notifications.service import notify_sms_received
from hoistbook.schemas import format_timestamp
from hoistbook.sms.consent import parse_consent_change
from hoistbook.sms.models import SenderAssignment, SmsDirection, SmsMessage, SmsStatus
from hoistbook.sync.transaction import open_shop_transaction

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class InboundSms:
    # The operator's number, to which the customer replied.
    sender_number: str
    customer_phone: str
    body: str
    sent_at: datetime


def store_inbound_message(context: ServerContext, inbound_sms: InboundSms) -> None:
    """Store a customer's message once, in the shop that owns its pair of numbers."""
    with context.session_factory() as session:
        assignment = session.get(
            SenderAssignment, (inbound_sms.customer_phone, inbound_sms.sender_number)
        )
    if assignment is None:
        logger.warning(
            "Discarded a message to sender_number=%s: no shop has texted its author",
            inbound_sms.sender_number,
        )
        return
    shop_id = assignment.shop_id
    message = build_inbound_message(shop_id, inbound_sms)
    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        if transaction.cache.is_id_used(message.id):
            return
        transaction.add_record(message)
        notify_sms_received(transaction, message)


def build_inbound_message(shop_id: UUID, inbound_sms: InboundSms) -> SmsMessage:
    # The gateway sends no message id, so the content identifies a repeated webhook.
    identity = [
        inbound_sms.sender_number,
        inbound_sms.customer_phone,
        format_timestamp(inbound_sms.sent_at),
        inbound_sms.body,
    ]
    return SmsMessage(
        id=uuid5(shop_id, "/".join(identity)),
        customer_phone=inbound_sms.customer_phone,
        direction=SmsDirection.IN,
        # PostgreSQL cannot store U+0000 in text.
        body=inbound_sms.body.replace("\0", ""),
        status=SmsStatus.RECEIVED,
        read=False,
        sent_at=inbound_sms.sent_at,
        consent_change=parse_consent_change(inbound_sms.body),
    )
