import secrets
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from hoistbook.members.models import Member, MemberStatus, Role
from tests.support.auth import sign_in_client
from tests.support.builders.customers import build_create_customer
from tests.support.errors import get_error
from tests.support.shops import set_record_fields
from tests.support.sync import get_error_codes, push_mutations

MEMBER_ROUTES = [
    ("GET", "/sync/pull"),
    ("POST", "/sync/push"),
    ("POST", "/live-updates/credentials"),
]
USER_ROUTES = [
    ("GET", "/auth/account"),
    ("DELETE", "/auth/session"),
    ("POST", "/shops"),
]


@pytest.mark.parametrize(("method", "path"), USER_ROUTES + MEMBER_ROUTES)
def test_route_requires_session_token(anonymous_client, method, path):
    assert get_error(anonymous_client.request(method, path)) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
def test_route_requires_membership(user_client, method, path):
    response = user_client.request(method, path, json={"mutations": []})

    assert get_error(response) == (403, "not_a_member")


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
def test_route_refuses_expired_session(admin_client, clock, method, path):
    clock.advance_time(timedelta(days=90))

    response = admin_client.request(method, path, json={"mutations": []})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), MEMBER_ROUTES)
def test_route_refuses_revoked_session(admin_client, method, path):
    admin_client.delete("/auth/session")

    response = admin_client.request(method, path, json={"mutations": []})

    assert get_error(response) == (401, "unauthenticated")


def test_changing_session_secret_invalidates_tokens(user_client, settings):
    settings.session_secret = SecretStr(secrets.token_urlsafe(32))

    assert get_error(user_client.get("/auth/account")) == (401, "unauthenticated")


def test_session_expires_after_90_days(user_client, clock):
    clock.advance_time(timedelta(days=90))

    assert get_error(user_client.get("/auth/account")) == (401, "unauthenticated")


def test_sign_out_revokes_session_token(user_client):
    user_client.delete("/auth/session")

    assert get_error(user_client.get("/auth/account")) == (401, "unauthenticated")


def test_sign_out_keeps_other_devices_signed_in(app, apple_issuer):
    phone_client, tablet_client = TestClient(app), TestClient(app)
    subject = str(uuid4())
    sign_in_client(phone_client, apple_issuer, sub=subject)
    sign_in_client(tablet_client, apple_issuer, sub=subject)

    phone_client.delete("/auth/session").raise_for_status()

    assert tablet_client.get("/auth/account").status_code == 200


def test_sign_out_revokes_broker_credentials(admin_client, broker_access_control):
    admin_client.post("/live-updates/credentials").raise_for_status()

    admin_client.delete("/auth/session")

    assert broker_access_control.shop_ids_by_username == {}


def test_sign_out_succeeds_with_broker_down(user_client, broker_access_control):
    broker_access_control.is_available = False

    assert user_client.delete("/auth/session").status_code == 204


def test_removed_member_loses_access_immediately(mechanic_client):
    set_record_fields(
        mechanic_client, Member, mechanic_client.member_id, status=MemberStatus.REMOVED
    )

    assert get_error(mechanic_client.get("/sync/pull")) == (403, "not_a_member")


def test_role_change_applies_to_existing_session(front_desk_client):
    set_record_fields(
        front_desk_client, Member, front_desk_client.member_id, role=Role.MECHANIC
    )

    response = push_mutations(front_desk_client, [build_create_customer()])

    assert get_error_codes(response) == ["forbidden"]
