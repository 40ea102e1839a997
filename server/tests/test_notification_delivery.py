"""Each test starts with one notification queued for the mechanic's token."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from hoistbook.adapters.push_sender import (
    InvalidPushTokenError,
    PermanentPushError,
    TransientPushError,
)
from hoistbook.auth.models import DeviceSession
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.notifications.models import PushToken
from hoistbook.notifications.outbox import MAX_QUEUE_DURATION
from hoistbook.notifications.tasks import lock_next_notification
from tests.support.builders.mutations import build_mutation
from tests.support.notifications import (
    build_assign_job,
    register_push_token,
    run_notification_scan,
)
from tests.support.shops import set_record_fields
from tests.support.sync import commit_mutation


@pytest.fixture(autouse=True)
def queued_notification(push_tokens, admin_client, mechanic_client, job):
    commit_mutation(admin_client, build_assign_job(job, mechanic_client))


def test_second_scan_sends_nothing(context):
    run_notification_scan(context)

    assert run_notification_scan(context) == []


def test_scan_skips_row_locked_by_concurrent_scan(context, session_factory, clock):
    with session_factory() as session:
        lock_next_notification(session, now=clock())

        assert run_notification_scan(context) == []


def test_transient_error_delays_retry(context, push_sender):
    push_sender.error = TransientPushError()
    run_notification_scan(context)

    assert run_notification_scan(context) == []


def test_retry_sends_identical_message(context, push_sender, clock):
    push_sender.error = TransientPushError()
    run_notification_scan(context)

    clock.advance_time(timedelta(seconds=5))
    run_notification_scan(context)

    first_message, second_message = push_sender.messages
    assert second_message == first_message


def test_permanent_error_is_not_retried(context, push_sender, clock):
    push_sender.error = PermanentPushError()
    run_notification_scan(context)

    clock.advance_time(timedelta(hours=1))

    assert run_notification_scan(context) == []


def test_invalid_token_is_not_used_again(
    context, push_sender, admin_client, mechanic_client, job
):
    push_sender.error = InvalidPushTokenError()
    run_notification_scan(context)

    commit_mutation(admin_client, build_assign_job(job, admin_client))
    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == []


def test_expired_notification_is_discarded(context, clock):
    clock.advance_time(MAX_QUEUE_DURATION)

    assert run_notification_scan(context) == []


def test_repeated_registration_keeps_notification(context, mechanic_client):
    register_push_token(mechanic_client, "mechanic")

    assert run_notification_scan(context) == ["mechanic"]


def test_sign_out_discards_notification(context, mechanic_client):
    mechanic_client.delete("/auth/session").raise_for_status()

    assert run_notification_scan(context) == []


def test_next_user_of_device_discards_notification(context, other_shop_client):
    register_push_token(other_shop_client, "mechanic")

    assert run_notification_scan(context) == []


def test_member_removal_discards_notification(context, mechanic_client):
    member_id = mechanic_client.member_id

    set_record_fields(mechanic_client, Member, member_id, status=MemberStatus.REMOVED)

    assert run_notification_scan(context) == []


def test_session_expiry_discards_notification(context, session_factory, clock):
    with session_factory.begin() as session:
        session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == PushToken.device_session_id)
            .values(expires_at=clock())
        )

    assert run_notification_scan(context) == []


def test_demotion_discards_front_desk_notification(
    context, admin_client, front_desk_client, job
):
    commit_mutation(admin_client, build_mutation("job.complete", job.id))

    set_record_fields(
        admin_client, Member, front_desk_client.member_id, role=Role.MECHANIC
    )

    assert "front_desk" not in run_notification_scan(context)
