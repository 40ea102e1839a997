"""The production key source, against a loopback server."""

from datetime import timedelta

import pytest

from hoistbook.adapters.apple_keys import AppleKeySource
from tests.support.apple import FakeAppleIssuer
from tests.support.auth import (
    create_identity_token,
    post_identity_token,
    sign_in_client,
)
from tests.support.errors import get_error
from tests.support.http_server import JsonServer


@pytest.fixture
def key_server(apple_issuer):
    with JsonServer({"keys": [apple_issuer.public_jwk]}) as server:
        yield server


@pytest.fixture
def key_source(key_server, clock):
    return AppleKeySource(base_url=key_server.url, clock=clock)


def attempt_sign_in(client, issuer):
    return post_identity_token(client, create_identity_token(client, issuer))


def test_keys_are_downloaded_once(anonymous_client, apple_issuer, key_server):
    sign_in_client(anonymous_client, apple_issuer)
    sign_in_client(anonymous_client, apple_issuer)

    assert key_server.request_paths == ["/auth/keys"]


def test_unknown_kid_reloads_keys(user_client, key_server, clock):
    rotated_issuer = FakeAppleIssuer("rotated-key")
    key_server.response_body = {"keys": [rotated_issuer.public_jwk]}
    clock.advance_time(timedelta(minutes=1))

    assert attempt_sign_in(user_client, rotated_issuer).status_code == 200


def test_reloads_for_unknown_kid_are_rate_limited(key_source, key_server):
    key_source.find_signing_key("unknown-1")
    key_source.find_signing_key("unknown-2")

    assert len(key_server.request_paths) == 1


def test_failed_download_returns_503(anonymous_client, apple_issuer, key_server):
    key_server.response_status = 500

    response = attempt_sign_in(anonymous_client, apple_issuer)

    assert get_error(response) == (503, "service_unavailable")


@pytest.mark.parametrize("body", [[], {}, {"keys": []}, {"keys": ["text"]}], ids=str)
def test_malformed_key_set_returns_503(
    anonymous_client, apple_issuer, key_server, body
):
    key_server.response_body = body

    response = attempt_sign_in(anonymous_client, apple_issuer)

    assert get_error(response) == (503, "service_unavailable")


def test_failed_download_is_not_retried_immediately(
    anonymous_client, apple_issuer, key_server
):
    key_server.response_status = 500
    attempt_sign_in(anonymous_client, apple_issuer)

    response = attempt_sign_in(anonymous_client, apple_issuer)

    assert response.status_code == 503
    assert len(key_server.request_paths) == 1


def test_sign_in_recovers_after_failed_download(
    anonymous_client, apple_issuer, key_server, clock
):
    key_server.response_status = 500
    attempt_sign_in(anonymous_client, apple_issuer)
    key_server.response_status = 200
    clock.advance_time(timedelta(seconds=10))

    assert attempt_sign_in(anonymous_client, apple_issuer).status_code == 200
