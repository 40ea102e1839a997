from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from hoistbook.rate_limits.tasks import delete_expired_counters
from tests.support.errors import get_error


def create_client_with_new_address(app):
    return TestClient(app, client=(uuid4().hex, 50_000))


@pytest.fixture
def throttled_client(app, settings):
    settings.sign_in_requests_per_minute = 1
    client = create_client_with_new_address(app)
    client.post("/auth/nonce").raise_for_status()
    return client


@pytest.mark.parametrize(
    "path",
    ["nonce", "apple", "apple/browser", "apple/callback", "apple/browser/session"],
)
def test_sign_in_route_is_limited(throttled_client, path):
    assert get_error(throttled_client.post(f"/auth/{path}")) == (429, "rate_limited")


def test_other_address_is_not_limited(app, throttled_client):
    assert create_client_with_new_address(app).post("/auth/nonce").status_code == 200


def test_limit_resets_after_window(throttled_client, clock):
    clock.advance_time(timedelta(minutes=1))

    assert throttled_client.post("/auth/nonce").status_code == 200


def test_scan_keeps_unexpired_counter(context, throttled_client):
    delete_expired_counters(context)

    assert throttled_client.post("/auth/nonce").status_code == 429


def test_concurrent_requests_cannot_exceed_limit(app, settings):
    settings.sign_in_requests_per_minute = 3
    client = create_client_with_new_address(app)

    with ThreadPoolExecutor(max_workers=8) as executor:
        responses = executor.map(client.post, ["/auth/nonce"] * 8)

    assert sum(response.is_success for response in responses) == 3
