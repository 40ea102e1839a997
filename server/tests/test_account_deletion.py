from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from hoistbook.auth.models import AppleRefreshToken
from hoistbook.auth.tasks import revoke_orphaned_apple_tokens
from hoistbook.jobs.models import Job
from hoistbook.shop_deletion.tasks import purge_deleted_shops
from hoistbook.shops.models import Shop
from tests.support.apple import BUNDLE_ID
from tests.support.auth import create_identity_token
from tests.support.errors import get_error
from tests.support.shops import set_record_fields
from tests.support.sync import pull_record
from tests.support.team import post_invite_code


def post_deletion(client, shop_name=None):
    return client.post("/auth/account/deletion", json={"shopName": shop_name})


def sign_in_with_authorization_code(app, apple_issuer, apple_server):
    client, subject = TestClient(app), str(uuid4())
    code = apple_server.issue_code(subject=subject, client_id=BUNDLE_ID)
    token = create_identity_token(client, apple_issuer, sub=subject)
    response = client.post(
        "/auth/apple", json={"identityToken": token, "authorizationCode": code}
    )
    client.headers["Authorization"] = f"Bearer {response.json()['sessionToken']}"
    return client


@pytest.fixture
def apple_user_client(app, apple_issuer, apple_server):
    """A user whose refresh token the server has stored."""
    client = sign_in_with_authorization_code(app, apple_issuer, apple_server)
    assert len(apple_server.client_ids_by_refresh_token) == 1
    return client


def test_refresh_token_is_stored_encrypted(apple_user_client, apple_server, context):
    (refresh_token,) = apple_server.client_ids_by_refresh_token

    with context.session_factory() as session:
        ciphertexts = session.scalars(select(AppleRefreshToken.ciphertext)).all()

    assert ciphertexts
    assert refresh_token.encode() not in b"".join(ciphertexts)


def test_scan_keeps_token_of_existing_user(apple_user_client, apple_server, context):
    revoke_orphaned_apple_tokens(context)

    assert len(apple_server.client_ids_by_refresh_token) == 1


def test_deletion_revokes_apple_token(apple_user_client, apple_server, context):
    post_deletion(apple_user_client)

    revoke_orphaned_apple_tokens(context)

    assert apple_server.client_ids_by_refresh_token == {}


def test_revocation_is_retried_after_outage(apple_user_client, apple_server, context):
    apple_server.is_available = False
    post_deletion(apple_user_client)
    revoke_orphaned_apple_tokens(context)
    apple_server.is_available = True

    revoke_orphaned_apple_tokens(context)

    assert apple_server.client_ids_by_refresh_token == {}


def test_failed_code_exchange_needs_manual_revocation(app, apple_issuer, apple_server):
    apple_server.is_available = False
    client = sign_in_with_authorization_code(app, apple_issuer, apple_server)

    assert post_deletion(client).json() == {"needsManualAppleRevocation": True}


def test_deletion_ends_session(user_client):
    post_deletion(user_client)

    assert get_error(user_client.get("/auth/account")) == (401, "unauthenticated")


def test_deletion_anonymises_member(admin_client, mechanic_client):
    post_deletion(mechanic_client)

    member = pull_record(admin_client, mechanic_client.member_id)
    assert (member.name, member.user_id, member.status) == (
        "Former member",
        None,
        "removed",
    )


def test_deletion_anonymises_former_membership(admin_client, mechanic_client):
    admin_client.delete(f"/members/{mechanic_client.member_id}")

    post_deletion(mechanic_client)

    assert pull_record(admin_client, mechanic_client.member_id).name == "Former member"


def test_deletion_keeps_work(admin_client, mechanic_client, note):
    post_deletion(mechanic_client).raise_for_status()

    assert pull_record(admin_client, note.id) == note


def test_last_admin_of_team_cannot_delete_account(admin_client, mechanic_client):
    assert get_error(post_deletion(admin_client)) == (409, "last_admin")


@pytest.mark.parametrize("shop_name", [None, "Another shop"])
def test_only_member_must_confirm_shop_name(admin_client, shop_name):
    response = post_deletion(admin_client, shop_name)

    assert get_error(response) == (409, "shop_name_mismatch")


def test_only_member_deletes_shop(admin_client, job, context):
    set_record_fields(admin_client, Shop, admin_client.shop_id, name="Jo\u2019s Garage")

    post_deletion(admin_client, "jo's garage").raise_for_status()
    purge_deleted_shops(context)

    with context.session_factory() as session:
        assert session.get(Job, (admin_client.shop_id, job.id)) is None


def test_scan_purges_objects_of_deleted_shop(admin_client, context, object_store):
    key = f"{admin_client.shop_id}/logo.png"
    object_store.put_object(key, b"logo", content_type="image/png")
    post_deletion(admin_client, pull_record(admin_client, admin_client.shop_id).name)

    purge_deleted_shops(context)

    assert object_store.find_object(key) is None


def test_deleted_shop_cannot_be_joined(admin_client, user_client, invite_code):
    post_deletion(admin_client, pull_record(admin_client, admin_client.shop_id).name)

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")
