"""The entry point of the API that test/simulation drives, one request at a time.

Each request sets the server's clock, and its response lists the events it published.
"""

import json
from dataclasses import replace
from datetime import datetime
from uuid import UUID

import psycopg
from fastapi import APIRouter, FastAPI, Request

from dev.adapters import create_dev_adapters
from dev.logins import DEMO_TEAM, clone_login
from dev.seed.members import seed_members
from dev.seed.records import derive_record_id
from dev.seed.shops import build_melbourne_shop
from dev.settings import DevSettings
from hoistbook.app import create_app
from hoistbook.auth.service import create_device_session
from hoistbook.dependencies import Context
from hoistbook.members.models import Member, Role
from hoistbook.schemas import ApiModel
from hoistbook.shops.models import Plan
from hoistbook.start_sync_epoch import start_sync_epoch
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction
from tests.support.broker import FakeBrokerAccessControl, FakeEventPublisher
from tests.support.clock import FakeClock
from tests.support.scan_queue import FakeScanQueue

router = APIRouter(prefix="/simulation")


class ShopRequest(ApiModel):
    shop_id: UUID
    plan: Plan
    # One key of `DEMO_TEAM` per device. A repeated key gives a member two devices.
    member_keys: list[str]


class DeviceLogin(ApiModel):
    shop_id: UUID
    user_id: UUID
    member_id: UUID
    role: Role
    session_token: str


def create_device_login(
    context: Context, transaction: ShopTransaction, member_key: str
) -> DeviceLogin:
    member_id = derive_record_id(transaction.shop_id, Member, member_key)
    member = transaction.get_record(Member, member_id)
    sign_in = create_device_session(
        transaction.session,
        user_id=member.user_id,
        secret=context.settings.session_secret,
        now=transaction.now,
    )
    return DeviceLogin(
        shop_id=member.shop_id,
        user_id=member.user_id,
        member_id=member.id,
        role=member.role,
        session_token=sign_in.session_token,
    )


@router.post("/shops")
def create_shop(context: Context, body: ShopRequest) -> list[DeviceLogin]:
    team = {key: clone_login(DEMO_TEAM[key]) for key in body.member_keys}
    shop = build_melbourne_shop(body.shop_id, name="Simulated Motors", plan=body.plan)
    with open_shop_transaction(
        context, shop_id=body.shop_id, actor_id=None, is_new_shop=True
    ) as transaction:
        transaction.add_record(shop)
        seed_members(transaction, team)
        return [
            create_device_login(context, transaction, key) for key in body.member_keys
        ]


@router.post("/epochs")
def create_epoch(context: Context) -> None:
    with context.session_factory.begin() as session:
        start_sync_epoch(session)


def disable_synchronous_commit(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        name = connection.info.dbname
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")


def create_simulation_app() -> FastAPI:
    settings, clock, publisher = DevSettings(), FakeClock(), FakeEventPublisher()
    events = publisher.capture_events()
    adapters = replace(
        create_dev_adapters(settings, publisher),
        clock=clock,
        broker_access_control=FakeBrokerAccessControl(),
        scan_queue=FakeScanQueue(),
    )
    app = create_app(settings, adapters)
    app.include_router(router)
    disable_synchronous_commit(settings.database_url.get_secret_value())

    @app.middleware("http")
    async def exchange_simulation_headers(request: Request, call_next):
        if timestamp := request.headers.get("x-simulated-time"):
            clock.advance_time(datetime.fromisoformat(timestamp) - clock())
        events.clear()
        response = await call_next(request)
        response.headers["x-published-events"] = json.dumps(
            [{"topic": event.topic, **event.payload} for event in events]
        )
        return response

    return app
