"""Which roles can push each mutation type, on records that a colleague created."""

import pytest

from hoistbook.members.models import Role
from tests.support.billing import downgrade_shop
from tests.support.sample_records import (
    MUTATION_TYPES,
    build_sample_mutations,
    populate_shop,
)
from tests.support.shops import add_member
from tests.support.sync import get_error_codes, pull_page, push_mutations

ADMIN_ONLY = {Role.ADMIN}
FRONT_DESK_OR_ADMIN = {Role.FRONT_DESK, Role.ADMIN}
ALL_ROLES = set(Role)

ROLES_BY_MUTATION_TYPE = {
    "booking.create": FRONT_DESK_OR_ADMIN,
    "booking.delete": FRONT_DESK_OR_ADMIN,
    "booking.detach": FRONT_DESK_OR_ADMIN,
    "booking.linkJob": FRONT_DESK_OR_ADMIN,
    "booking.restore": FRONT_DESK_OR_ADMIN,
    "booking.update": FRONT_DESK_OR_ADMIN,
    "bookingJob.create": FRONT_DESK_OR_ADMIN,
    "customer.create": FRONT_DESK_OR_ADMIN,
    "customer.update": FRONT_DESK_OR_ADMIN,
    "dynoRun.create": ALL_ROLES,
    "dynoRun.delete": ADMIN_ONLY,
    "dynoRun.restore": ADMIN_ONLY,
    "dynoRun.update": ALL_ROLES,
    "job.complete": ALL_ROLES,
    "job.create": FRONT_DESK_OR_ADMIN,
    "job.delete": ADMIN_ONLY,
    "job.reopen": FRONT_DESK_OR_ADMIN,
    "job.update": ALL_ROLES,
    "labourEntry.create": ALL_ROLES,
    "labourEntry.delete": FRONT_DESK_OR_ADMIN,
    "labourEntry.restore": FRONT_DESK_OR_ADMIN,
    "labourEntry.start": ALL_ROLES,
    "labourEntry.stop": FRONT_DESK_OR_ADMIN,
    "labourEntry.update": FRONT_DESK_OR_ADMIN,
    "note.create": ALL_ROLES,
    "note.delete": ADMIN_ONLY,
    "note.restore": ADMIN_ONLY,
    "note.update": ADMIN_ONLY,
    "partLine.create": ALL_ROLES,
    "partLine.delete": FRONT_DESK_OR_ADMIN,
    "partLine.restore": FRONT_DESK_OR_ADMIN,
    "partLine.update": ALL_ROLES,
    "photo.create": ALL_ROLES,
    "photo.delete": ADMIN_ONLY,
    "photo.restore": ADMIN_ONLY,
    "shop.update": ADMIN_ONLY,
    "smsMessage.create": FRONT_DESK_OR_ADMIN,
    "smsMessage.markRead": FRONT_DESK_OR_ADMIN,
    "smsMessage.retry": FRONT_DESK_OR_ADMIN,
    "vehicle.create": FRONT_DESK_OR_ADMIN,
    "vehicle.update": FRONT_DESK_OR_ADMIN,
}
# These name no existing record, so they apply to the caller's own shop.
TYPES_WITHOUT_REFERENCES = {"customer.create", "smsMessage.create"}


@pytest.fixture(autouse=True)
def populated_shop(admin_client):
    populate_shop(admin_client)


def push_samples(client, *, shop_id, mutation_types=MUTATION_TYPES):
    """Return the error code of each pushed type."""
    samples = build_sample_mutations(shop_id=shop_id, member_id=client.member_id)
    pushed_types = [name for name in samples if name in mutation_types]
    response = push_mutations(client, [samples[name] for name in pushed_types])
    return dict(zip(pushed_types, get_error_codes(response), strict=True))


def test_every_mutation_type_has_entry():
    assert set(ROLES_BY_MUTATION_TYPE) == set(MUTATION_TYPES)


@pytest.mark.parametrize("role", Role)
def test_role_can_push_only_its_types(admin_client, apple_issuer, role):
    client = add_member(admin_client, apple_issuer, role)

    assert push_samples(client, shop_id=client.shop_id) == {
        mutation_type: None if role in roles else "forbidden"
        for mutation_type, roles in ROLES_BY_MUTATION_TYPE.items()
    }


@pytest.mark.parametrize("role", [Role.MECHANIC, Role.FRONT_DESK])
def test_forbidden_types_change_nothing(admin_client, apple_issuer, role):
    client = add_member(admin_client, apple_issuer, role)
    forbidden_types = [
        name for name, roles in ROLES_BY_MUTATION_TYPE.items() if role not in roles
    ]
    expected_records = pull_page(admin_client).changes

    push_samples(client, shop_id=client.shop_id, mutation_types=forbidden_types)

    assert pull_page(admin_client).changes == expected_records


def test_read_only_member_can_push_no_type(front_desk_client):
    downgrade_shop(front_desk_client)

    error_codes = push_samples(front_desk_client, shop_id=front_desk_client.shop_id)

    assert error_codes == dict.fromkeys(MUTATION_TYPES, "member_read_only")


def test_other_shop_finds_no_record(admin_client, other_pro_shop_client):
    assert push_samples(other_pro_shop_client, shop_id=admin_client.shop_id) == {
        name: None if name in TYPES_WITHOUT_REFERENCES else "not_found"
        for name in MUTATION_TYPES
    }


def test_other_shop_changes_nothing(admin_client, other_pro_shop_client):
    expected_records = pull_page(admin_client).changes

    push_samples(other_pro_shop_client, shop_id=admin_client.shop_id)

    assert pull_page(admin_client).changes == expected_records
