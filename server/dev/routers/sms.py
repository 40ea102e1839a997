"""Simulates a customer's reply, for `npm run dev:reply` and end-to-end tests."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.schemas import ApiModel, LongText, PhoneNumber
from hoistbook.sms.inbound import InboundSms, store_inbound_message
from hoistbook.sms.models import SenderAssignment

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
