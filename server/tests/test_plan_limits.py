"""Each Pro feature, requested directly by the operator of a free shop."""

from tests.support.builders.dyno import build_create_dyno_run
from tests.support.builders.mutations import build_mutation
from tests.support.builders.photos import build_create_photo, build_image
from tests.support.clock import START_TIME
from tests.support.errors import get_error
from tests.support.photos import post_logo
from tests.support.sync import get_error_codes, push_mutations


def test_refuses_photo(admin_client, job):
    response = push_mutations(admin_client, [build_create_photo(job_id=job.id)])

    assert get_error_codes(response) == ["pro_plan_required"]


def test_refuses_booking(admin_client):
    mutation = build_mutation(
        "booking.create",
        start=START_TIME,
        duration_min=60,
        customer_id=None,
        vehicle_id=None,
        member_id=None,
        notes="Service",
        recurrence_rule=None,
    )

    response = push_mutations(admin_client, [mutation])

    assert get_error_codes(response) == ["pro_plan_required"]


def test_refuses_logo(admin_client):
    response = post_logo(admin_client, build_image())

    assert get_error(response) == (402, "pro_plan_required")


def test_refuses_catalogue_connection(admin_client):
    body = {"baseUrl": "https://catalogue.invalid", "apiKey": "test-key"}

    response = admin_client.put("/catalogue", json=body)

    assert get_error(response) == (402, "pro_plan_required")


def test_refuses_catalogue_search(admin_client):
    response = admin_client.get("/catalogue/parts", params={"query": "filter"})

    assert get_error(response) == (402, "pro_plan_required")


def test_accepts_dyno_run(admin_client, job):
    response = push_mutations(admin_client, [build_create_dyno_run(job_id=job.id)])

    assert get_error_codes(response) == [None]
