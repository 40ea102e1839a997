from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from hoistbook.jobs.models import Job, JobStatus
from hoistbook.shops.models import Plan
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.shops import set_record_fields, set_shop_fields
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    push_mutations,
)


@pytest.fixture
def fifth_job(admin_client, vehicle):
    commit_mutations(
        admin_client, [build_create_job(vehicle=vehicle) for _ in range(4)]
    )
    return commit_mutation(admin_client, build_create_job(vehicle=vehicle))


def push_new_job(client, vehicle):
    return push_mutations(client, [build_create_job(vehicle=vehicle)])


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (JobStatus.OPEN, "job_limit_reached"),
        (JobStatus.COMPLETE, "job_limit_reached"),
        (JobStatus.INVOICED, None),
    ],
)
def test_job_counts_towards_free_limit_until_invoiced(
    admin_client, vehicle, fifth_job, status, expected_code
):
    set_record_fields(admin_client, Job, fifth_job.id, status=status)

    assert get_error_codes(push_new_job(admin_client, vehicle)) == [expected_code]


def test_deleted_job_does_not_count(admin_client, vehicle, fifth_job):
    commit_mutation(admin_client, build_mutation("job.delete", fifth_job.id))

    assert get_error_codes(push_new_job(admin_client, vehicle)) == [None]


@pytest.mark.usefixtures("fifth_job")
def test_pro_plan_has_no_job_limit(admin_client, vehicle):
    set_shop_fields(admin_client, plan=Plan.PRO)

    assert get_error_codes(push_new_job(admin_client, vehicle)) == [None]


def test_limit_applies_within_one_push(admin_client, vehicle):
    mutations = [build_create_job(vehicle=vehicle) for _ in range(6)]

    response = push_mutations(admin_client, mutations)

    assert get_error_codes(response) == [None] * 5 + ["job_limit_reached"]


def test_concurrent_pushes_cannot_exceed_limit(admin_client, vehicle):
    with ThreadPoolExecutor(8) as executor:
        futures = [
            executor.submit(push_new_job, admin_client, vehicle) for _ in range(8)
        ]

    error_codes = Counter(get_error_codes(future.result())[0] for future in futures)
    assert error_codes == {None: 5, "job_limit_reached": 3}
