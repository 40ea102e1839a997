import pytest

from tests.support.builders.customers import build_create_customer
from tests.support.notifications import run_notification_scan
from tests.support.sms import CUSTOMER_PHONE, post_inbound_sms, send_sms
from tests.support.sync import commit_mutation


@pytest.fixture(autouse=True)
def outbound_message(push_tokens, sms_client):
    return send_sms(sms_client)


def test_outbound_message_notifies_nobody(context):
    assert run_notification_scan(context) == []


def test_reply_notifies_front_desk_and_admin(context, anonymous_client):
    post_inbound_sms(anonymous_client, "See you then")

    assert run_notification_scan(context) == ["admin", "front_desk"]


def test_repeated_webhook_notifies_nobody(context, anonymous_client):
    post_inbound_sms(anonymous_client, "See you then")
    run_notification_scan(context)

    post_inbound_sms(anonymous_client, "See you then")

    assert run_notification_scan(context) == []


def test_notification_identifies_thread(
    context, push_sender, anonymous_client, sms_client
):
    commit_mutation(
        sms_client, build_create_customer(name="Alice", phone=CUSTOMER_PHONE)
    )
    post_inbound_sms(anonymous_client, "See you then 👍")

    run_notification_scan(context)

    message = push_sender.messages[0]
    assert (message.title, message.body) == ("Text from Alice", "See you then 👍")
    assert message.data["customerPhone"] == CUSTOMER_PHONE


def test_unknown_customer_is_named_by_phone(context, push_sender, anonymous_client):
    post_inbound_sms(anonymous_client, "See you then")

    run_notification_scan(context)

    assert push_sender.messages[0].title == f"Text from {CUSTOMER_PHONE}"
