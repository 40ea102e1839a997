import pytest

from tests.support.builders.customers import build_create_customer
from tests.support.builders.jobs import build_create_job
from tests.support.builders.labour import (
    build_create_labour_entry,
    build_start_timer,
    build_stop_timer,
)
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.builders.parts import build_create_part_line
from tests.support.builders.vehicles import build_create_vehicle
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    get_records_by_id,
    pull_page,
    push_mutations,
)


@pytest.mark.usefixtures("part_line")
def test_pull_returns_only_own_shop(other_shop_client):
    records = get_records_by_id(pull_page(other_shop_client))

    assert set(records) == {other_shop_client.shop_id, other_shop_client.member_id}


def test_another_shops_records_cannot_be_changed(
    other_shop_client, job, part_line, note, timer
):
    mutations = [
        build_mutation("customer.update", job.customer_id, name="Changed"),
        build_mutation("vehicle.update", job.vehicle_id, make="Changed"),
        build_mutation("job.delete", job.id),
        build_mutation("partLine.delete", part_line.id),
        build_mutation("note.delete", note.id),
        build_stop_timer(timer.id),
    ]

    response = push_mutations(other_shop_client, mutations)

    assert get_error_codes(response) == ["not_found"] * 6


def test_another_shops_records_cannot_be_referenced(other_shop_client, vehicle, job):
    mutations = [
        build_create_vehicle(customer_id=job.customer_id),
        build_create_job(vehicle=vehicle),
        build_create_part_line(job_id=job.id),
        build_create_note(job_id=job.id),
        build_start_timer(job_id=job.id),
    ]

    response = push_mutations(other_shop_client, mutations)

    assert get_error_codes(response) == ["not_found"] * 5


def test_another_shops_member_cannot_be_referenced(
    admin_client, other_shop_client, vehicle, job
):
    member_id = other_shop_client.member_id
    mutations = [
        build_create_job(vehicle=vehicle, assigned_member_id=member_id),
        build_mutation("job.update", job.id, assigned_member_id=member_id),
        build_create_labour_entry(job_id=job.id, member_id=member_id),
    ]

    response = push_mutations(admin_client, mutations)

    assert get_error_codes(response) == ["not_found"] * 3


def test_record_and_mutation_ids_are_scoped_to_shop(admin_client, other_shop_client):
    mutation = build_create_customer()
    commit_mutation(admin_client, mutation)

    customer = commit_mutation(other_shop_client, mutation)

    assert customer.shop_id == other_shop_client.shop_id
