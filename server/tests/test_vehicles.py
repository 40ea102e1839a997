from tests.support.builders.customers import build_create_customer
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.builders.vehicles import build_create_vehicle
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_record,
    push_mutations,
)


def test_registration_is_stored_normalised(front_desk_client, customer):
    mutation = build_create_vehicle(customer_id=customer.id, registration="xy-34 z")

    assert commit_mutation(front_desk_client, mutation).registration == "XY34Z"


def test_duplicate_registration_is_accepted(front_desk_client, vehicle):
    mutation = build_create_vehicle(
        customer_id=vehicle.customer_id, registration=vehicle.registration
    )

    assert get_error_codes(push_mutations(front_desk_client, [mutation])) == [None]


def test_registration_of_only_separators_is_rejected(admin_client, customer):
    mutation = build_create_vehicle(customer_id=customer.id, registration="- -")

    response = push_mutations(admin_client, [mutation])

    assert get_error_codes(response) == ["invalid_request"]


def test_front_desk_transfers_vehicle(front_desk_client, vehicle):
    buyer = commit_mutation(front_desk_client, build_create_customer())
    mutation = build_mutation("vehicle.update", vehicle.id, customer_id=buyer.id)

    assert commit_mutation(front_desk_client, mutation).customer_id == buyer.id


def test_mechanic_cannot_write_vehicles(mechanic_client, vehicle):
    mutations = [
        build_create_vehicle(customer_id=vehicle.customer_id),
        build_mutation("vehicle.update", vehicle.id, make="Ford"),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["forbidden", "forbidden"]


def test_vehicle_keeps_highest_odometer_reading_of_its_jobs(admin_client, vehicle):
    for reading in (50_000, 90_000, 70_000):
        commit_mutation(
            admin_client, build_create_job(vehicle=vehicle, odometer=reading)
        )

    assert pull_record(admin_client, vehicle.id).odometer == 90_000


def test_correcting_job_odometer_corrects_vehicle(admin_client, vehicle):
    job = commit_mutation(
        admin_client, build_create_job(vehicle=vehicle, odometer=900_000)
    )

    commit_mutation(admin_client, build_mutation("job.update", job.id, odometer=90_000))

    assert pull_record(admin_client, vehicle.id).odometer == 90_000
