from datetime import timedelta

from tests.support.builders.labour import build_create_labour_entry, build_stop_timer
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME, get_time
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def test_manual_entry_ends_after_its_minutes(mechanic_client, job):
    mutation = build_create_labour_entry(
        job_id=job.id, member_id=mechanic_client.member_id, minutes=45
    )

    entry = commit_mutation(mechanic_client, mutation)

    assert entry.ended_at - entry.started_at == timedelta(minutes=45)


def test_front_desk_enters_time_for_mechanic(front_desk_client, mechanic_client, job):
    member_id = mechanic_client.member_id
    mutation = build_create_labour_entry(job_id=job.id, member_id=member_id)

    assert commit_mutation(front_desk_client, mutation).member_id == member_id


def test_front_desk_corrects_timer(front_desk_client, timer):
    mutation = build_mutation("labourEntry.update", timer.id, minutes=20)

    entry = commit_mutation(front_desk_client, mutation)

    assert (entry.source, entry.ended_at) == ("corrected", get_time(minutes=-40))


def test_editing_note_keeps_timer_running(mechanic_client, timer):
    mutation = build_mutation("labourEntry.update", timer.id, note="Diagnosis")

    assert commit_mutation(mechanic_client, mutation).ended_at is None


def test_mechanic_cannot_write_another_members_time(other_mechanic_client, timer):
    mutations = [
        build_create_labour_entry(job_id=timer.job_id, member_id=timer.member_id),
        build_stop_timer(timer.id),
        build_mutation("labourEntry.update", timer.id, minutes=5),
        build_mutation("labourEntry.delete", timer.id),
        build_mutation("labourEntry.restore", timer.id),
    ]

    response = push_mutations(other_mechanic_client, mutations)

    assert get_error_codes(response) == ["forbidden"] * 5


def test_deleted_timer_is_restored_stopped(mechanic_client, timer):
    commit_mutation(mechanic_client, build_mutation("labourEntry.delete", timer.id))

    entry = commit_mutation(
        mechanic_client, build_mutation("labourEntry.restore", timer.id)
    )

    assert (entry.deleted_at, entry.ended_at) == (None, START_TIME)
