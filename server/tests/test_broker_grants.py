from datetime import timedelta

import pytest

from hoistbook.live_updates.grants import revoke_stale_broker_grants


@pytest.fixture
def broker(mechanic_client, broker_access_control):
    """A broker on which the mechanic's device is the only client."""
    mechanic_client.post("/live-updates/credentials").raise_for_status()
    return broker_access_control


def test_scan_keeps_active_member(context, broker):
    revoke_stale_broker_grants(context)

    assert len(broker.shop_ids_by_username) == 1


def test_removal_revokes_access_at_once(admin_client, mechanic_client, broker):
    admin_client.delete(f"/members/{mechanic_client.member_id}")

    assert broker.shop_ids_by_username == {}


def test_scan_completes_removal_after_outage(
    context, admin_client, mechanic_client, broker
):
    broker.is_available = False
    admin_client.delete(f"/members/{mechanic_client.member_id}").raise_for_status()
    broker.is_available = True

    revoke_stale_broker_grants(context)

    assert broker.shop_ids_by_username == {}


def test_scan_completes_sign_out_after_outage(context, mechanic_client, broker):
    broker.is_available = False
    mechanic_client.delete("/auth/session").raise_for_status()
    broker.is_available = True

    revoke_stale_broker_grants(context)

    assert broker.shop_ids_by_username == {}


def test_scan_revokes_expired_session(context, clock, broker):
    clock.advance_time(timedelta(days=90))

    revoke_stale_broker_grants(context)

    assert broker.shop_ids_by_username == {}


def test_account_deletion_revokes_access(mechanic_client, broker):
    mechanic_client.post("/auth/account/deletion", json={"shopName": None})

    assert broker.shop_ids_by_username == {}
