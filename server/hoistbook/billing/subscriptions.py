"""Stores verified subscription states, and derives each shop's plan from them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from hoistbook.adapters.purchase_verifier import (
    ENTITLED_STATUSES,
    SubscriptionState,
    SubscriptionStatus,
)
from hoistbook.billing.models import Subscription
from hoistbook.shops.models import Plan
from hoistbook.sync.transaction import ShopTransaction

RECHECK_INTERVAL = timedelta(hours=6)
RECHECK_RETRY_DELAY = timedelta(minutes=15)


def find_current_subscription(session: Session, shop_id: UUID) -> Subscription | None:
    """Prefer a subscription that grants Pro, then the one that expires last."""
    return session.scalar(
        select(Subscription)
        .where(Subscription.shop_id == shop_id)
        .order_by(
            Subscription.status.in_(ENTITLED_STATUSES).desc(),
            Subscription.expires_at.desc().nulls_last(),
        )
        .limit(1)
    )


def save_subscription(transaction: ShopTransaction, state: SubscriptionState) -> None:
    """Keep a stored row that is newer than `state` or belongs to another shop."""
    fields = {
        "shop_id": transaction.shop_id,
        "status": state.status,
        "expires_at": state.expires_at,
        "is_auto_renewing": state.is_auto_renewing,
        "is_sandbox": state.is_sandbox,
        "observed_at": state.observed_at,
        "next_check_at": calculate_next_check_time(state, now=transaction.now),
    }
    transaction.session.execute(
        insert(Subscription)
        .values(store=state.store, external_id=state.external_id, **fields)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.external_id],
            set_=fields,
            where=(Subscription.shop_id == transaction.shop_id)
            & (Subscription.observed_at <= state.observed_at),
        )
    )
    if state.replaced_external_id and state.status in ENTITLED_STATUSES:
        transaction.session.execute(
            update(Subscription)
            .filter_by(shop_id=transaction.shop_id, store=state.store)
            .filter_by(external_id=state.replaced_external_id)
            .values(status=SubscriptionStatus.EXPIRED, next_check_at=None)
        )
    update_plan(transaction)


def delete_subscription(transaction: ShopTransaction, state: SubscriptionState) -> None:
    transaction.session.execute(
        delete(Subscription)
        .filter_by(shop_id=transaction.shop_id, store=state.store)
        .filter_by(external_id=state.external_id)
    )
    update_plan(transaction)


def update_plan(transaction: ShopTransaction) -> None:
    subscription = find_current_subscription(transaction.session, transaction.shop_id)
    is_entitled = subscription and subscription.status in ENTITLED_STATUSES
    plan = Plan.PRO if is_entitled else Plan.FREE
    shop = transaction.get_shop()
    if shop.plan != plan:
        shop.plan = plan
        transaction.mark_changed(shop)


def calculate_next_check_time(
    state: SubscriptionState, *, now: datetime
) -> datetime | None:
    if state.status in (SubscriptionStatus.EXPIRED, SubscriptionStatus.REVOKED):
        return None
    if state.needs_acknowledgement:
        return now + RECHECK_RETRY_DELAY
    if state.status == SubscriptionStatus.ON_HOLD or state.expires_at is None:
        return now + RECHECK_INTERVAL
    if state.expires_at <= now:
        return now + RECHECK_RETRY_DELAY
    return min(state.expires_at, now + RECHECK_INTERVAL)
