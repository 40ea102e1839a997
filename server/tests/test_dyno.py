from uuid import uuid4

import pytest

from tests.support.builders.dyno import build_create_dyno_run
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    pull_record,
    push_mutations,
)


@pytest.fixture
def dyno_run(mechanic_client, job):
    return commit_mutation(mechanic_client, build_create_dyno_run(job_id=job.id))


def test_runs_from_two_members_get_different_numbers(
    other_mechanic_client, job, dyno_run
):
    run = commit_mutation(other_mechanic_client, build_create_dyno_run(job_id=job.id))

    assert (dyno_run.run_no, run.run_no) == (1, 2)


def test_runs_in_one_push_are_numbered_in_order(mechanic_client, job):
    mutations = [build_create_dyno_run(job_id=job.id) for _ in range(3)]

    commit_mutations(mechanic_client, mutations)

    runs = [pull_record(mechanic_client, each["recordId"]) for each in mutations]
    assert [run.run_no for run in runs] == [1, 2, 3]


def test_each_job_numbers_its_runs_from_one(admin_client, vehicle, dyno_run):
    other_job = commit_mutation(admin_client, build_create_job(vehicle=vehicle))

    run = commit_mutation(admin_client, build_create_dyno_run(job_id=other_job.id))

    assert run.run_no == 1


def test_number_of_deleted_run_is_not_reused(mechanic_client, job, dyno_run):
    commit_mutation(mechanic_client, build_mutation("dynoRun.delete", dyno_run.id))

    run = commit_mutation(mechanic_client, build_create_dyno_run(job_id=job.id))

    assert run.run_no == 2


def test_any_member_corrects_run(other_mechanic_client, dyno_run):
    mutation = build_mutation("dynoRun.update", dyno_run.id, peak_power_kw="186")

    assert commit_mutation(other_mechanic_client, mutation).peak_power_kw == 186


def test_admin_deletes_any_run(admin_client, dyno_run):
    run = commit_mutation(admin_client, build_mutation("dynoRun.delete", dyno_run.id))

    assert run.deleted_at == START_TIME


def test_front_desk_cannot_delete_another_members_run(front_desk_client, dyno_run):
    mutation = build_mutation("dynoRun.delete", dyno_run.id)

    response = push_mutations(front_desk_client, [mutation])

    assert get_error_codes(response) == ["forbidden"]


@pytest.mark.parametrize(
    "fields",
    [
        {"peak_power_kw": "0"},
        {"peak_power_kw": "3000.001"},
        {"peak_torque_nm": "-1"},
        {"peak_torque_nm": "10001"},
        {"at_rpm": 99},
        {"at_rpm": 25_001},
    ],
)
def test_implausible_value_is_rejected(mechanic_client, job, fields):
    mutation = build_create_dyno_run(job_id=job.id, **fields)

    response = push_mutations(mechanic_client, [mutation])

    assert get_error_codes(response) == ["invalid_request"]


def test_invoiced_job_locks_its_runs(mechanic_client, dyno_run, invoiced_job):
    mutations = [
        build_create_dyno_run(job_id=invoiced_job.id),
        build_mutation("dynoRun.update", dyno_run.id, note="Baseline"),
        build_mutation("dynoRun.delete", dyno_run.id),
        build_mutation("dynoRun.restore", dyno_run.id),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["job_invoiced"] * 4


def test_run_links_photo_of_its_job(mechanic_client, job, photo):
    mutation = build_create_dyno_run(job_id=job.id, photo_id=photo.id)

    assert commit_mutation(mechanic_client, mutation).photo_id == photo.id


def test_run_with_deleted_photo_is_accepted(mechanic_client, job, photo):
    commit_mutation(mechanic_client, build_mutation("photo.delete", photo.id))
    mutation = build_create_dyno_run(job_id=job.id, photo_id=photo.id)

    assert commit_mutation(mechanic_client, mutation).run_no == 1


def test_photo_id_must_exist_in_shop(mechanic_client, job, dyno_run):
    mutations = [
        build_create_dyno_run(job_id=job.id, photo_id=uuid4()),
        build_mutation("dynoRun.update", dyno_run.id, photo_id=uuid4()),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["not_found"] * 2


def test_run_cannot_link_photo_of_another_job(admin_client, vehicle, photo):
    other_job = commit_mutation(admin_client, build_create_job(vehicle=vehicle))
    mutation = build_create_dyno_run(job_id=other_job.id, photo_id=photo.id)

    response = push_mutations(admin_client, [mutation])

    assert get_error_codes(response) == ["invalid_request"]
