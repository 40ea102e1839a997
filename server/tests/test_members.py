from concurrent.futures import ThreadPoolExecutor

from hoistbook.members.models import Role
from tests.support.errors import get_error
from tests.support.shops import add_member
from tests.support.sync import pull_record
from tests.support.team import post_invite_code


def put_role(client, member_id, role):
    return client.put(f"/members/{member_id}/role", json={"role": role})


def delete_member(client, member_id):
    return client.delete(f"/members/{member_id}")


def test_admin_changes_role(admin_client, mechanic_client):
    put_role(admin_client, mechanic_client.member_id, "front_desk")

    assert pull_record(admin_client, mechanic_client.member_id).role == "front_desk"


def test_front_desk_cannot_change_role(front_desk_client):
    response = put_role(front_desk_client, front_desk_client.member_id, "admin")

    assert get_error(response) == (403, "forbidden")


def test_last_admin_cannot_be_demoted(admin_client, mechanic_client):
    response = put_role(admin_client, admin_client.member_id, "mechanic")

    assert get_error(response) == (409, "last_admin")


def test_last_admin_cannot_be_removed(admin_client, mechanic_client):
    response = delete_member(admin_client, admin_client.member_id)

    assert get_error(response) == (409, "last_admin")


def test_admins_removing_each_other_leave_one(admin_client, apple_issuer):
    clients = [admin_client, add_member(admin_client, apple_issuer, Role.ADMIN)]
    member_ids = [client.member_id for client in reversed(clients)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(delete_member, clients, member_ids)

    assert sorted(response.status_code for response in responses) == [204, 403]


def test_other_shop_cannot_remove_member(other_shop_client, mechanic_client):
    response = delete_member(other_shop_client, mechanic_client.member_id)

    assert get_error(response) == (404, "not_found")


def test_removal_ends_api_access(admin_client, mechanic_client):
    delete_member(admin_client, mechanic_client.member_id)

    assert get_error(mechanic_client.get("/sync/pull")) == (403, "not_a_member")


def test_removal_stops_timer(admin_client, mechanic_client, timer):
    delete_member(admin_client, mechanic_client.member_id)

    assert pull_record(admin_client, timer.id).minutes == 60


def test_removal_keeps_name(admin_client, mechanic_client):
    delete_member(admin_client, mechanic_client.member_id)

    assert pull_record(admin_client, mechanic_client.member_id).name == "Test mechanic"


def test_removal_revokes_invites_of_admin(
    admin_client, user_client, apple_issuer, invite_code
):
    second_admin_client = add_member(admin_client, apple_issuer, Role.ADMIN)
    delete_member(second_admin_client, admin_client.member_id)

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")


def test_demotion_revokes_invites_of_admin(
    admin_client, user_client, apple_issuer, invite_code
):
    second_admin_client = add_member(admin_client, apple_issuer, Role.ADMIN)
    put_role(second_admin_client, admin_client.member_id, "mechanic")

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")


def test_removal_keeps_invites_of_other_members(admin_client, mechanic_client, invite):
    delete_member(admin_client, mechanic_client.member_id)

    assert pull_record(admin_client, invite.id).status == "invited"


def test_invite_cannot_be_removed_as_member(admin_client, invite):
    assert get_error(delete_member(admin_client, invite.id)) == (404, "not_found")


def test_role_of_invite_cannot_be_changed(admin_client, invite):
    assert get_error(put_role(admin_client, invite.id, "admin")) == (404, "not_found")


def test_account_names_former_shop(admin_client, mechanic_client):
    shop = pull_record(admin_client, admin_client.shop_id)

    delete_member(admin_client, mechanic_client.member_id)

    assert mechanic_client.get("/auth/account").json()["formerShopName"] == shop.name


def test_member_sets_own_name(mechanic_client):
    mechanic_client.put("/members/me/name", json={"name": " Sam Okafor "})

    assert pull_record(mechanic_client, mechanic_client.member_id).name == "Sam Okafor"
