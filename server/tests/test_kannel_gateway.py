import socket
from uuid import uuid4

import pytest
from httpx2 import Response
from pydantic import ValidationError

from dev.adapters.logging_text_gateway import SENDER_NUMBERS
from hoistbook.adapters.kannel import (
    KannelTextGateway,
    create_text_gateway,
    require_acceptance,
)
from hoistbook.adapters.text_gateway import (
    GatewayRejectionError,
    GatewayUnavailableError,
    OutboundSms,
    UnknownOutcomeError,
)
from tests.support.kannel import build_kannel_settings
from tests.support.sms import CUSTOMER_PHONE


@pytest.fixture
def unreachable_gateway():
    """Its port is bound by this test, and refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
        yield KannelTextGateway(url, build_kannel_settings(webhook_url=url))


def test_refused_connection_is_retryable(unreachable_gateway):
    message = OutboundSms(
        attempt_id=uuid4(),
        sender_number=SENDER_NUMBERS[0],
        customer_phone=CUSTOMER_PHONE,
        body="Hello",
    )

    with pytest.raises(GatewayUnavailableError):
        unreachable_gateway.send_message(message)


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (403, GatewayRejectionError),
        (503, GatewayUnavailableError),
        (504, UnknownOutcomeError),
    ],
)
def test_error_status_is_classified(status, expected_error):
    with pytest.raises(expected_error):
        require_acceptance(Response(status))


def test_server_without_kannel_accepts_no_webhook_secret(monkeypatch):
    monkeypatch.delenv("KANNEL_URL", raising=False)

    assert not create_text_gateway().verify_webhook_secret("")


def test_kannel_url_requires_webhook_secret(monkeypatch):
    monkeypatch.setenv("KANNEL_URL", "http://kannel.invalid")
    monkeypatch.delenv("KANNEL_WEBHOOK_SECRET", raising=False)

    with pytest.raises(ValidationError, match="kannel_webhook_secret"):
        create_text_gateway()
