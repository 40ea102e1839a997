from datetime import timedelta

import pytest

from hoistbook.shops.models import Plan
from tests.support.auth import sign_in_client
from tests.support.errors import get_error
from tests.support.shops import set_shop_fields
from tests.support.sync import pull_record
from tests.support.team import (
    generate_email,
    post_invite,
    post_invite_code,
    receive_invite_code,
)

WRONG_CODE = "AAAAA-AAAAA"


def post_acceptance(client, invite):
    return client.post(f"/invites/{invite.id}/accept", json={"name": "Casey"})


def test_invite_needs_pro_plan(admin_client):
    response = post_invite(admin_client, generate_email())

    assert get_error(response) == (402, "pro_plan_required")


def test_invite_needs_admin(front_desk_client):
    response = post_invite(front_desk_client, generate_email())

    assert get_error(response) == (403, "forbidden")


def test_invite_requests_mail_scan(invite, scan_queue):
    assert scan_queue.scan_names == ["send_queued_mail"]


def test_duplicate_invite_is_refused_despite_case_and_spaces(admin_client, invite):
    response = post_invite(admin_client, f" {invite.email.upper()} ")

    assert get_error(response) == (409, "already_invited")


def test_active_member_cannot_be_invited(admin_client, invitee_client, invite):
    post_acceptance(invitee_client, invite)

    assert get_error(post_invite(admin_client, invite.email)) == (409, "email_in_use")


@pytest.mark.parametrize("email", ["casey", "a,b@example.com", "a@example.com\nBcc:b"])
def test_malformed_email_is_refused(admin_client, email):
    assert get_error(post_invite(admin_client, email)) == (422, "invalid_request")


def test_account_lists_invite_to_its_email(invitee_client, invite):
    (pending_invite,) = invitee_client.get("/auth/account").json()["invites"]

    assert pending_invite["id"] == str(invite.id)


def test_unverified_email_matches_no_invite(anonymous_client, apple_issuer, invite):
    account = sign_in_client(
        anonymous_client, apple_issuer, email=invite.email, email_verified="false"
    )

    assert account.invites == []


def test_accepting_activates_member_in_invited_role(invitee_client, invite):
    post_acceptance(invitee_client, invite)

    member = pull_record(invitee_client, invite.id)
    assert (member.name, member.role, member.status) == (
        "Casey",
        "front_desk",
        "active",
    )


def test_user_with_other_email_cannot_accept(user_client, invite):
    response = post_acceptance(user_client, invite)

    assert get_error(response) == (409, "invite_not_pending")


def test_code_ignores_case_and_separators(user_client, invite, invite_code):
    response = post_invite_code(user_client, invite_code.lower().replace("-", " "))

    assert response.json()["membership"]["memberId"] == str(invite.id)


def test_code_is_single_use(user_client, invitee_client, invite_code):
    post_invite_code(invitee_client, invite_code).raise_for_status()

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")


def test_invite_expires_after_7_days(user_client, invite_code, clock):
    clock.advance_time(timedelta(days=7))

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (410, "invite_expired")


def test_five_wrong_codes_block_correct_code(user_client, invite_code):
    for _ in range(5):
        post_invite_code(user_client, WRONG_CODE)

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (429, "rate_limited")


def test_downgrade_blocks_acceptance(admin_client, invitee_client, invite):
    set_shop_fields(admin_client, plan=Plan.FREE)

    response = post_acceptance(invitee_client, invite)

    assert get_error(response) == (402, "member_limit_reached")


def test_member_of_other_shop_cannot_accept(other_shop_client, invite_code):
    response = post_invite_code(other_shop_client, invite_code)

    assert get_error(response) == (409, "already_a_member")


def test_resending_invalidates_code(admin_client, user_client, invite, invite_code):
    admin_client.post(f"/invites/{invite.id}/resend")

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")


def test_resending_renews_expired_invite(admin_client, user_client, invite, clock):
    clock.advance_time(timedelta(days=8))

    admin_client.post(f"/invites/{invite.id}/resend")

    assert post_invite_code(user_client, receive_invite_code(admin_client)).is_success


def test_revoked_invite_cannot_be_accepted(admin_client, invitee_client, invite):
    admin_client.delete(f"/invites/{invite.id}")

    response = post_acceptance(invitee_client, invite)

    assert get_error(response) == (409, "invite_not_pending")


def test_revoked_invite_keeps_no_address(admin_client, invite):
    admin_client.delete(f"/invites/{invite.id}")

    assert invite.email not in admin_client.get("/sync/pull").text


def test_other_shop_cannot_revoke_invite(other_shop_client, invite):
    response = other_shop_client.delete(f"/invites/{invite.id}")

    assert get_error(response) == (404, "not_found")


def test_removed_member_can_be_invited_again(admin_client, invitee_client, invite):
    post_acceptance(invitee_client, invite)
    admin_client.delete(f"/members/{invite.id}")

    assert post_invite(admin_client, invite.email).status_code == 201
