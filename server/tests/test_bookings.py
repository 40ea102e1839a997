from datetime import date, timedelta
from uuid import uuid4

import pytest

from hoistbook.bookings.occurrences import list_occurrences
from hoistbook.shops.models import Plan
from tests.support.builders.bookings import (
    WEEKLY_RULE,
    build_create_booking,
    build_detach_booking,
)
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.shops import (
    open_server_transaction,
    set_shop_fields,
)
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    pull_page,
    push_mutations,
)

SECOND_OCCURRENCE_DATE = date(2027, 1, 19)


def upgrade_shop(client):
    set_shop_fields(client, plan=Plan.PRO)


@pytest.fixture
def pro_client(front_desk_client):
    upgrade_shop(front_desk_client)
    return front_desk_client


@pytest.fixture
def series(pro_client):
    return commit_mutation(
        pro_client, build_create_booking(recurrence_rule=WEEKLY_RULE)
    )


@pytest.fixture
def detached_booking(pro_client, series):
    return commit_mutation(pro_client, build_detach_second_occurrence(series))


def build_detach_second_occurrence(series, *, day_offset=7):
    return build_detach_booking(
        series_id=series.id,
        original_date=SECOND_OCCURRENCE_DATE,
        start=START_TIME + timedelta(days=day_offset),
    )


def get_day_offsets_by_id(client):
    """Return the days from `START_TIME` to each occurrence of the next three weeks."""
    with open_server_transaction(client) as transaction:
        occurrences = list_occurrences(
            transaction.session,
            shop=transaction.get_shop(),
            window_start=START_TIME,
            window_end=START_TIME + timedelta(weeks=3),
        )
    return {item.id: (item.start - START_TIME).days for item in occurrences}


def test_free_plan_refuses_bookings(admin_client):
    response = push_mutations(admin_client, [build_create_booking()])

    assert get_error_codes(response) == ["pro_plan_required"]


def test_mechanic_cannot_change_bookings(mechanic_client, series):
    mutations = [build_create_booking(), build_mutation("booking.delete", series.id)]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["forbidden"] * 2


@pytest.mark.parametrize(
    "fields",
    [
        {"duration_min": 0},
        {"duration_min": 10_081},
        {"recurrence_rule": "FREQ=DAILY;INTERVAL=1"},
        {"recurrence_rule": "FREQ=WEEKLY;INTERVAL=0"},
        {"recurrence_rule": f"{WEEKLY_RULE};COUNT=0"},
        {"recurrence_rule": f"{WEEKLY_RULE};UNTIL=20270231"},
    ],
)
def test_invalid_booking_is_refused(pro_client, fields):
    response = push_mutations(pro_client, [build_create_booking(**fields)])

    assert get_error_codes(response) == ["invalid_request"]


def test_another_shops_records_cannot_be_used(other_shop_client, series, vehicle):
    upgrade_shop(other_shop_client)
    mutations = [
        build_create_booking(vehicle_id=vehicle.id),
        build_create_booking(customer_id=vehicle.customer_id),
        build_create_booking(member_id=series.created_by),
        build_detach_second_occurrence(series),
        build_mutation("booking.delete", series.id),
    ]

    response = push_mutations(other_shop_client, mutations)

    assert get_error_codes(response) == ["not_found"] * 5


def test_detach_requires_derived_id(pro_client, series):
    mutation = build_detach_second_occurrence(series) | {"recordId": uuid4()}

    assert get_error_codes(push_mutations(pro_client, [mutation])) == [
        "invalid_request"
    ]


def test_second_detach_keeps_first_devices_edit(
    pro_client, admin_client, series, detached_booking
):
    commit_mutation(
        pro_client,
        build_mutation("booking.update", detached_booking.id, notes="Wipers"),
    )

    booking = commit_mutation(admin_client, build_detach_second_occurrence(series))

    assert booking.notes == "Wipers"


def test_two_conversions_create_one_job(pro_client, admin_client, vehicle):
    overrides = {"type": "bookingJob.create", "recordId": uuid4()}

    for client in (pro_client, admin_client):
        commit_mutations(client, [build_create_job(vehicle=vehicle) | overrides])

    assert len(pull_page(admin_client).changes.jobs) == 1


def test_linked_booking_adopts_jobs_vehicle(pro_client, detached_booking, job):
    mutation = build_mutation("booking.linkJob", detached_booking.id, job_id=job.id)

    booking = commit_mutation(pro_client, mutation)

    assert (booking.job_id, booking.vehicle_id) == (job.id, job.vehicle_id)


def test_series_cannot_have_job(pro_client, series, job):
    mutation = build_mutation("booking.linkJob", series.id, job_id=job.id)

    assert get_error_codes(push_mutations(pro_client, [mutation])) == [
        "invalid_request"
    ]


def test_detached_booking_cannot_recur(pro_client, detached_booking):
    mutation = build_mutation(
        "booking.update", detached_booking.id, recurrence_rule=WEEKLY_RULE
    )

    assert get_error_codes(push_mutations(pro_client, [mutation])) == [
        "invalid_request"
    ]


def test_moved_occurrence_keeps_its_id(pro_client, series):
    original_offsets = get_day_offsets_by_id(pro_client)

    booking = commit_mutation(
        pro_client, build_detach_second_occurrence(series, day_offset=9)
    )

    assert get_day_offsets_by_id(pro_client) == original_offsets | {booking.id: 9}
    assert original_offsets[booking.id] == 7


def test_deleted_occurrence_is_not_listed(pro_client, detached_booking):
    commit_mutation(pro_client, build_mutation("booking.delete", detached_booking.id))

    assert list(get_day_offsets_by_id(pro_client).values()) == [0, 14]
