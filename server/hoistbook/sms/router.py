"""Kannel's webhooks. Kannel repeats a request unless the status is 200 or 202."""

from datetime import UTC
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request
from fastapi.responses import PlainTextResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import NaiveDatetime

from hoistbook.adapters.kannel import GSM7_CODING, UCS2_CODING
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.sms.inbound import InboundSms, store_inbound_message
from hoistbook.sms.outbound import store_delivery_report

DELIVERED_STATUS = 1
FAILED_STATUSES = {2, 16}

BasicCredentials = Annotated[
    HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))
]


def authenticate_gateway(context: Context, credentials: BasicCredentials) -> None:
    gateway = context.adapters.text_gateway
    if not credentials or not gateway.verify_webhook_secret(credentials.password):
        message = "Expected Basic authentication with the webhook secret as password"
        raise ApiError(ErrorCode.UNAUTHENTICATED, message)


async def read_message_body(
    request: Request, x_kannel_coding: Annotated[str, Header()] = GSM7_CODING
) -> str:
    encoding = "utf-16-be" if x_kannel_coding == UCS2_CODING else "utf-8"
    return (await request.body()).decode(encoding, errors="replace")


def convert_to_e164(international_number: str) -> str:
    """Carriers write an international number with a prefix of +, 00 or nothing."""
    return "+" + international_number.removeprefix("+").removeprefix("00")


router = APIRouter(
    prefix="/webhooks/kannel",
    dependencies=[Depends(authenticate_gateway)],
    default_response_class=PlainTextResponse,
    include_in_schema=False,
)


@router.post("/inbound")
def receive_message(
    context: Context,
    body: Annotated[str, Depends(read_message_body)],
    x_kannel_from: Annotated[str, Header()],
    x_kannel_to: Annotated[str, Header()],
    x_kannel_time: Annotated[NaiveDatetime, Header()],
) -> None:
    inbound_sms = InboundSms(
        sender_number=convert_to_e164(x_kannel_to),
        customer_phone=convert_to_e164(x_kannel_from),
        body=body,
        sent_at=x_kannel_time.replace(tzinfo=UTC),
    )
    store_inbound_message(context, inbound_sms)


@router.get("/delivery/{attempt_id}")
def receive_delivery_report(context: Context, attempt_id: UUID, status: int) -> None:
    is_delivered = status == DELIVERED_STATUS
    if is_delivered or status in FAILED_STATUSES:
        store_delivery_report(context, attempt_id=attempt_id, is_delivered=is_delivered)
