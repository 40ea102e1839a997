from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.clock import START_TIME, get_time
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def test_front_desk_creates_open_job(front_desk_client, vehicle):
    job = commit_mutation(front_desk_client, build_create_job(vehicle=vehicle))

    assert job.status == "open"


def test_mechanic_cannot_create_job(mechanic_client, vehicle):
    response = push_mutations(mechanic_client, [build_create_job(vehicle=vehicle)])

    assert get_error_codes(response) == ["forbidden"]


def test_mechanic_assigns_job(mechanic_client, job):
    member_id = mechanic_client.member_id
    mutation = build_mutation("job.update", job.id, assigned_member_id=member_id)

    assert commit_mutation(mechanic_client, mutation).assigned_member_id == member_id


def test_mechanic_completes_job_at_device_time(mechanic_client, job):
    completed_at = get_time(minutes=-5)
    mutation = build_mutation("job.complete", job.id, updated_at=completed_at)

    job = commit_mutation(mechanic_client, mutation)

    assert (job.status, job.completed_at) == ("complete", completed_at)


def test_front_desk_reopens_completed_job(front_desk_client, job):
    commit_mutation(front_desk_client, build_mutation("job.complete", job.id))

    job = commit_mutation(front_desk_client, build_mutation("job.reopen", job.id))

    assert (job.status, job.completed_at) == ("open", None)


def test_mechanic_cannot_reopen_job(mechanic_client, job):
    commit_mutation(mechanic_client, build_mutation("job.complete", job.id))

    response = push_mutations(mechanic_client, [build_mutation("job.reopen", job.id)])

    assert get_error_codes(response) == ["forbidden"]


def test_stale_completion_does_not_override_reopening(admin_client, job):
    commit_mutation(admin_client, build_mutation("job.reopen", job.id))
    mutation = build_mutation("job.complete", job.id, updated_at=get_time(minutes=-5))

    assert commit_mutation(admin_client, mutation).status == "open"


def test_admin_deletes_job(admin_client, job):
    job = commit_mutation(admin_client, build_mutation("job.delete", job.id))

    assert job.deleted_at == START_TIME


def test_front_desk_cannot_delete_job(front_desk_client, job):
    response = push_mutations(front_desk_client, [build_mutation("job.delete", job.id)])

    assert get_error_codes(response) == ["forbidden"]


def test_deleted_job_rejects_new_lines(admin_client, job):
    commit_mutation(admin_client, build_mutation("job.delete", job.id))

    response = push_mutations(admin_client, [build_create_note(job_id=job.id)])

    assert get_error_codes(response) == ["record_deleted"]
