"""A timer that a fast clock dated in the future must not distort other timers."""

from datetime import timedelta

import pytest

from tests.support.builders.labour import build_start_timer, build_stop_timer
from tests.support.sync import commit_mutation, pull_record

DAY = timedelta(days=1)


@pytest.fixture
def start_timer(mechanic_client, job, clock):
    def start_with_skew(skew=timedelta()):
        device_time = clock() + skew
        mutation = build_start_timer(
            job_id=job.id, started_at=device_time, updated_at=device_time
        )
        return commit_mutation(mechanic_client, mutation)

    return start_with_skew


@pytest.fixture
def ended_future_timer(mechanic_client, start_timer):
    timer = start_timer(skew=DAY)
    ended_at = timer.started_at + timedelta(minutes=10)
    commit_mutation(mechanic_client, build_stop_timer(timer.id, ended_at=ended_at))


def test_future_start_ends_running_timer_now(mechanic_client, timer, start_timer):
    start_timer(skew=DAY)

    assert pull_record(mechanic_client, timer.id).minutes == 60


def test_next_start_keeps_future_timers_duration(mechanic_client, start_timer, clock):
    future_timer = start_timer(skew=DAY)
    clock.advance_time(timedelta(minutes=20))

    start_timer()

    assert pull_record(mechanic_client, future_timer.id).minutes == 20


def test_early_mutation_timestamp_does_not_lengthen_timer(
    mechanic_client, job, start_timer, clock
):
    mutation = build_start_timer(
        job_id=job.id, started_at=clock(), updated_at=clock() - DAY
    )
    timer = commit_mutation(mechanic_client, mutation)
    clock.advance_time(timedelta(minutes=20))

    start_timer()

    assert pull_record(mechanic_client, timer.id).minutes == 20


@pytest.mark.usefixtures("ended_future_timer")
def test_ended_future_timer_does_not_end_new_timer(start_timer):
    assert start_timer().ended_at is None


@pytest.mark.usefixtures("ended_future_timer")
def test_ended_future_timer_does_not_hide_running_timer(
    mechanic_client, start_timer, clock
):
    running_timer = start_timer()
    clock.advance_time(2 * DAY)

    start_timer()

    assert pull_record(mechanic_client, running_timer.id).ended_at == clock()
