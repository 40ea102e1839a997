"""Arranges and inspects text messages through the API and the worker's scans."""

from datetime import datetime, timedelta

from fastapi.testclient import TestClient
from httpx2 import Response

from dev.adapters.logging_text_gateway import SENDER_NUMBERS, WEBHOOK_SECRET
from hoistbook.context import ServerContext
from hoistbook.shops.models import Plan
from hoistbook.sms.schemas import SmsMessageRecord
from hoistbook.sms.tasks import queue_due_reminders, send_queued_sms
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME, FakeClock
from tests.support.shops import MemberClient, set_shop_fields
from tests.support.sync import commit_mutation, pull_page, pull_record

CUSTOMER_PHONE = "+447700900123"
WEBHOOK_CREDENTIALS = ("kannel", WEBHOOK_SECRET)


def build_create_sms_message(**overrides) -> dict:
    defaults = {"customer_phone": CUSTOMER_PHONE, "body": "Your car is ready."}
    return build_mutation("smsMessage.create", **(defaults | overrides))


def enable_sms_addon(client: MemberClient) -> None:
    set_shop_fields(client, plan=Plan.PRO, sms_addon=True)


def run_sms_scans(context: ServerContext) -> None:
    queue_due_reminders(context)
    send_queued_sms(context)


def send_sms(client: MemberClient, **overrides) -> SmsMessageRecord:
    message = commit_mutation(client, build_create_sms_message(**overrides))
    send_queued_sms(client.app.state.context)
    return pull_record(client, message.id)


def post_inbound_sms(
    client: TestClient,
    body: str | bytes,
    *,
    customer_phone: str = CUSTOMER_PHONE,
    sender_number: str = SENDER_NUMBERS[0],
    sent_at: datetime = START_TIME,
    credentials: tuple[str, str] | None = WEBHOOK_CREDENTIALS,
) -> Response:
    headers = {
        "X-Kannel-From": customer_phone,
        "X-Kannel-To": sender_number,
        "X-Kannel-Time": f"{sent_at:%Y-%m-%d %H:%M:%S}",
    }
    return client.post(
        "/webhooks/kannel/inbound", content=body, headers=headers, auth=credentials
    )


def list_inbound_bodies(client: TestClient) -> list[str]:
    messages = pull_page(client).changes.sms_messages
    return [message.body for message in messages if message.direction == "in"]


def run_daily_scans(
    context: ServerContext, clock: FakeClock, *, day_count: int
) -> None:
    for _ in range(day_count):
        run_sms_scans(context)
        clock.advance_time(timedelta(days=1))


def list_reminder_messages(client: TestClient) -> list[SmsMessageRecord]:
    messages = pull_page(client).changes.sms_messages
    return sorted(
        (message for message in messages if message.is_reminder),
        key=lambda message: message.created_at,
    )
