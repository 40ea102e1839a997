from datetime import timedelta

from sqlalchemy import select

from hoistbook.auth.models import DeviceSession
from hoistbook.auth.tasks import delete_expired_sessions


def test_request_renews_session(context, user_client, clock):
    clock.advance_time(timedelta(days=89))
    user_client.get("/auth/account")

    clock.advance_time(timedelta(days=89))
    delete_expired_sessions(context)

    assert user_client.get("/auth/account").status_code == 200


def test_scan_deletes_expired_session(context, user_client, clock):
    user_id = user_client.get("/auth/account").json()["userId"]
    clock.advance_time(timedelta(days=90))

    delete_expired_sessions(context)

    with context.session_factory() as session:
        assert session.scalar(select(DeviceSession).filter_by(user_id=user_id)) is None
