import json
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.write_access import EXEMPT_ROUTE_NAMES, find_operator
from tests.support.billing import downgrade_shop, get_plan, purchase_pro
from tests.support.builders.labour import build_start_timer, build_stop_timer
from tests.support.builders.notes import build_create_note
from tests.support.database import SERVER_DIRECTORY
from tests.support.errors import get_error
from tests.support.shops import add_member, set_record_fields
from tests.support.sync import get_error_codes, pull_record, push_mutations

VECTORS_PATH = SERVER_DIRECTORY.parent / "test/vectors/operator.json"


@pytest.fixture
def second_admin_client(admin_client, apple_issuer, clock):
    clock.advance_time(timedelta(minutes=1))
    return add_member(admin_client, apple_issuer, Role.ADMIN)


def push_note(client, job):
    return push_mutations(client, [build_create_note(job_id=job.id)])


@pytest.mark.parametrize(
    "vector", json.loads(VECTORS_PATH.read_bytes()), ids=lambda vector: vector["name"]
)
def test_operator_vector(vector):
    operator = find_operator(
        Member(
            id=UUID(member["id"]),
            role=member["role"],
            status=member["status"],
            created_at=datetime.fromisoformat(member["createdAt"]),
        )
        for member in vector["input"]
    )

    assert (operator and str(operator.id)) == vector["expected"]


@pytest.mark.parametrize(
    "client_name", ["mechanic_client", "front_desk_client", "second_admin_client"]
)
def test_downgrade_makes_other_members_read_only(request, job, client_name):
    client = request.getfixturevalue(client_name)
    downgrade_shop(client)

    assert get_error_codes(push_note(client, job)) == ["member_read_only"]


@pytest.mark.usefixtures("second_admin_client")
def test_operator_can_write_after_downgrade(admin_client, job):
    downgrade_shop(admin_client)

    assert get_error_codes(push_note(admin_client, job)) == [None]


def test_next_admin_replaces_removed_operator(admin_client, second_admin_client, job):
    downgrade_shop(admin_client)

    set_record_fields(
        admin_client, Member, admin_client.member_id, status=MemberStatus.REMOVED
    )

    assert get_error_codes(push_note(second_admin_client, job)) == [None]


def test_read_only_member_can_pull(mechanic_client, job):
    downgrade_shop(mechanic_client)

    assert pull_record(mechanic_client, job.id) == job


def test_read_only_member_can_stop_timer(mechanic_client, timer):
    downgrade_shop(mechanic_client)

    response = push_mutations(mechanic_client, [build_stop_timer(timer.id)])

    assert get_error_codes(response) == [None]


def test_read_only_member_cannot_stop_other_timer(front_desk_client, timer):
    downgrade_shop(front_desk_client)

    response = push_mutations(front_desk_client, [build_stop_timer(timer.id)])

    assert get_error_codes(response) == ["member_read_only"]


def test_read_only_member_cannot_start_timer(mechanic_client, job):
    downgrade_shop(mechanic_client)

    response = push_mutations(mechanic_client, [build_start_timer(job_id=job.id)])

    assert get_error_codes(response) == ["member_read_only"]


def test_read_only_member_cannot_call_write_route(front_desk_client, job):
    downgrade_shop(front_desk_client)

    response = front_desk_client.post(f"/jobs/{job.id}/invoice", json={})

    assert get_error(response) == (402, "member_read_only")


def test_read_only_admin_can_purchase(second_admin_client, app_store):
    downgrade_shop(second_admin_client)

    purchase_pro(second_admin_client, app_store)

    assert get_plan(second_admin_client) == "pro"


def test_upgrade_restores_write_access(admin_client, mechanic_client, job, app_store):
    downgrade_shop(admin_client)

    purchase_pro(admin_client, app_store)

    assert get_error_codes(push_note(mechanic_client, job)) == [None]


def test_every_exempt_route_exists(app):
    operation_ids = {
        operation["operationId"]
        for path_item in app.openapi()["paths"].values()
        for operation in path_item.values()
    }

    assert operation_ids >= EXEMPT_ROUTE_NAMES
