from contextlib import suppress

import pytest

from hoistbook.jobs.service import complete_job
from hoistbook.sync.transaction import open_shop_transaction
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.clock import get_time
from tests.support.notifications import (
    build_assign_job,
    register_push_token,
    run_notification_scan,
)
from tests.support.sync import commit_mutation

pytestmark = pytest.mark.usefixtures("push_tokens")


def test_assignment_notifies_only_assignee(context, admin_client, mechanic_client, job):
    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == ["mechanic"]


def test_new_job_notifies_assignee(context, admin_client, mechanic_client, vehicle):
    mutation = build_create_job(
        vehicle=vehicle, assigned_member_id=mechanic_client.member_id
    )

    commit_mutation(admin_client, mutation)

    assert run_notification_scan(context) == ["mechanic"]


def test_notification_identifies_job(
    context, push_sender, front_desk_client, mechanic_client, vehicle, job
):
    commit_mutation(front_desk_client, build_assign_job(job, mechanic_client))

    run_notification_scan(context)

    [message] = push_sender.messages
    assert message.title == "Test front_desk assigned you a job"
    assert message.body == f"{vehicle.registration} · Replace front brake pads"
    assert message.data == {
        "jobId": str(job.id),
        "memberId": str(mechanic_client.member_id),
    }


def test_long_description_is_truncated(
    context, push_sender, admin_client, mechanic_client, job
):
    mutation = build_assign_job(job, mechanic_client, description="🔧" * 2000)
    commit_mutation(admin_client, mutation)

    run_notification_scan(context)

    assert len(push_sender.messages[0].body) == 200


def test_assignment_requests_scan(scan_queue, admin_client, mechanic_client, job):
    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert scan_queue.scan_names == ["send_queued_notifications"]


def test_resent_assignment_notifies_once(context, admin_client, mechanic_client, job):
    mutation = build_assign_job(job, mechanic_client)

    commit_mutation(admin_client, mutation)
    commit_mutation(admin_client, mutation)

    assert run_notification_scan(context) == ["mechanic"]


def test_edit_of_assigned_job_notifies_nobody(
    context, admin_client, mechanic_client, job
):
    commit_mutation(admin_client, build_assign_job(job, mechanic_client))
    run_notification_scan(context)

    commit_mutation(admin_client, build_mutation("job.update", job.id, odometer=5))

    assert run_notification_scan(context) == []


def test_self_assignment_notifies_nobody(context, mechanic_client, job):
    commit_mutation(mechanic_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == []


def test_superseded_assignment_notifies_nobody(
    context, admin_client, mechanic_client, job
):
    commit_mutation(admin_client, build_assign_job(job, admin_client))
    older_mutation = build_assign_job(
        job, mechanic_client, updated_at=get_time(minutes=-5)
    )

    commit_mutation(admin_client, older_mutation)

    assert run_notification_scan(context) == []


def test_assignment_of_complete_job_notifies_nobody(
    context, admin_client, mechanic_client, job
):
    commit_mutation(admin_client, build_mutation("job.complete", job.id))
    run_notification_scan(context)

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == []


def test_completion_notifies_front_desk_and_admin(context, other_mechanic_client, job):
    commit_mutation(other_mechanic_client, build_mutation("job.complete", job.id))

    assert run_notification_scan(context) == ["admin", "front_desk"]


def test_completion_excludes_actor(context, front_desk_client, job):
    commit_mutation(front_desk_client, build_mutation("job.complete", job.id))

    assert run_notification_scan(context) == ["admin"]


def test_completion_excludes_other_shop(context, admin_client, other_shop_client, job):
    register_push_token(other_shop_client, "other_shop")

    commit_mutation(admin_client, build_mutation("job.complete", job.id))

    assert run_notification_scan(context) == ["front_desk"]


def test_second_completion_notifies_nobody(context, admin_client, mechanic_client, job):
    commit_mutation(mechanic_client, build_mutation("job.complete", job.id))
    run_notification_scan(context)

    commit_mutation(admin_client, build_mutation("job.complete", job.id))

    assert run_notification_scan(context) == []


def test_rolled_back_completion_notifies_nobody(context, mechanic_client, job):
    shop_transaction = open_shop_transaction(
        context, shop_id=job.shop_id, actor_id=mechanic_client.member_id
    )

    with suppress(RuntimeError), shop_transaction as transaction:
        complete_job(transaction, job.id)
        raise RuntimeError

    assert run_notification_scan(context) == []
