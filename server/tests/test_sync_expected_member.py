"""A device holds one shop's data, but its user now belongs to another shop."""

import pytest

from tests.support.builders.customers import build_create_customer
from tests.support.builders.shops import build_shop_request
from tests.support.errors import get_error
from tests.support.sync import commit_mutation, pull_page, push_mutations

MEMBER_ID_HEADER = "X-Member-ID"


@pytest.fixture
def stale_client(admin_client, front_desk_client):
    client = front_desk_client
    client.headers[MEMBER_ID_HEADER] = str(client.member_id)
    admin_client.delete(f"/members/{client.member_id}").raise_for_status()
    client.post("/shops", json=build_shop_request()).raise_for_status()
    return client


def test_current_member_can_push_and_pull(admin_client):
    admin_client.headers[MEMBER_ID_HEADER] = str(admin_client.member_id)
    mutation = build_create_customer()

    assert commit_mutation(admin_client, mutation).id == mutation["recordId"]


def test_pull_as_previous_member_is_refused(stale_client):
    assert get_error(stale_client.get("/sync/pull")) == (403, "not_a_member")


def test_push_as_previous_member_is_refused(stale_client):
    response = push_mutations(stale_client, [build_create_customer()])

    assert get_error(response) == (403, "not_a_member")


def test_queue_of_previous_shop_does_not_reach_new_shop(stale_client):
    push_mutations(stale_client, [build_create_customer()])

    del stale_client.headers[MEMBER_ID_HEADER]
    assert pull_page(stale_client).changes.customers == []
