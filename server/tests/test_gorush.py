from dataclasses import replace
from uuid import uuid4

import pytest

from hoistbook.adapters.gorush import GorushSettings, create_push_sender
from hoistbook.adapters.push_sender import (
    InvalidPushTokenError,
    NullPushSender,
    PermanentPushError,
    PushMessage,
    PushPlatform,
    TransientPushError,
)
from tests.support.apple import BUNDLE_ID
from tests.support.gorush import serve_gorush

IOS_MESSAGE = PushMessage(
    id=uuid4(),
    platform=PushPlatform.IOS,
    token="device-token",
    title="Text from Dana",
    body="See you then 👍",
    data={"customerPhone": "+447700900123"},
)


@pytest.fixture
def relay():
    with serve_gorush() as server:
        yield server


@pytest.fixture
def sender(relay):
    settings = GorushSettings(gorush_url=relay.url, gorush_bearer_token="test-secret")
    return create_push_sender(settings, bundle_id=BUNDLE_ID)


def test_ios_request_nests_data_under_body(relay, sender):
    sender.send_message(IOS_MESSAGE)

    assert relay.notifications == [
        {
            "tokens": ["device-token"],
            "platform": 1,
            "title": "Text from Dana",
            "message": "See you then 👍",
            "topic": BUNDLE_ID,
            "push_type": "alert",
            "sound": "default",
            "collapse_id": str(IOS_MESSAGE.id),
            "data": {"body": IOS_MESSAGE.data},
        }
    ]


def test_android_request_has_channel_and_no_topic(relay, sender):
    message = replace(IOS_MESSAGE, platform=PushPlatform.ANDROID)

    sender.send_message(message)

    assert relay.notifications == [
        {
            "tokens": ["device-token"],
            "platform": 2,
            "title": "Text from Dana",
            "message": "See you then 👍",
            "android": {
                "priority": "high",
                "notification": {"channel_id": "shop-updates", "tag": str(message.id)},
            },
            "data": message.data | {"tag": str(message.id)},
        }
    ]


def test_request_authenticates_to_push_route(relay, sender):
    sender.send_message(IOS_MESSAGE)

    assert relay.request_paths == ["/api/push"]
    assert relay.authorization == "Bearer test-secret"


@pytest.mark.parametrize(
    ("error_text", "expected_error"),
    [
        ("Unregistered", InvalidPushTokenError),
        ("Requested entity was not found.", InvalidPushTokenError),
        ("max capacity reached", TransientPushError),
        ("ServiceUnavailable", TransientPushError),
        ('Post "https://apns.example/3/device/1": EOF', TransientPushError),
        ("failed to establish a connection: dial tcp", TransientPushError),
        ("The service is currently unavailable.", TransientPushError),
        ("PayloadTooLarge", PermanentPushError),
    ],
)
def test_logged_failure_is_classified(relay, sender, error_text, expected_error):
    entry = {"type": "failed-push", "token": "************", "error": error_text}
    relay.response_body["logs"] = [entry]

    with pytest.raises(expected_error):
        sender.send_message(IOS_MESSAGE)


def test_disabled_platform_is_permanent_error(relay, sender):
    relay.response_body["counts"] = 0

    with pytest.raises(PermanentPushError, match="platform=ios"):
        sender.send_message(IOS_MESSAGE)


@pytest.mark.parametrize("status", [401, 502])
def test_error_status_is_transient_error(relay, sender, status):
    relay.response_status = status

    with pytest.raises(TransientPushError):
        sender.send_message(IOS_MESSAGE)


def test_malformed_response_is_transient_error(relay, sender):
    relay.response_body = "Welcome"

    with pytest.raises(TransientPushError):
        sender.send_message(IOS_MESSAGE)


def test_missing_url_disables_sending():
    sender = create_push_sender(GorushSettings(gorush_url=None), bundle_id=BUNDLE_ID)

    assert isinstance(sender, NullPushSender)
