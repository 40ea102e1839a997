from datetime import timedelta

import pytest

from hoistbook.billing.subscriptions import RECHECK_INTERVAL, RECHECK_RETRY_DELAY
from tests.support.app_store import AppleStatus
from tests.support.billing import get_plan, get_subscription, purchase_pro


def test_follows_renewal(admin_client, billing_store, recheck_after):
    purchase_pro(admin_client, billing_store)
    billing_store.expires_at += timedelta(days=30)

    recheck_after(RECHECK_INTERVAL)

    assert get_subscription(admin_client).expires_at == billing_store.expires_at


def test_follows_refund(admin_client, app_store, recheck_after):
    purchase_pro(admin_client, app_store)
    app_store.status = AppleStatus.REVOKED

    recheck_after(RECHECK_INTERVAL)

    assert get_plan(admin_client) == "free"


def test_cancelled_subscription_ends_at_expiry(
    admin_client, play_store, recheck_after, clock
):
    purchase_pro(admin_client, play_store)
    play_store.state = "CANCELED"

    recheck_after(play_store.expires_at - clock())

    assert get_plan(admin_client) == "free"


def test_discarded_token_ends_subscription(admin_client, play_store, recheck_after):
    purchase_pro(admin_client, play_store)
    play_store.failure_status = 410

    recheck_after(RECHECK_RETRY_DELAY)

    assert get_plan(admin_client) == "free"


def test_recovered_payment_restores_pro(admin_client, play_store, recheck_after):
    purchase_pro(admin_client, play_store)
    play_store.state = "ON_HOLD"
    recheck_after(RECHECK_INTERVAL)
    play_store.state = "ACTIVE"

    recheck_after(RECHECK_INTERVAL)

    assert get_plan(admin_client) == "pro"


@pytest.mark.parametrize("failure_status", [200, 401, 404, 503])
def test_outage_past_expiry_keeps_pro(
    admin_client, billing_store, recheck_after, failure_status
):
    purchase_pro(admin_client, billing_store)
    billing_store.failure_status = failure_status

    recheck_after(timedelta(days=8))

    assert get_plan(admin_client) == "pro"


def test_retries_after_outage(admin_client, app_store, recheck_after):
    purchase_pro(admin_client, app_store)
    app_store.status, app_store.failure_status = AppleStatus.EXPIRED, 503
    recheck_after(RECHECK_INTERVAL)
    app_store.failure_status = None

    recheck_after(RECHECK_RETRY_DELAY)

    assert get_plan(admin_client) == "free"


def test_retries_failed_acknowledgement(admin_client, play_store, recheck_after):
    play_store.acknowledgement_status = 503
    purchase_pro(admin_client, play_store)
    play_store.acknowledgement_status = 200

    recheck_after(RECHECK_RETRY_DELAY)

    assert play_store.is_acknowledged


def test_skips_subscription_that_is_not_due(admin_client, app_store, recheck_after):
    purchase_pro(admin_client, app_store)
    app_store.requests.clear()

    recheck_after(RECHECK_INTERVAL - timedelta(minutes=1))

    assert app_store.requests == []
