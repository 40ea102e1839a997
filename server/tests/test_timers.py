from itertools import permutations

import pytest

from hoistbook.jobs.models import Job, JobStatus
from tests.support.builders.jobs import build_create_job
from tests.support.builders.labour import build_start_timer, build_stop_timer
from tests.support.builders.mutations import build_mutation
from tests.support.clock import get_time
from tests.support.shops import set_record_fields
from tests.support.sync import commit_mutation, commit_mutations, pull_page, pull_record


def start_timer(client, job_id, *, minutes):
    mutation = build_start_timer(job_id=job_id, started_at=get_time(minutes=minutes))
    return commit_mutation(client, mutation)


def stop_timer(client, entry_id, *, minutes):
    mutation = build_stop_timer(entry_id, ended_at=get_time(minutes=minutes))
    return commit_mutation(client, mutation)


def test_stop_rounds_minutes_up(mechanic_client, timer):
    assert stop_timer(mechanic_client, timer.id, minutes=-49.9).minutes == 11


def test_stop_before_start_gives_zero_duration(mechanic_client, timer):
    entry = stop_timer(mechanic_client, timer.id, minutes=-70)

    assert (entry.ended_at, entry.minutes) == (timer.started_at, 0)


def test_fast_device_clock_keeps_duration(mechanic_client, job):
    timer = start_timer(mechanic_client, job.id, minutes=120)

    assert stop_timer(mechanic_client, timer.id, minutes=130).minutes == 10


@pytest.mark.parametrize("stop_offsets", [(-50, -30), (-30, -50)], ids=str)
def test_earlier_stop_wins_in_any_arrival_order(mechanic_client, timer, stop_offsets):
    for minutes in stop_offsets:
        stop_timer(mechanic_client, timer.id, minutes=minutes)

    assert pull_record(mechanic_client, timer.id).minutes == 10


@pytest.mark.parametrize("start_offsets", list(permutations([-60, -50, -30])), ids=str)
def test_next_start_ends_timer_in_any_arrival_order(
    mechanic_client, job, start_offsets
):
    mutations = [
        build_start_timer(job_id=job.id, started_at=get_time(minutes=minutes))
        for minutes in start_offsets
    ]

    commit_mutations(mechanic_client, mutations)

    entries = pull_page(mechanic_client).changes.labour_entries
    assert {entry.started_at: entry.ended_at for entry in entries} == {
        get_time(minutes=-60): get_time(minutes=-50),
        get_time(minutes=-50): get_time(minutes=-30),
        get_time(minutes=-30): None,
    }


@pytest.mark.parametrize(
    "arrival_order", [("stop", "start"), ("start", "stop")], ids=str
)
@pytest.mark.parametrize(("stop_offset", "expected_minutes"), [(-50, 10), (-10, 30)])
def test_timer_ends_at_earlier_of_stop_and_next_start(
    mechanic_client, timer, arrival_order, stop_offset, expected_minutes
):
    mutations = {
        "stop": build_stop_timer(timer.id, ended_at=get_time(minutes=stop_offset)),
        "start": build_start_timer(
            job_id=timer.job_id, started_at=get_time(minutes=-30)
        ),
    }

    for name in arrival_order:
        commit_mutation(mechanic_client, mutations[name])

    assert pull_record(mechanic_client, timer.id).minutes == expected_minutes


def test_simultaneous_starts_leave_one_timer_running(mechanic_client, job):
    start_timer(mechanic_client, job.id, minutes=-5)
    start_timer(mechanic_client, job.id, minutes=-5)

    entries = pull_page(mechanic_client).changes.labour_entries
    assert [entry.ended_at for entry in entries].count(None) == 1


def test_start_keeps_another_members_timer_running(other_mechanic_client, timer):
    start_timer(other_mechanic_client, timer.job_id, minutes=-30)

    assert pull_record(other_mechanic_client, timer.id).ended_at is None


def test_start_does_not_shorten_corrected_entry(mechanic_client, timer):
    commit_mutation(
        mechanic_client, build_mutation("labourEntry.update", timer.id, minutes=55)
    )

    start_timer(mechanic_client, timer.job_id, minutes=-30)

    assert pull_record(mechanic_client, timer.id).minutes == 55


def test_start_does_not_shorten_invoiced_entry(
    admin_client, mechanic_client, vehicle, timer
):
    stop_timer(mechanic_client, timer.id, minutes=0)
    set_record_fields(admin_client, Job, timer.job_id, status=JobStatus.INVOICED)
    open_job = commit_mutation(admin_client, build_create_job(vehicle=vehicle))

    start_timer(mechanic_client, open_job.id, minutes=-30)

    assert pull_record(mechanic_client, timer.id).minutes == 60


@pytest.mark.parametrize("mutation_type", ["job.complete", "job.delete"])
def test_completing_or_deleting_job_stops_timers(admin_client, timer, mutation_type):
    commit_mutation(admin_client, build_mutation(mutation_type, timer.job_id))

    assert pull_record(admin_client, timer.id).minutes == 60


def test_offline_completion_keeps_later_timer_running(admin_client, timer):
    mutation = build_mutation(
        "job.complete", timer.job_id, updated_at=get_time(minutes=-90)
    )

    commit_mutation(admin_client, mutation)

    assert pull_record(admin_client, timer.id).ended_at is None
