from datetime import timedelta
from urllib.parse import parse_qsl

import jwt
import pytest

from tests.support.billing import get_plan, purchase_pro, submit_purchase
from tests.support.errors import get_error
from tests.support.play_store import CLIENT_EMAIL, SERVICE_ACCOUNT_KEY


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "pro"),
        ("IN_GRACE_PERIOD", "pro"),
        ("CANCELED", "pro"),
        ("PENDING", "free"),
        ("PAUSED", "free"),
        ("ON_HOLD", "free"),
        ("EXPIRED", "free"),
        ("PENDING_PURCHASE_CANCELED", "free"),
        ("UNSPECIFIED", "free"),
    ],
)
def test_subscription_state_sets_plan(admin_client, play_store, state, expected_plan):
    play_store.state = state

    submit_purchase(admin_client, play_store.create_purchase(admin_client.shop_id))

    assert get_plan(admin_client) == expected_plan


def test_rejects_other_product(admin_client, play_store):
    play_store.product_id = "other"

    response = submit_purchase(admin_client, play_store.create_purchase(None))

    assert get_error(response) == (422, "invalid_purchase")


def test_accepted_purchase_is_acknowledged(admin_client, play_store):
    purchase_pro(admin_client, play_store)

    assert play_store.is_acknowledged


def test_replacement_purchase_stays_with_its_shop(
    admin_client, other_shop_client, play_store
):
    original = purchase_pro(admin_client, play_store)
    replacement = play_store.create_purchase(None, linked_token=original["token"])

    response = submit_purchase(other_shop_client, replacement)

    assert get_error(response) == (409, "purchase_in_use")


def test_access_token_request_has_signed_assertion(play_store):
    play_store.create_verifier().verify_purchase(play_store.token)

    form = dict(parse_qsl(play_store.requests[0].body))
    claims = jwt.decode(
        form["assertion"],
        jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
        algorithms=["RS256"],
        audience=f"{play_store.url}/token",
        issuer=CLIENT_EMAIL,
        options={"verify_exp": False, "verify_iat": False},
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(30, 1), (60, 2)])
def test_access_token_is_reused_until_expiry(
    play_store, clock, elapsed_minutes, expected_count
):
    verifier = play_store.create_verifier()
    verifier.verify_purchase(play_store.token)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    verifier.verify_purchase(play_store.token)

    paths = [request.path for request in play_store.requests]
    assert paths.count("/token") == expected_count
