"""Simulates the SMS gateway's calls, for `npm run dev:reply` and end-to-end tests."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.schemas import ApiModel, LongText, PhoneNumber
from hoistbook.sms.inbound import InboundSms, store_inbound_message
from hoistbook.sms.models import SenderAssignment, SmsFailureReason, SmsMessage
from hoistbook.sms.status import mark_message_failed
from hoistbook.sync.transaction import open_shop_transaction

router = APIRouter()


class SmsReplyRequest(ApiModel):
    customer_phone: PhoneNumber
    body: LongText
    # Defaults to the last shop to start texting `customer_phone`.
    shop_id: UUID | None = None


@router.post("/sms-replies")
def simulate_reply(context: Context, request: SmsReplyRequest) -> None:
    query = (
        select(SenderAssignment.sender_number)
        .filter_by(customer_phone=request.customer_phone)
        .order_by(SenderAssignment.sender_number.desc())
    )
    if request.shop_id:
        query = query.filter_by(shop_id=request.shop_id)
    with context.session_factory() as session:
        sender_number = session.scalar(query)
    if sender_number is None:
        message = f"No shop has texted customer_phone={request.customer_phone}"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    inbound_sms = InboundSms(
        sender_number=sender_number,
        customer_phone=request.customer_phone,
        body=request.body,
        sent_at=context.adapters.clock(),
    )
    store_inbound_message(context, inbound_sms)


class SmsFailureRequest(ApiModel):
    shop_id: UUID
    message_id: UUID


@router.post("/sms-failures")
def simulate_delivery_failure(context: Context, request: SmsFailureRequest) -> None:
    with open_shop_transaction(
        context, shop_id=request.shop_id, actor_id=None
    ) as transaction:
        message = transaction.get_record(SmsMessage, request.message_id)
        mark_message_failed(transaction, message, SmsFailureReason.UNDELIVERED)
