import pytest
from sqlalchemy import delete

from hoistbook.auth.models import User
from hoistbook.notifications.models import PushToken
from tests.support.auth import sign_in_client
from tests.support.billing import downgrade_shop
from tests.support.notifications import (
    build_assign_job,
    put_push_token,
    register_push_token,
    run_notification_scan,
)
from tests.support.sync import commit_mutation

pytestmark = pytest.mark.usefixtures("push_tokens")


@pytest.fixture
def mechanic_tablet_client(
    anonymous_client, mechanic_client, apple_issuer, session_factory
):
    user_id = mechanic_client.get("/auth/account").json()["userId"]
    with session_factory() as session:
        subject = session.get_one(User, user_id).apple_subject
    sign_in_client(anonymous_client, apple_issuer, sub=subject)
    return anonymous_client


def test_registration_requires_membership(user_client):
    assert put_push_token(user_client, "token").status_code == 403


@pytest.mark.parametrize(
    "token", ["", "a b", "a\0", pytest.param("a" * 2049, id="long")]
)
def test_registration_rejects_malformed_token(mechanic_client, token):
    assert put_push_token(mechanic_client, token).status_code == 422


def test_each_device_is_notified(
    context, admin_client, mechanic_client, mechanic_tablet_client, job
):
    register_push_token(mechanic_tablet_client, "tablet")

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == ["mechanic", "tablet"]


def test_sign_out_removes_only_that_device(
    context, admin_client, mechanic_client, mechanic_tablet_client, job
):
    register_push_token(mechanic_tablet_client, "tablet")
    mechanic_client.delete("/auth/session").raise_for_status()

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == ["tablet"]


def test_rotated_token_replaces_previous_token(
    context, admin_client, mechanic_client, job
):
    register_push_token(mechanic_client, "rotated")

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == ["rotated"]


def test_token_moves_to_next_user_of_device(
    context, push_sender, admin_client, mechanic_client, other_mechanic_client, job
):
    register_push_token(other_mechanic_client, "mechanic")

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))
    commit_mutation(admin_client, build_assign_job(job, other_mechanic_client))
    run_notification_scan(context)

    [message] = push_sender.messages
    assert message.data["memberId"] == str(other_mechanic_client.member_id)


def test_assignment_succeeds_during_token_deletion(
    session_factory, admin_client, mechanic_client, job
):
    with session_factory.begin() as session:
        session.execute(delete(PushToken))

        updated_job = commit_mutation(
            admin_client, build_assign_job(job, mechanic_client)
        )

    assert updated_job.assigned_member_id == mechanic_client.member_id


def test_read_only_member_stores_token(context, admin_client, mechanic_client, job):
    downgrade_shop(admin_client)
    register_push_token(mechanic_client, "read-only")

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == ["read-only"]


def test_sign_out_removes_token_of_read_only_member(
    context, admin_client, mechanic_client, job
):
    downgrade_shop(admin_client)
    mechanic_client.delete("/auth/session").raise_for_status()

    commit_mutation(admin_client, build_assign_job(job, mechanic_client))

    assert run_notification_scan(context) == []
