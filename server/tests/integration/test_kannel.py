import socket
from threading import Thread

import pytest
import uvicorn
from pydantic import SecretStr

from hoistbook.adapters.kannel import KannelTextGateway
from hoistbook.sms.schemas import MAX_REPLY_LENGTH
from tests.support.kannel import KannelInstance
from tests.support.polling import wait_until
from tests.support.sms import list_inbound_bodies, post_inbound_sms, send_sms
from tests.support.sync import pull_record


@pytest.fixture
def api_socket():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def kannel(tmp_path, api_socket):
    return KannelInstance(tmp_path, api_port=api_socket.getsockname()[1])


@pytest.fixture
def text_gateway(kannel):
    return KannelTextGateway(kannel.url, kannel.settings)


@pytest.fixture
def carrier(app, api_socket, kannel):
    """Runs Kannel, and serves the API for its webhooks."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    thread = Thread(target=server.run, args=([api_socket],))
    thread.start()
    try:
        with kannel.run_processes() as fake_carrier:
            yield fake_carrier
    finally:
        server.should_exit = True
        thread.join()


def test_gsm7_text_reaches_carrier(sms_client, carrier):
    body = "Pads & rotors: £120 + 20% VAT"

    send_sms(sms_client, body=body)

    assert carrier.receive_payload(segment_count=1).decode() == body


def test_long_text_reaches_carrier_whole(sms_client, carrier):
    body = "0123456789" * 100

    send_sms(sms_client, body=body)

    assert carrier.receive_payload(segment_count=7).decode() == body


def test_longest_emoji_text_reaches_carrier_whole(sms_client, carrier):
    body = "🚗" * MAX_REPLY_LENGTH

    send_sms(sms_client, body=body)

    assert carrier.receive_payload(segment_count=30).decode("utf-16-be") == body


@pytest.mark.usefixtures("carrier")
def test_delivery_report_marks_message_delivered(sms_client):
    message = send_sms(sms_client)

    wait_until(lambda: pull_record(sms_client, message.id).delivered_at)


def test_long_reply_reaches_inbox_whole(sms_client, carrier):
    body = "Is £120 the total? " * 20 + "Thanks"
    send_sms(sms_client)

    carrier.send_text(body)

    wait_until(lambda: list_inbound_bodies(sms_client))
    assert list_inbound_bodies(sms_client) == [body]


def test_emoji_reply_reaches_inbox(sms_client, carrier):
    send_sms(sms_client)

    carrier.send_ucs2_text("Thanks 👍 谢谢")

    wait_until(lambda: list_inbound_bodies(sms_client))
    assert list_inbound_bodies(sms_client) == ["Thanks 👍 谢谢"]


@pytest.mark.usefixtures("carrier")
def test_wrong_password_fails_message(sms_client, kannel):
    kannel.settings.kannel_password = SecretStr("wrong-password")

    assert send_sms(sms_client).failure_reason == "rejected"


def test_webhook_refuses_wrong_secret(sms_client):
    response = post_inbound_sms(sms_client, "Hello", credentials=("kannel", "wrong"))

    assert response.status_code == 401
