"""Arranges shops and members, including state that no route can produce."""

from uuid import UUID, uuid4

from fastapi import FastAPI
from fastapi.testclient import TestClient

from hoistbook.auth.schemas import Account
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.models import SyncedModel
from hoistbook.sync.transaction import open_shop_transaction
from tests.support.apple import FakeAppleIssuer
from tests.support.auth import sign_in_client
from tests.support.builders.shops import build_shop_request


class MemberClient(TestClient):
    """One signed-in device of a shop's member."""

    shop_id: UUID
    member_id: UUID


def create_shop(app: FastAPI, issuer: FakeAppleIssuer) -> MemberClient:
    """Create a shop on the free plan, and return its admin's client."""
    client = MemberClient(app)
    sign_in_client(client, issuer)
    response = client.post("/shops", json=build_shop_request()).raise_for_status()
    membership = Account.model_validate(response.json()).membership
    client.shop_id, client.member_id = membership.shop_id, membership.member_id
    return client


def add_member(
    admin_client: MemberClient, issuer: FakeAppleIssuer, role: Role
) -> MemberClient:
    """Also moves the shop to Pro, because a free shop has only one writer."""
    set_shop_fields(admin_client, plan=Plan.PRO)
    client = MemberClient(admin_client.app)
    account = sign_in_client(client, issuer)
    client.shop_id, client.member_id = admin_client.shop_id, uuid4()
    member = Member(
        id=client.member_id,
        user_id=account.user_id,
        name=f"Test {role}",
        role=role,
        status=MemberStatus.ACTIVE,
    )
    with open_server_transaction(client) as transaction:
        transaction.add_record(member)
    return client


def set_record_fields(
    client: MemberClient, model: type[SyncedModel], record_id: UUID, **fields
) -> None:
    """Write `fields` in the shop of `client`, without applying any business rule."""
    with open_server_transaction(client) as transaction:
        transaction.patch_record(transaction.get_record(model, record_id), fields)


def set_shop_fields(client: MemberClient, **fields) -> None:
    set_record_fields(client, Shop, client.shop_id, **fields)


def open_server_transaction(client: MemberClient):
    return open_shop_transaction(
        client.app.state.context, shop_id=client.shop_id, actor_id=None
    )
