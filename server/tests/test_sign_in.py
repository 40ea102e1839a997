from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.apple import FakeAppleIssuer
from tests.support.auth import (
    create_identity_token,
    post_identity_token,
    sign_in_client,
)
from tests.support.errors import get_error


def test_first_sign_in_creates_account_without_membership(user_client):
    assert user_client.get("/auth/account").json()["membership"] is None


def test_subject_identifies_account_when_email_changes(anonymous_client, apple_issuer):
    subject = str(uuid4())
    first_account = sign_in_client(anonymous_client, apple_issuer, sub=subject)

    account = sign_in_client(
        anonymous_client, apple_issuer, sub=subject, email="new@example.com"
    )

    assert account.user_id == first_account.user_id


def test_name_from_first_authorisation_is_kept(anonymous_client, apple_issuer):
    subject = str(uuid4())
    token = create_identity_token(anonymous_client, apple_issuer, sub=subject)
    post_identity_token(anonymous_client, token, full_name="Dana Reid")

    account = sign_in_client(anonymous_client, apple_issuer, sub=subject)

    assert account.name == "Dana Reid"


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [
        (True, "dana@example.com"),
        ("true", "dana@example.com"),
        (False, None),
        ("false", None),
        (None, None),
    ],
)
def test_only_verified_email_is_stored(
    anonymous_client, apple_issuer, email_verified, expected_email
):
    account = sign_in_client(
        anonymous_client,
        apple_issuer,
        email="Dana@Example.com",
        email_verified=email_verified,
    )

    assert account.email == expected_email


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.invalid"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": None},
        {"nonce": "not-issued"},
    ],
    ids=str,
)
def test_sign_in_rejects_invalid_claim(anonymous_client, apple_issuer, claims):
    token = create_identity_token(anonymous_client, apple_issuer, **claims)

    response = post_identity_token(anonymous_client, token)

    assert get_error(response) == (401, "invalid_identity_token")


@pytest.mark.parametrize("key_id", ["test-key", "unknown-key"])
def test_sign_in_rejects_signature_of_another_key(anonymous_client, key_id):
    token = create_identity_token(anonymous_client, FakeAppleIssuer(key_id))

    response = post_identity_token(anonymous_client, token)

    assert get_error(response) == (401, "invalid_identity_token")


def test_sign_in_rejects_malformed_token(anonymous_client):
    response = post_identity_token(anonymous_client, "not-a-jwt")

    assert get_error(response) == (401, "invalid_identity_token")


def test_nonce_is_single_use(anonymous_client, apple_issuer):
    token = create_identity_token(anonymous_client, apple_issuer)
    post_identity_token(anonymous_client, token).raise_for_status()

    response = post_identity_token(anonymous_client, token)

    assert get_error(response) == (401, "invalid_identity_token")


def test_nonce_expires_after_ten_minutes(anonymous_client, apple_issuer, clock):
    token = create_identity_token(anonymous_client, apple_issuer)
    clock.advance_time(timedelta(minutes=10))

    response = post_identity_token(anonymous_client, token)

    assert get_error(response) == (401, "invalid_identity_token")
