"""Unpaid purchases: Apple's sandbox and Google's licence testers."""

import pytest

from hoistbook.adapters.purchase_verifier import Store
from hoistbook.billing.subscriptions import RECHECK_INTERVAL
from tests.support.billing import get_plan, purchase_pro, submit_purchase
from tests.support.errors import get_error


@pytest.fixture
def sandbox_app_store(app_store, purchase_verifiers):
    verifier = app_store.create_verifier(app_store_allow_sandbox=True)
    purchase_verifiers[Store.APP_STORE] = verifier
    app_store.environment = "Sandbox"
    return app_store


@pytest.fixture
def sandbox_play_store(play_store):
    play_store.is_test_purchase = True
    return play_store


@pytest.fixture(params=["sandbox_app_store", "sandbox_play_store"])
def sandbox_store(request):
    return request.getfixturevalue(request.param)


def test_app_store_sandbox_is_refused_by_default(admin_client, app_store):
    app_store.environment = "Sandbox"
    purchase = app_store.create_purchase(admin_client.shop_id)

    response = submit_purchase(admin_client, purchase)

    assert get_error(response) == (422, "invalid_purchase")


def test_sandbox_transaction_is_checked_in_sandbox(admin_client, sandbox_app_store):
    purchase_pro(admin_client, sandbox_app_store)

    assert sandbox_app_store.requests[0].path.startswith("/sandbox/")


def test_failed_recheck_before_expiry_keeps_pro(
    admin_client, sandbox_store, recheck_after
):
    purchase_pro(admin_client, sandbox_store)
    sandbox_store.failure_status = 503

    recheck_after(RECHECK_INTERVAL)

    assert get_plan(admin_client) == "pro"


@pytest.mark.parametrize("failure_status", [404, 503])
def test_failed_recheck_at_expiry_ends_pro(
    admin_client, sandbox_store, recheck_after, clock, failure_status
):
    purchase_pro(admin_client, sandbox_store)
    sandbox_store.failure_status = failure_status

    recheck_after(sandbox_store.expires_at - clock())

    assert get_plan(admin_client) == "free"


def test_disabling_sandbox_ends_pro_at_expiry(
    admin_client, sandbox_app_store, purchase_verifiers, recheck_after, clock
):
    purchase_pro(admin_client, sandbox_app_store)
    purchase_verifiers[Store.APP_STORE] = sandbox_app_store.create_verifier()

    recheck_after(sandbox_app_store.expires_at - clock())

    assert get_plan(admin_client) == "free"
