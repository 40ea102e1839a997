from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support.billing import (
    get_plan,
    get_subscription,
    purchase_pro,
    submit_purchase,
)
from tests.support.errors import get_error


def test_verified_purchase_upgrades_shop(admin_client, billing_store):
    purchase_pro(admin_client, billing_store)

    assert get_plan(admin_client) == "pro"


def test_upgrade_is_published_to_devices(admin_client, app_store, event_publisher):
    events = event_publisher.capture_events()

    purchase_pro(admin_client, app_store)

    assert [event.topic for event in events] == [f"shop/{admin_client.shop_id}/changes"]


def test_resent_purchase_changes_nothing(admin_client, app_store, event_publisher):
    purchase = purchase_pro(admin_client, app_store)
    events = event_publisher.capture_events()

    submit_purchase(admin_client, purchase).raise_for_status()

    assert events == []


def test_forged_token_changes_nothing(admin_client, billing_store):
    purchase = billing_store.create_purchase(admin_client.shop_id) | {"token": "forged"}

    response = submit_purchase(admin_client, purchase)

    assert get_error(response) == (422, "invalid_purchase")
    assert get_plan(admin_client) == "free"


def test_purchase_for_other_shop_changes_nothing(
    admin_client, other_shop_client, billing_store
):
    purchase = billing_store.create_purchase(other_shop_client.shop_id)

    response = submit_purchase(admin_client, purchase)

    assert get_error(response) == (409, "purchase_in_use")
    assert get_plan(admin_client) == "free"


def test_purchase_without_shop_id_binds_to_one_shop(
    admin_client, other_shop_client, billing_store
):
    clients = [admin_client, other_shop_client]
    purchase = billing_store.create_purchase(None)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(submit_purchase, clients, [purchase] * 2))

    assert {response.status_code for response in responses} == {204, 409}
    assert {get_plan(client) for client in clients} == {"free", "pro"}


def test_purchase_of_deleted_shop_can_be_restored(admin_client, billing_store):
    submit_purchase(admin_client, billing_store.create_purchase(uuid4()))

    assert get_plan(admin_client) == "pro"


def test_store_outage_is_reported_as_unavailable(admin_client, billing_store):
    billing_store.failure_status = 500

    response = submit_purchase(admin_client, billing_store.create_purchase(None))

    assert get_error(response) == (503, "service_unavailable")


def test_unconfigured_store_is_reported_as_unavailable(admin_client):
    response = submit_purchase(admin_client, {"store": "play_store", "token": "any"})

    assert get_error(response) == (503, "service_unavailable")


def test_only_admin_can_submit_purchase(front_desk_client, app_store):
    response = submit_purchase(front_desk_client, app_store.create_purchase(None))

    assert get_error(response) == (403, "forbidden")


def test_only_admin_can_read_subscription(front_desk_client):
    response = front_desk_client.get("/billing/subscription")

    assert get_error(response) == (403, "forbidden")


def test_subscription_is_private_to_shop(admin_client, other_shop_client, app_store):
    purchase_pro(admin_client, app_store)

    assert get_subscription(other_shop_client) is None
