"""Sync saves round trips without changing what is stored."""

from sqlalchemy import func, select

from hoistbook.database import connect_in_autocommit
from hoistbook.jobs.models import Job
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.builders.parts import build_create_part_line
from tests.support.shops import open_server_transaction, set_record_fields
from tests.support.sync import commit_mutations, pull_record


def test_push_of_one_line_executes_four_statements(
    front_desk_client, job, executed_statements
):
    commit_mutations(front_desk_client, [build_create_part_line(job_id=job.id)])

    # The lock, the preload and the insert, then the prefetch after the commit.
    assert len(executed_statements) == 4


def test_new_line_changes_only_version_of_its_job(admin_client, job):
    commit_mutations(admin_client, [build_create_part_line(job_id=job.id)])

    expected_job = job.model_copy(update={"version": job.version + 1})
    assert pull_record(admin_client, job.id) == expected_job


def test_job_upsert_keeps_unloaded_column(admin_client, job):
    set_record_fields(admin_client, Job, job.id, odometer=1234)

    with open_server_transaction(admin_client) as transaction:
        stored_job = transaction.get_record(Job, job.id)
        transaction.session.expire(stored_job, ["odometer"])
        transaction.mark_changed(stored_job)

    assert pull_record(admin_client, job.id).odometer == 1234


def test_job_flushed_during_push_keeps_later_edit(admin_client, vehicle):
    creation = build_create_job(vehicle=vehicle)
    job_id = creation["recordId"]
    # Completing a job queries its timers, which flushes the session.
    completion = build_mutation("job.complete", job_id)
    edit = build_mutation("job.update", job_id, description="Clutch")

    commit_mutations(admin_client, [creation, completion, edit])

    job = pull_record(admin_client, job_id)
    assert (job.status, job.description) == ("complete", "Clutch")


def test_pooled_connection_is_transactional_after_autocommit(engine):
    connect_in_autocommit(engine).close()
    query = select(func.txid_current())

    with engine.connect() as connection:
        assert connection.scalar(query) == connection.scalar(query)
