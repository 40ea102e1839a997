"""Binds verified purchases to shops."""

import logging
from uuid import UUID

from sqlalchemy import select

from hoistbook.adapters.purchase_verifier import (
    ENTITLED_STATUSES,
    PurchaseVerifier,
    Store,
    SubscriptionState,
)
from hoistbook.billing.models import Subscription
from hoistbook.billing.subscriptions import delete_subscription, save_subscription
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.sync.models import SyncCounter
from hoistbook.sync.transaction import open_shop_transaction

logger = logging.getLogger(__name__)


def get_verifier(context: ServerContext, store: Store) -> PurchaseVerifier:
    verifier = context.adapters.purchase_verifiers.get(store)
    if verifier is None:
        message = f"store={store} is not configured"
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return verifier


def redeem_purchase(
    context: ServerContext, *, shop_id: UUID, store: Store, token: str
) -> None:
    state = get_verifier(context, store).verify_purchase(token)
    if state.status not in ENTITLED_STATUSES:
        message = f"The subscription has status={state.status}"
        raise ApiError(ErrorCode.PURCHASE_INACTIVE, message)
    if find_owner_id(context, state) in (shop_id, None):
        bind_subscription(context, state, shop_id=shop_id)
    # Reading the row back also detects a concurrent request from another shop.
    if find_bound_shop_id(context, store, state.external_id) != shop_id:
        message = f"The purchase belongs to a shop other than shop_id={shop_id}"
        raise ApiError(ErrorCode.PURCHASE_IN_USE, message)


def apply_store_update(context: ServerContext, state: SubscriptionState) -> None:
    """Apply a notification or a recheck. A purchase without a shop is ignored."""
    if owner_id := find_owner_id(context, state):
        bind_subscription(context, state, shop_id=owner_id)


def find_owner_id(context: ServerContext, state: SubscriptionState) -> UUID | None:
    """The shop that the purchase names has priority, unless it has been deleted."""
    with context.session_factory() as session:
        if state.shop_id and session.get(SyncCounter, state.shop_id):
            return state.shop_id
    shop_id = find_bound_shop_id(context, state.store, state.external_id)
    if shop_id is None and state.replaced_external_id:
        return find_bound_shop_id(context, state.store, state.replaced_external_id)
    return shop_id


def find_bound_shop_id(
    context: ServerContext, store: Store, external_id: str
) -> UUID | None:
    query = select(Subscription.shop_id).filter_by(store=store, external_id=external_id)
    with context.session_factory() as session:
        return session.scalar(query)


def bind_subscription(
    context: ServerContext, state: SubscriptionState, *, shop_id: UUID
) -> None:
    unbind_previous_shop(context, state, new_shop_id=shop_id)
    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        save_subscription(transaction, state)
    if state.needs_acknowledgement:
        try:
            get_verifier(context, state.store).acknowledge_purchase(state.external_id)
        # The recheck retries long before Google's refund deadline of three days.
        except ApiError as error:
            logger.warning("Acknowledgement for shop_id=%s failed: %s", shop_id, error)


def unbind_previous_shop(
    context: ServerContext, state: SubscriptionState, *, new_shop_id: UUID
) -> None:
    """Apple reuses `external_id` when an account subscribes again for another shop."""
    with context.session_factory() as session:
        subscription = session.get(Subscription, (state.store, state.external_id))
    if (
        subscription
        and subscription.shop_id != new_shop_id
        and state.shop_id == new_shop_id
        and subscription.observed_at <= state.observed_at
    ):
        with open_shop_transaction(
            context, shop_id=subscription.shop_id, actor_id=None
        ) as transaction:
            delete_subscription(transaction, state)
