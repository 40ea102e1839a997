"""Checks every route against tests/support/route_access.py."""

from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from fastapi.testclient import TestClient

from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.models import Plan
from tests.support.auth import sign_in_client
from tests.support.billing import downgrade_shop
from tests.support.builders.jobs import build_create_job
from tests.support.builders.parts import build_create_part_line
from tests.support.builders.photos import build_image
from tests.support.photos import get_storage_key, post_logo
from tests.support.route_access import (
    ACCESS_BY_ROUTE_NAME,
    PUBLIC_ROUTE_NAMES,
    WRITE_ROUTE_NAMES,
    Caller,
)
from tests.support.shops import create_shop, open_server_transaction, set_shop_fields
from tests.support.sync import commit_mutation, commit_mutations, pull_page

MEMBERSHIPS_BY_CALLER = {
    Caller.REMOVED_ADMIN: {"role": Role.ADMIN, "status": MemberStatus.REMOVED},
    Caller.MECHANIC: {"role": Role.MECHANIC, "status": MemberStatus.ACTIVE},
    Caller.FRONT_DESK: {"role": Role.FRONT_DESK, "status": MemberStatus.ACTIVE},
    Caller.ADMIN: {"role": Role.ADMIN, "status": MemberStatus.ACTIVE},
}
APP_CALLERS = [caller for caller in Caller if caller != Caller.TEXT_GATEWAY]
# Each uses up a record that another route needs, so each call gets a shop of its own.
DESTRUCTIVE_ROUTE_NAMES = {
    "accept_invite",
    "accept_invite_code",
    "disconnect_catalogue",
    "remove_member",
    "reopen_invoiced_job",
    "revoke_invite",
}


def list_permitted_routes(caller):
    return [
        route_name
        for route_name, access in ACCESS_BY_ROUTE_NAME.items()
        if access.min_caller <= caller <= access.max_caller
    ]


DESTRUCTIVE_CALLS = [
    pytest.param(route_name, caller, id=f"{route_name}-{caller.name}")
    for caller in Caller
    for route_name in list_permitted_routes(caller)
    if route_name in DESTRUCTIVE_ROUTE_NAMES
]


@pytest.fixture
def route_parameters(admin_client, invite, invite_code, invoice, play_store, vehicle):
    """Records in the Pro shop of `admin_client`."""
    job = commit_mutation(admin_client, build_create_job(vehicle=vehicle))
    part_line = build_create_part_line(job_id=job.id, unit_price="100.00")
    commit_mutations(admin_client, [part_line])
    assert call_route(admin_client, "connect_catalogue", {}) is None
    return {
        "attempt_id": uuid4(),
        "invite_code": invite_code,
        "invite_id": invite.id,
        "invoice_id": invoice.id,
        "invoiced_job_id": invoice.job_id,
        "job_id": job.id,
        "job_version": job.version + 1,
        "logo_key": get_storage_key(post_logo(admin_client, build_image())),
        "member_id": admin_client.member_id,
        "purchase_token": play_store.create_purchase(admin_client.shop_id)["token"],
    }


@pytest.fixture
def create_client(admin_client, apple_issuer, invite):
    """A function that signs in as `caller`, with the e-mail address of `invite`."""

    def create_caller_client(caller):
        client = TestClient(admin_client.app)
        if caller == Caller.ANONYMOUS:
            return client
        user_id = sign_in_client(client, apple_issuer, email=invite.email).user_id
        if membership := MEMBERSHIPS_BY_CALLER.get(caller):
            member = Member(id=uuid4(), user_id=user_id, name="Casey", **membership)
            with open_server_transaction(admin_client) as transaction:
                transaction.add_record(member)
        return client

    return create_caller_client


def call_route(client, route_name, parameters):
    """Return the error code, or None on success."""
    access = ACCESS_BY_ROUTE_NAME[route_name]
    body = access.json and {
        key: value.format(**parameters) if isinstance(value, str) else value
        for key, value in access.json.items()
    }
    path = access.path.format(**parameters)
    response = client.request(
        access.method, path, json=body, data=access.form, files=access.files
    )
    return None if response.is_success else response.json()["code"]


def get_refusal_code(route_name, caller):
    is_webhook = ACCESS_BY_ROUTE_NAME[route_name].min_caller == Caller.TEXT_GATEWAY
    if caller == Caller.ANONYMOUS or is_webhook:
        return "unauthenticated"
    return "not_a_member" if caller < Caller.MECHANIC else "forbidden"


def test_every_route_has_one_entry(app):
    route_names = [route.name for route in iter_route_contexts(app.routes)]

    assert sorted(route_names) == sorted([*ACCESS_BY_ROUTE_NAME, *PUBLIC_ROUTE_NAMES])


@pytest.mark.parametrize(
    "caller", [Caller.WITHOUT_SHOP, *MEMBERSHIPS_BY_CALLER], ids=lambda item: item.name
)
def test_permitted_caller_succeeds(create_client, route_parameters, caller):
    error_codes = {
        route_name: call_route(create_client(caller), route_name, route_parameters)
        for route_name in list_permitted_routes(caller)
        if route_name not in DESTRUCTIVE_ROUTE_NAMES
    }

    assert error_codes == dict.fromkeys(error_codes, None)


@pytest.mark.parametrize(("route_name", "caller"), DESTRUCTIVE_CALLS)
def test_permitted_caller_succeeds_on_destructive_route(
    create_client, route_parameters, route_name, caller
):
    assert call_route(create_client(caller), route_name, route_parameters) is None


@pytest.mark.parametrize("caller", APP_CALLERS, ids=lambda item: item.name)
def test_caller_is_refused_on_privileged_routes(
    create_client, route_parameters, caller
):
    client = create_client(caller)

    error_codes = {
        route_name: call_route(client, route_name, route_parameters)
        for route_name, access in ACCESS_BY_ROUTE_NAME.items()
        if caller < access.min_caller
    }

    assert error_codes == {
        route_name: get_refusal_code(route_name, caller) for route_name in error_codes
    }


def test_read_only_admin_is_refused_on_write_routes(
    admin_client, clock, create_client, route_parameters
):
    # The longest-standing admin keeps write access.
    clock.advance_time(timedelta(minutes=1))
    refused_route_names = set()
    for route_name in ACCESS_BY_ROUTE_NAME:
        # Repeated, because some routes upgrade the shop or end the session.
        downgrade_shop(admin_client)
        client = create_client(Caller.ADMIN)
        if call_route(client, route_name, route_parameters) == "member_read_only":
            refused_route_names.add(route_name)

    assert refused_route_names == WRITE_ROUTE_NAMES


def test_other_shop_cannot_reach_records(
    admin_client, app, apple_issuer, route_parameters
):
    expected_records = pull_page(admin_client).changes

    for route_name, access in ACCESS_BY_ROUTE_NAME.items():
        client = create_shop(app, apple_issuer)
        # On Pro, so that a plan check cannot hide a missing shop check.
        set_shop_fields(client, plan=Plan.PRO)

        error_code = call_route(client, route_name, route_parameters)

        assert error_code == access.other_shop_error, route_name
        assert pull_page(admin_client).changes == expected_records, route_name
