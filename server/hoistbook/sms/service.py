from uuid import UUID

from hoistbook.shops.models import Plan, Shop
from hoistbook.sms.models import SmsDirection, SmsMessage, SmsStatus
from hoistbook.sms.schemas import SmsMessageFields
from hoistbook.sync.transaction import ShopTransaction


def is_sms_enabled(shop: Shop) -> bool:
    return shop.plan == Plan.PRO and shop.sms_addon


def queue_message(
    transaction: ShopTransaction,
    message_id: UUID,
    fields: SmsMessageFields,
    *,
    is_reminder: bool = False,
) -> SmsMessage:
    message = SmsMessage(
        id=message_id,
        direction=SmsDirection.OUT,
        status=SmsStatus.QUEUED,
        read=True,
        is_reminder=is_reminder,
        due_at=transaction.now,
        **fields.dump_fields(),
    )
    transaction.add_record(message)
    return message
