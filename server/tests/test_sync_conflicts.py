from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from tests.support.builders.mutations import build_mutation
from tests.support.clock import get_time
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def rename_customer(client, customer, name, *, minutes):
    mutation = build_mutation(
        "customer.update", customer.id, name=name, updated_at=get_time(minutes=minutes)
    )
    return commit_mutation(client, mutation)


def test_earlier_edit_loses_when_it_arrives_last(admin_client, customer):
    rename_customer(admin_client, customer, "Later", minutes=-1)

    customer = rename_customer(admin_client, customer, "Earlier", minutes=-2)

    assert customer.name == "Later"


def test_later_arrival_wins_tie(admin_client, customer):
    rename_customer(admin_client, customer, "First", minutes=-1)

    customer = rename_customer(admin_client, customer, "Second", minutes=-1)

    assert customer.name == "Second"


def test_future_timestamp_is_clamped(admin_client, customer, clock):
    rename_customer(admin_client, customer, "Skewed", minutes=600)
    clock.advance_time(timedelta(minutes=1))

    customer = rename_customer(admin_client, customer, "Later", minutes=1)

    assert customer.name == "Later"


def test_edits_to_different_fields_both_survive(
    front_desk_client, mechanic_client, part_line
):
    price_edit = build_mutation("partLine.update", part_line.id, unit_price="20")
    offline_edit = build_mutation(
        "partLine.update", part_line.id, qty="3", updated_at=get_time(minutes=-5)
    )
    commit_mutation(front_desk_client, price_edit)

    part_line = commit_mutation(mechanic_client, offline_edit)

    assert (part_line.qty, part_line.unit_price) == (3, 20)


def test_patch_cannot_revive_deleted_record(mechanic_client, note):
    commit_mutation(mechanic_client, build_mutation("note.delete", note.id))

    response = push_mutations(
        mechanic_client, [build_mutation("note.update", note.id, body="Changed")]
    )

    assert get_error_codes(response) == ["record_deleted"]


@pytest.mark.parametrize(
    "fields",
    [
        {"shop_id": UUID(int=1)},
        {"status": "invoiced"},
        {"version": 9},
        {"invoice_no": "INV-1"},
        {"deleted_at": None},
    ],
    ids=str,
)
def test_patch_cannot_set_server_owned_field(admin_client, job, fields):
    response = push_mutations(
        admin_client, [build_mutation("job.update", job.id, **fields)]
    )

    assert get_error_codes(response) == ["invalid_request"]


def test_patch_cannot_move_line_to_another_job(admin_client, part_line):
    response = push_mutations(
        admin_client, [build_mutation("partLine.update", part_line.id, job_id=uuid4())]
    )

    assert get_error_codes(response) == ["invalid_request"]
