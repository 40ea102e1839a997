from uuid import UUID

from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.shops.models import Plan, Shop
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sms.models import SmsDirection, SmsMessage, SmsStatus
from hoistbook.sms.schemas import (
    CreateSmsMessage,
    MarkSmsMessageRead,
    RetrySmsMessage,
    SmsMessageFields,
    SmsMessageMutation,
)
from hoistbook.sms.status import requeue_message
from hoistbook.sync.transaction import ShopTransaction


def is_sms_enabled(shop: Shop) -> bool:
    return shop.plan == Plan.PRO and shop.sms_addon


def apply_sms_message_mutation(
    transaction: ShopTransaction, mutation: SmsMessageMutation
) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    match mutation:
        case CreateSmsMessage():
            require_pro_plan(transaction.get_shop())
            queue_message(transaction, mutation.record_id, mutation.fields)
        case RetrySmsMessage():
            require_pro_plan(transaction.get_shop())
            message = transaction.get_record(SmsMessage, mutation.record_id)
            if message.status == SmsStatus.FAILED:
                requeue_message(transaction, message)
        case MarkSmsMessageRead():
            message = transaction.get_record(SmsMessage, mutation.record_id)
            transaction.patch_record(message, {"read": True})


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
