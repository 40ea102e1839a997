from datetime import timedelta

import jwt
import pytest

from tests.support.app_store import GRACE_PERIOD, AppleStatus
from tests.support.apple import BUNDLE_ID
from tests.support.billing import (
    get_plan,
    get_subscription,
    purchase_pro,
    send_notification,
    submit_purchase,
)
from tests.support.certificates import CertificateChain
from tests.support.errors import get_error


@pytest.fixture
def notify_status(anonymous_client, app_store, clock):
    def send_status(status):
        clock.advance_time(timedelta(minutes=1))
        app_store.status = status
        return send_notification(anonymous_client, app_store.sign_notification())

    return send_status


@pytest.mark.parametrize(
    "claims",
    [{"bundleId": "app.other"}, {"productId": "other"}, {"environment": "Xcode"}],
)
def test_rejects_transaction_with_unexpected_claim(admin_client, app_store, claims):
    purchase = {"store": "app_store", "token": app_store.sign_transaction(**claims)}

    response = submit_purchase(admin_client, purchase)

    assert get_error(response) == (422, "invalid_purchase")


def test_api_request_has_signed_bearer_token(app_store):
    app_store.create_verifier().verify_purchase(app_store.sign_transaction())

    token = jwt.decode_complete(
        app_store.requests[0].bearer_token,
        jwt.Key.load(app_store.api_key.public_key(), "ES256"),
        algorithms=["ES256"],
        audience="appstoreconnect-v1",
        issuer="test-issuer",
        options={"verify_exp": False, "verify_iat": False},
    )
    assert (token["header"]["kid"], token["payload"]["bid"]) == ("test-key", BUNDLE_ID)


@pytest.mark.parametrize(
    ("status", "expected_plan"),
    [
        (AppleStatus.ACTIVE, "pro"),
        (AppleStatus.GRACE_PERIOD, "pro"),
        (AppleStatus.BILLING_RETRY, "free"),
        (AppleStatus.EXPIRED, "free"),
        (AppleStatus.REVOKED, "free"),
    ],
)
def test_notification_sets_plan(
    admin_client, app_store, notify_status, status, expected_plan
):
    purchase_pro(admin_client, app_store)

    notify_status(status).raise_for_status()

    assert get_plan(admin_client) == expected_plan


def test_grace_period_extends_expiry(admin_client, app_store, notify_status):
    purchase_pro(admin_client, app_store)

    notify_status(AppleStatus.GRACE_PERIOD)

    expected_expiry = app_store.expires_at + GRACE_PERIOD
    assert get_subscription(admin_client).expires_at == expected_expiry


def test_notification_upgrades_without_device(admin_client, app_store, notify_status):
    app_store.create_purchase(admin_client.shop_id)

    notify_status(AppleStatus.ACTIVE)

    assert get_plan(admin_client) == "pro"


def test_replayed_transaction_keeps_refund(admin_client, app_store, notify_status):
    purchase = purchase_pro(admin_client, app_store)
    notify_status(AppleStatus.REVOKED)

    response = submit_purchase(admin_client, purchase)

    assert get_error(response) == (409, "purchase_inactive")
    assert get_plan(admin_client) == "free"


def test_replayed_notification_keeps_refund(admin_client, app_store, notify_status):
    purchase_pro(admin_client, app_store)
    earlier_notification = app_store.sign_notification()
    notify_status(AppleStatus.REVOKED)

    send_notification(admin_client, earlier_notification).raise_for_status()

    assert get_plan(admin_client) == "free"


def test_forged_notification_changes_nothing(admin_client, app_store, notify_status):
    purchase_pro(admin_client, app_store)
    app_store.chain = CertificateChain()

    response = notify_status(AppleStatus.REVOKED)

    assert get_error(response) == (422, "invalid_purchase")
    assert get_plan(admin_client) == "pro"


@pytest.mark.parametrize(
    "data",
    [
        {"bundleId": "app.other"},
        {"appAppleId": 1},
        {"signedTransactionInfo": "unsigned"},
        {"signedRenewalInfo": "unsigned"},
    ],
)
def test_rejects_notification_with_unexpected_data(anonymous_client, app_store, data):
    response = send_notification(anonymous_client, app_store.sign_notification(**data))

    assert get_error(response) == (422, "invalid_purchase")


def test_acknowledges_notification_without_data(anonymous_client, app_store):
    notification = app_store.sign_claims({"notificationType": "UNKNOWN"})

    assert send_notification(anonymous_client, notification).status_code == 204


def test_acknowledges_notification_without_shop(notify_status):
    assert notify_status(AppleStatus.ACTIVE).status_code == 204


def test_subscribing_again_for_other_shop_moves_subscription(
    admin_client, other_shop_client, app_store
):
    purchase_pro(admin_client, app_store)

    purchase_pro(other_shop_client, app_store)

    assert (get_plan(admin_client), get_plan(other_shop_client)) == ("free", "pro")
