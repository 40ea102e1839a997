from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from hoistbook.members.models import Role
from hoistbook.sync.cursor import decode_cursor, encode_cursor
from tests.support.builders.customers import build_create_customer
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.errors import get_error
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_records_by_id,
    pull_page,
    push_mutations,
)


def test_pull_returns_only_changes_after_cursor(admin_client):
    cursor = pull_page(admin_client).cursor
    customer = commit_mutation(admin_client, build_create_customer())

    page = pull_page(admin_client, since=cursor)

    assert set(get_records_by_id(page)) == {customer.id}


def test_pull_reaches_sync_version_of_receipt(admin_client):
    [result] = push_mutations(admin_client, [build_create_customer()]).json()["results"]

    assert pull_page(admin_client).sync_version == result["syncVersion"]


def test_pull_includes_tombstones(admin_client, note):
    cursor = pull_page(admin_client).cursor
    commit_mutation(admin_client, build_mutation("note.delete", note.id))

    [tombstone] = pull_page(admin_client, since=cursor).changes.notes

    assert tombstone.deleted_at == START_TIME


def test_pages_split_one_transaction_without_loss(admin_client):
    cursor = pull_page(admin_client).cursor
    mutations = [build_create_customer() for _ in range(5)]
    commit_mutations(admin_client, mutations)

    first_page = pull_page(admin_client, since=cursor, limit=3)
    second_page = pull_page(admin_client, since=first_page.cursor, limit=3)

    customers = first_page.changes.customers + second_page.changes.customers
    expected_ids = sorted(mutation["recordId"] for mutation in mutations)
    assert sorted(customer.id for customer in customers) == expected_ids


@pytest.mark.parametrize(("limit", "expected_count"), [(1, 1), (2, 0), (3, 0)])
def test_page_counts_remaining_records(admin_client, limit, expected_count):
    # A new shop has two records: itself and its admin.
    assert pull_page(admin_client, limit=limit).remaining_count == expected_count


def test_decimals_are_json_strings(admin_client):
    [shop] = admin_client.get("/sync/pull").json()["changes"]["shops"]

    assert shop["taxRate"] == "0.1"


def test_timestamps_have_javascript_format(admin_client):
    response = admin_client.get("/sync/pull")

    assert response.json()["serverTime"] == "2027-01-12T12:00:00.000Z"


@pytest.mark.parametrize(
    "cursor_fields",
    [{"epoch": UUID(int=1)}, {"sync_version": 999}, {"role": Role.MECHANIC}],
    ids=["another epoch", "ahead of server", "another role"],
)
def test_mismatched_cursor_requires_reset(admin_client, cursor_fields):
    cursor = replace(decode_cursor(pull_page(admin_client).cursor), **cursor_fields)

    response = admin_client.get("/sync/pull", params={"since": encode_cursor(cursor)})

    assert get_error(response) == (410, "sync_reset_required")


def test_malformed_cursor_requires_reset(admin_client):
    response = admin_client.get("/sync/pull", params={"since": "2027-01-12"})

    assert get_error(response) == (410, "sync_reset_required")


def test_cursor_never_skips_concurrent_writes(admin_client):
    mutations = [build_create_customer() for _ in range(60)]
    page = pull_page(admin_client)
    pulled_ids = set()

    with ThreadPoolExecutor(6) as executor:
        futures = [
            executor.submit(commit_mutations, admin_client, [mutation])
            for mutation in mutations
        ]
        while not all(future.done() for future in futures):
            page = pull_page(admin_client, since=page.cursor)
            pulled_ids.update(get_records_by_id(page))
    pulled_ids.update(get_records_by_id(pull_page(admin_client, since=page.cursor)))

    assert pulled_ids == {mutation["recordId"] for mutation in mutations}


def test_remaining_count_decreases_with_each_page(admin_client):
    cursor = pull_page(admin_client).cursor
    commit_mutations(admin_client, [build_create_customer() for _ in range(5)])
    first_page = pull_page(admin_client, since=cursor, limit=2)

    second_page = pull_page(admin_client, since=first_page.cursor, limit=2)

    assert (first_page.remaining_count, second_page.remaining_count) == (3, 1)


def test_remaining_count_includes_record_added_between_pages(admin_client):
    cursor = pull_page(admin_client).cursor
    commit_mutations(admin_client, [build_create_customer() for _ in range(4)])
    first_page = pull_page(admin_client, since=cursor, limit=2)
    commit_mutations(admin_client, [build_create_customer()])

    second_page = pull_page(admin_client, since=first_page.cursor, limit=2)

    assert second_page.remaining_count == 1


def test_timestamp_with_large_offset_is_pulled_in_utc(admin_client):
    mutation = {**build_create_customer(), "updatedAt": "2020-01-02T00:00:00+23:00"}

    customer = commit_mutation(admin_client, mutation)

    assert customer.created_at.isoformat() == "2020-01-01T01:00:00+00:00"


def test_pull_renews_device_session(admin_client, clock):
    clock.advance_time(timedelta(days=89))
    pull_page(admin_client)

    clock.advance_time(timedelta(days=89))

    assert admin_client.get("/sync/pull").status_code == 200
