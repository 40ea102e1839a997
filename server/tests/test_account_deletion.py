from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, select

from hoistbook.auth.models import AppleRefreshToken, User
from hoistbook.auth.tasks import revoke_orphaned_apple_tokens
from tests.support.apple import BUNDLE_ID
from tests.support.auth import create_identity_token, post_deletion, sign_in_client
from tests.support.errors import get_error
from tests.support.sync import pull_record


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

    assert get_error(user_client.get("/auth/account")) == (401, "account_deleted")


def test_other_device_learns_of_deletion(app, apple_issuer):
    phone_client, tablet_client = TestClient(app), TestClient(app)
    subject = str(uuid4())
    sign_in_client(phone_client, apple_issuer, sub=subject)
    sign_in_client(tablet_client, apple_issuer, sub=subject)

    post_deletion(phone_client)

    assert get_error(tablet_client.get("/sync/pull")) == (401, "account_deleted")


def test_user_missing_from_database_is_not_reported_deleted(
    anonymous_client, apple_issuer, context
):
    account = sign_in_client(anonymous_client, apple_issuer)
    with context.session_factory.begin() as session:
        session.execute(delete(User).filter_by(id=account.user_id))

    response = anonymous_client.get("/auth/account")

    assert get_error(response) == (401, "unauthenticated")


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
