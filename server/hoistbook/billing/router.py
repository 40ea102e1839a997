from http import HTTPStatus

from fastapi import APIRouter

from hoistbook.adapters.app_store import AppStoreVerifier
from hoistbook.adapters.purchase_verifier import Store
from hoistbook.auth.dependencies import CurrentMember
from hoistbook.billing.schemas import (
    AppStoreNotificationRequest,
    PurchaseRequest,
    SubscriptionResponse,
)
from hoistbook.billing.service import apply_store_update, get_verifier, redeem_purchase
from hoistbook.billing.subscriptions import find_current_subscription
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/purchases", status_code=HTTPStatus.NO_CONTENT)
def submit_purchase(
    context: Context, member: CurrentMember, body: PurchaseRequest
) -> None:
    """Verify a purchase with its store and move the shop to Pro. Idempotent."""
    require_role(member.role, Role.ADMIN)
    redeem_purchase(context, shop_id=member.shop_id, store=body.store, token=body.token)


@router.get("/subscription")
def get_subscription(context: Context, member: CurrentMember) -> SubscriptionResponse:
    """Return the shop's current subscription, or else its latest."""
    require_role(member.role, Role.ADMIN)
    with context.session_factory() as session:
        subscription = find_current_subscription(session, member.shop_id)
    return SubscriptionResponse.model_validate({"subscription": subscription})


@router.post("/app-store-notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_app_store_notification(
    context: Context, body: AppStoreNotificationRequest
) -> None:
    """Receive a V2 server notification, which its signature authenticates."""
    verifier = get_verifier(context, Store.APP_STORE)
    if not isinstance(verifier, AppStoreVerifier):
        message = f"{type(verifier).__name__} does not verify notifications"
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
    if state := verifier.verify_notification(body.signed_payload):
        apply_store_update(context, state)
