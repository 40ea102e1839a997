import pytest

from dev.adapters.logging_text_gateway import SENDER_NUMBERS
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME, get_time
from tests.support.errors import get_error
from tests.support.sms import (
    WEBHOOK_CREDENTIALS,
    enable_sms_addon,
    list_inbound_bodies,
    post_inbound_sms,
    send_sms,
)
from tests.support.sync import commit_mutation, pull_page, pull_record


@pytest.fixture(autouse=True)
def sent_message(sms_client):
    return send_sms(sms_client)


@pytest.fixture
def report_delivery(anonymous_client, text_gateway):
    """A function that reports a Kannel status for `sent_message`."""

    def report_status(status, credentials=WEBHOOK_CREDENTIALS):
        path = f"/webhooks/kannel/delivery/{text_gateway.messages[0].attempt_id}"
        return anonymous_client.get(path, params={"status": status}, auth=credentials)

    return report_status


def test_repeated_webhook_stores_one_message(sms_client):
    responses = [post_inbound_sms(sms_client, "Thanks 👍") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert list_inbound_bodies(sms_client) == ["Thanks 👍"]


def test_same_text_at_another_time_is_stored(sms_client):
    post_inbound_sms(sms_client, "Yes")
    post_inbound_sms(sms_client, "Yes", sent_at=get_time(minutes=1))

    assert list_inbound_bodies(sms_client) == ["Yes", "Yes"]


@pytest.mark.parametrize("credentials", [None, ("kannel", "wrong-secret")])
def test_inbound_webhook_requires_secret(anonymous_client, credentials):
    response = post_inbound_sms(anonymous_client, "Hello", credentials=credentials)

    assert get_error(response) == (401, "unauthenticated")


def test_delivery_webhook_requires_secret(report_delivery):
    assert get_error(report_delivery(1, credentials=None)) == (401, "unauthenticated")


@pytest.mark.parametrize("customer_phone", ["447700900123", "00447700900123"])
def test_international_prefix_is_normalised(sms_client, customer_phone):
    post_inbound_sms(sms_client, "Hello", customer_phone=customer_phone)

    assert list_inbound_bodies(sms_client) == ["Hello"]


def test_invalid_bytes_do_not_lose_message(sms_client):
    post_inbound_sms(sms_client, b"Hi\x00\xff")

    assert list_inbound_bodies(sms_client) == ["Hi\ufffd"]


def test_message_from_unknown_number_is_discarded(sms_client):
    response = post_inbound_sms(sms_client, "Hello", customer_phone="+447700900999")

    assert response.status_code == 200
    assert list_inbound_bodies(sms_client) == []


def test_reply_reaches_only_owner_of_sender_number(sms_client, other_shop_client):
    enable_sms_addon(other_shop_client)
    send_sms(other_shop_client)

    post_inbound_sms(sms_client, "Hello", sender_number=SENDER_NUMBERS[1])

    assert list_inbound_bodies(other_shop_client) == ["Hello"]
    assert list_inbound_bodies(sms_client) == []


def test_mark_read_applies_to_colleagues(sms_client, admin_client):
    post_inbound_sms(sms_client, "Hello")
    messages = pull_page(sms_client).changes.sms_messages
    [unread_id] = [message.id for message in messages if not message.read]

    commit_mutation(sms_client, build_mutation("smsMessage.markRead", unread_id))

    assert pull_record(admin_client, unread_id).read


def test_stop_blocks_replies(sms_client):
    post_inbound_sms(sms_client, "Stop.")

    assert send_sms(sms_client).failure_reason == "opted_out"


def test_stop_applies_to_one_shop(sms_client, other_shop_client):
    enable_sms_addon(other_shop_client)

    post_inbound_sms(sms_client, "STOP")

    assert send_sms(other_shop_client).status == "sent"


def test_later_start_overrides_delayed_stop(sms_client):
    post_inbound_sms(sms_client, "START")
    post_inbound_sms(sms_client, "STOP", sent_at=get_time(minutes=-1))

    assert send_sms(sms_client).status == "sent"


def test_delivery_report_records_time(sms_client, sent_message, report_delivery):
    report_delivery(1)

    assert pull_record(sms_client, sent_message.id).delivered_at == START_TIME


@pytest.mark.parametrize(
    ("kannel_status", "expected_status"),
    [(2, "failed"), (16, "failed"), (4, "sent"), (8, "sent")],
)
def test_only_final_failure_report_fails_message(
    sms_client, sent_message, report_delivery, kannel_status, expected_status
):
    report_delivery(kannel_status)

    assert pull_record(sms_client, sent_message.id).status == expected_status


def test_report_on_superseded_attempt_is_ignored(
    sms_client, sent_message, report_delivery
):
    report_delivery(2)
    commit_mutation(sms_client, build_mutation("smsMessage.retry", sent_message.id))

    report_delivery(2)

    assert pull_record(sms_client, sent_message.id).status == "queued"
