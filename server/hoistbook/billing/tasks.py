"""Follows renewals, expiries and refunds for which no notification arrives."""

import logging

from sqlalchemy import select

from hoistbook.adapters.purchase_verifier import (
    Store,
    SubscriptionState,
    SubscriptionStatus,
)
from hoistbook.billing.models import Subscription
from hoistbook.billing.service import apply_store_update, get_verifier
from hoistbook.billing.subscriptions import RECHECK_RETRY_DELAY
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def recheck_subscriptions(context: ServerContext) -> None:
    for store in context.adapters.purchase_verifiers:
        recheck_store_subscriptions(context, store)


def recheck_store_subscriptions(context: ServerContext, store: Store) -> None:
    """A failure keeps a paid plan. An outage ends the scan after one timeout."""
    verifier = get_verifier(context, store)
    while subscription := claim_due_subscription(context, store):
        try:
            state = verifier.fetch_subscription(
                subscription.external_id, is_sandbox=subscription.is_sandbox
            )
            apply_store_update(context, state)
        except ApiError as error:
            shop_id = subscription.shop_id
            logger.warning("The recheck for shop_id=%s failed: %s", shop_id, error)
            if subscription.is_sandbox:
                expire_overdue_subscription(context, subscription)
            if error.body.code == ErrorCode.SERVICE_UNAVAILABLE:
                return


def expire_overdue_subscription(
    context: ServerContext, subscription: Subscription
) -> None:
    """End `subscription` without its store's answer, if `expires_at` has passed."""
    now = context.adapters.clock()
    if subscription.expires_at and subscription.expires_at > now:
        return
    state = SubscriptionState(
        store=subscription.store,
        external_id=subscription.external_id,
        status=SubscriptionStatus.EXPIRED,
        observed_at=now,
        expires_at=subscription.expires_at,
        is_sandbox=subscription.is_sandbox,
    )
    apply_store_update(context, state)


def claim_due_subscription(context: ServerContext, store: Store) -> Subscription | None:
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        subscription = session.scalar(
            select(Subscription)
            .where(Subscription.store == store, Subscription.next_check_at <= now)
            .order_by(Subscription.next_check_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if subscription:
            subscription.next_check_at = now + RECHECK_RETRY_DELAY
        return subscription
