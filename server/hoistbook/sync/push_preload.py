"""Loads what a push needs before its first mutation, usually in one statement.

It cannot be part of the statement that locks the shop, whose snapshot predates any
write that it waited for.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select, true

from hoistbook.jobs.models import Job
from hoistbook.members.models import Member
from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.bulk_statements import Row
from hoistbook.sync.models import Change, MutationReceipt
from hoistbook.sync.mutations import Mutation
from hoistbook.sync.query_expressions import build_key_lookup, match_ids
from hoistbook.sync.transaction import ShopTransaction

RECEIPTS_QUERY = select(MutationReceipt).where(
    match_ids(MutationReceipt, "mutation_ids")
)
REFERENCED_JOB = build_key_lookup(Job, Change.id)
# One row for each of `ids` that exists, or a single row with a null `Change.id`.
PRELOAD_QUERY = (
    select(
        Member,
        Shop.plan,
        RECEIPTS_QUERY.exists().label("has_receipts"),
        Change.table_name,
        Change.id.label("record_id"),
        REFERENCED_JOB,
    )
    .select_from(Member)
    .join(Shop, Shop.shop_id == Member.shop_id)
    .outerjoin(Change, match_ids(Change))
    .outerjoin(REFERENCED_JOB, true())
    .where(Member.shop_id == bindparam("shop_id"), Member.id == bindparam("actor_id"))
)


@dataclass(frozen=True)
class PushState:
    plan: Plan
    receipts_by_mutation_id: dict[UUID, Row]


def preload_push(
    transaction: ShopTransaction, mutations: Sequence[Mutation]
) -> PushState:
    """Also fill `transaction.cache` with the actor and every referenced record."""
    record_ids = list_referenced_ids(mutations)
    parameters = {
        "shop_id": transaction.shop_id,
        "actor_id": transaction.actor_id,
        "ids": record_ids,
        "mutation_ids": [mutation.id for mutation in mutations],
    }
    rows = transaction.session.execute(PRELOAD_QUERY, parameters).all()
    actor, plan, has_receipts = rows[0][:3]
    transaction.cache.complete_preload(
        record_ids,
        changes=[(row.table_name, row.record_id) for row in rows if row.record_id],
        loaded_records=[actor, *(row.Job for row in rows if row.Job)],
    )
    if not has_receipts:
        return PushState(plan, receipts_by_mutation_id={})
    receipts = transaction.session.connection().execute(RECEIPTS_QUERY, parameters)
    return PushState(plan, {item["id"]: dict(item) for item in receipts.mappings()})


def list_referenced_ids(mutations: Sequence[Mutation]) -> list[UUID]:
    """List each mutation's record, and every record that a field names."""
    values: list[object] = []
    for mutation in mutations:
        values.append(mutation.record_id)
        if fields := getattr(mutation, "fields", None):
            values += vars(fields).values()
    return list({value for value in values if isinstance(value, UUID)})
