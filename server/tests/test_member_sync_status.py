from datetime import timedelta

import pytest

from hoistbook.members.schemas import MemberSyncStatus
from tests.support.clock import START_TIME, get_time
from tests.support.errors import get_error
from tests.support.sync import pull_page


def request_sync_status(client, member_id):
    return client.get(f"/members/{member_id}/sync-status")


def get_last_synced_at(client, member_id):
    response = request_sync_status(client, member_id)
    return MemberSyncStatus.model_validate(response.json()).last_synced_at


def test_member_who_never_pulled_has_no_sync_time(admin_client, mechanic_client):
    assert get_last_synced_at(admin_client, mechanic_client.member_id) is None


@pytest.mark.parametrize(
    ("interval_seconds", "expected_time"), [(59, START_TIME), (60, get_time(minutes=1))]
)
def test_pull_records_sync_time_once_a_minute(
    admin_client, mechanic_client, clock, interval_seconds, expected_time
):
    pull_page(mechanic_client)
    clock.advance_time(timedelta(seconds=interval_seconds))

    pull_page(mechanic_client)

    assert get_last_synced_at(admin_client, mechanic_client.member_id) == expected_time


def test_pull_is_not_a_shop_write(admin_client, clock):
    sync_version = pull_page(admin_client).sync_version
    clock.advance_time(timedelta(minutes=5))

    assert pull_page(admin_client).sync_version == sync_version


def test_mechanic_cannot_read_sync_status(admin_client, mechanic_client):
    response = request_sync_status(mechanic_client, admin_client.member_id)

    assert get_error(response) == (403, "forbidden")


def test_other_shop_cannot_read_sync_status(admin_client, other_shop_client):
    response = request_sync_status(other_shop_client, admin_client.member_id)

    assert get_error(response) == (404, "not_found")
