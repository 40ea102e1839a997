from datetime import timedelta

import pytest

from dev.adapters.logging_text_gateway import SENDER_NUMBERS
from hoistbook.adapters.text_gateway import (
    GatewayRejectionError,
    GatewayUnavailableError,
    UnknownOutcomeError,
)
from hoistbook.sms.outbound import ATTEMPT_TIMEOUT, MAX_ATTEMPT_COUNT
from hoistbook.sms.schemas import MAX_REPLY_LENGTH
from hoistbook.sms.tasks import send_queued_sms
from tests.support.builders.mutations import build_mutation
from tests.support.shops import set_shop_fields
from tests.support.sms import build_create_sms_message, enable_sms_addon, send_sms
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_page,
    pull_record,
    push_mutations,
)


def test_reply_is_sent_through_gateway(sms_client, text_gateway):
    message = send_sms(sms_client, body="Ready at 3 🚗")

    assert message.status == "sent"
    assert [sms.body for sms in text_gateway.messages] == ["Ready at 3 🚗"]


def test_reply_requests_immediate_scan(sms_client, scan_queue):
    commit_mutation(sms_client, build_create_sms_message())

    assert "send_queued_sms" in scan_queue.scan_names


@pytest.mark.parametrize(
    "fields",
    [{"body": " "}, {"body": "x" * (MAX_REPLY_LENGTH + 1)}, {"customer_phone": "0770"}],
)
def test_invalid_reply_is_rejected(sms_client, fields):
    response = push_mutations(sms_client, [build_create_sms_message(**fields)])

    assert get_error_codes(response) == ["invalid_request"]


def test_free_shop_cannot_send(admin_client):
    response = push_mutations(admin_client, [build_create_sms_message()])

    assert get_error_codes(response) == ["pro_plan_required"]


def test_reply_fails_with_addon_disabled(sms_client):
    set_shop_fields(sms_client, sms_addon=False)

    assert send_sms(sms_client).failure_reason == "addon_disabled"


def test_mechanic_cannot_write_messages(sms_client, mechanic_client):
    message = send_sms(sms_client)
    mutations = [
        build_create_sms_message(),
        build_mutation("smsMessage.retry", message.id),
        build_mutation("smsMessage.markRead", message.id),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["forbidden"] * 3


def test_mechanic_pull_neither_returns_nor_counts_messages(sms_client, mechanic_client):
    cursor = pull_page(mechanic_client).cursor
    push_mutations(sms_client, [build_create_sms_message() for _ in range(3)])

    page = pull_page(mechanic_client, since=cursor, limit=1)

    assert (page.changes.sms_messages, page.remaining_count) == ([], 0)


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [(GatewayRejectionError(), "rejected"), (UnknownOutcomeError(), "unknown_outcome")],
)
def test_gateway_error_fails_message(sms_client, text_gateway, error, expected_reason):
    text_gateway.error = error

    message = send_sms(sms_client)

    assert (message.status, message.failure_reason) == ("failed", expected_reason)


def test_message_is_sent_after_short_outage(sms_client, text_gateway, context, clock):
    text_gateway.error = GatewayUnavailableError()
    message = send_sms(sms_client)

    text_gateway.error = None
    clock.advance_time(timedelta(minutes=1))
    send_queued_sms(context)

    assert pull_record(sms_client, message.id).status == "sent"


def test_message_fails_after_last_attempt(sms_client, text_gateway, context, clock):
    text_gateway.error = GatewayUnavailableError()
    message = commit_mutation(sms_client, build_create_sms_message())

    for _ in range(MAX_ATTEMPT_COUNT):
        send_queued_sms(context)
        clock.advance_time(timedelta(minutes=1))

    assert pull_record(sms_client, message.id).failure_reason == "gateway_unavailable"


def test_attempt_of_killed_worker_is_not_repeated(
    sms_client, text_gateway, context, clock
):
    message = commit_mutation(sms_client, build_create_sms_message())
    text_gateway.error = SystemExit()
    with pytest.raises(SystemExit):
        send_queued_sms(context)

    text_gateway.error = None
    clock.advance_time(ATTEMPT_TIMEOUT)
    send_queued_sms(context)

    assert pull_record(sms_client, message.id).failure_reason == "unknown_outcome"


def test_two_retries_send_failed_message_once(sms_client, text_gateway, context):
    text_gateway.error = GatewayRejectionError()
    message = send_sms(sms_client)
    text_gateway.error = None

    for _ in range(2):
        commit_mutation(sms_client, build_mutation("smsMessage.retry", message.id))
        send_queued_sms(context)

    assert len(text_gateway.messages) == 1


def test_each_shop_keeps_its_own_sender_number(
    sms_client, other_shop_client, text_gateway
):
    enable_sms_addon(other_shop_client)

    for client in [sms_client, other_shop_client] * 2:
        send_sms(client)

    sender_numbers = [sms.sender_number for sms in text_gateway.messages]
    assert sender_numbers == SENDER_NUMBERS[:2] * 2


def test_message_fails_without_free_sender_number(
    sms_client, other_shop_client, text_gateway
):
    text_gateway.sender_numbers = SENDER_NUMBERS[:1]
    enable_sms_addon(other_shop_client)
    send_sms(other_shop_client)

    assert send_sms(sms_client).failure_reason == "no_sender_number"
