"""Lets the store stand-in and tests change a subscription as a store would."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dev.adapters.fake_purchase_verifier import build_fake_state
from hoistbook.adapters.purchase_verifier import SubscriptionStatus
from hoistbook.billing.service import apply_store_update
from hoistbook.billing.subscriptions import find_current_subscription
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.schemas import ApiModel

router = APIRouter()


class SubscriptionUpdate(ApiModel):
    status: SubscriptionStatus
    is_auto_renewing: bool = False


@router.put("/shops/{shop_id}/subscription", status_code=HTTPStatus.NO_CONTENT)
def update_subscription(
    context: Context, shop_id: UUID, body: SubscriptionUpdate
) -> None:
    with context.session_factory() as session:
        subscription = find_current_subscription(session, shop_id)
    if subscription is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"shop_id={shop_id} has no subscription")
    state = build_fake_state(
        subscription.external_id,
        now=context.adapters.clock(),
        status=body.status,
        is_auto_renewing=body.is_auto_renewing,
    )
    apply_store_update(context, state)
