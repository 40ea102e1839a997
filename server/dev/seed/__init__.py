"""Invented demo data, dated relative to now. Each feature has its own module."""

from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.logins import DEMO_TEAM, FREE_TEAM, Team
from dev.seed.activity import seed_activity
from dev.seed.bookings import seed_bookings
from dev.seed.catalogue import seed_catalogue
from dev.seed.customers import seed_customers
from dev.seed.dyno import seed_dyno_runs
from dev.seed.invoices import seed_invoiced_jobs
from dev.seed.jobs import seed_jobs
from dev.seed.labour import seed_labour_entries
from dev.seed.logo import seed_logo
from dev.seed.members import seed_members
from dev.seed.notes import seed_notes
from dev.seed.parts import seed_part_lines
from dev.seed.photos import seed_photos
from dev.seed.shops import seed_free_shop, seed_pro_shop
from dev.seed.sms import seed_sms_messages
from dev.seed.subscriptions import seed_subscription
from dev.seed.vehicles import seed_vehicles
from hoistbook.auth.models import User
from hoistbook.context import ServerContext
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction

ShopKind = Literal["demo", "emptyPro", "emptyFree"]


def seed_demo_records(transaction: ShopTransaction) -> None:
    seed_customers(transaction)
    seed_vehicles(transaction)
    seed_invoiced_jobs(transaction)
    seed_jobs(transaction)
    seed_notes(transaction)
    seed_part_lines(transaction)
    seed_labour_entries(transaction)
    seed_bookings(transaction)
    seed_dyno_runs(transaction)
    seed_activity(transaction)
    seed_sms_messages(transaction)


def get_team(kind: ShopKind) -> Team:
    return FREE_TEAM if kind == "emptyFree" else DEMO_TEAM


def seed_shop(context: ServerContext, *, kind: ShopKind, team: Team) -> UUID:
    """Create a shop and a user for each login in `team`; return the shop's id."""
    shop_id = uuid4()
    with open_shop_transaction(
        context, shop_id=shop_id, actor_id=None, is_new_shop=True
    ) as transaction:
        if kind == "emptyFree":
            seed_free_shop(transaction)
        else:
            seed_pro_shop(transaction)
            seed_subscription(transaction)
        seed_members(transaction, team)
        if kind == "demo":
            seed_logo(transaction, context.adapters.object_store)
            seed_demo_records(transaction)
            seed_photos(transaction, context.adapters.object_store)
    return shop_id


def seed_empty_database(context: ServerContext) -> None:
    """Seed the demo shop and the free shop, unless the database has any user."""
    with context.session_factory() as session:
        if session.scalar(select(User.id).limit(1)):
            return
    demo_shop_id = seed_shop(context, kind="demo", team=DEMO_TEAM)
    seed_catalogue(context, shop_id=demo_shop_id)
    seed_shop(context, kind="emptyFree", team=FREE_TEAM)
