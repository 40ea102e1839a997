from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sms.models import SmsMessage, SmsStatus
from hoistbook.sms.schemas import (
    CreateSmsMessage,
    MarkSmsMessageRead,
    RetrySmsMessage,
    SmsMessageMutation,
)
from hoistbook.sms.service import queue_message
from hoistbook.sms.status import requeue_message
from hoistbook.sms.tasks import send_queued_sms
from hoistbook.sync.transaction import ShopTransaction


def apply_sms_message_mutation(
    transaction: ShopTransaction, mutation: SmsMessageMutation
) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    match mutation:
        case CreateSmsMessage():
            require_pro_plan(transaction.get_shop())
            queue_message(transaction, mutation.record_id, mutation.fields)
            transaction.scans_after_commit.add(send_queued_sms)
        case RetrySmsMessage():
            require_pro_plan(transaction.get_shop())
            message = transaction.get_record(SmsMessage, mutation.record_id)
            if message.status == SmsStatus.FAILED:
                requeue_message(transaction, message)
                transaction.scans_after_commit.add(send_queued_sms)
        case MarkSmsMessageRead():
            message = transaction.get_record(SmsMessage, mutation.record_id)
            transaction.patch_record(message, {"read": True})
