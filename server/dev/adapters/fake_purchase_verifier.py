"""Stands in for a store. It accepts the tokens that the app's FakeBilling issues."""

from datetime import datetime, timedelta

from dev.settings import DevSettings
from hoistbook.adapters.purchase_verifier import (
    Store,
    SubscriptionState,
    SubscriptionStatus,
)
from hoistbook.billing.models import Subscription
from hoistbook.clock import get_system_time
from hoistbook.database import create_database_engine, create_session_factory
from hoistbook.errors import ApiError, ErrorCode

FAKE_STORE = Store.APP_STORE
TOKEN_PREFIX = "fake-purchase-"
REMAINING_TIME_BY_STATUS = {
    SubscriptionStatus.ACTIVE: timedelta(days=30),
    SubscriptionStatus.GRACE_PERIOD: timedelta(days=6),
}


def build_fake_state(
    external_id: str,
    *,
    now: datetime,
    status: SubscriptionStatus = SubscriptionStatus.ACTIVE,
    is_auto_renewing: bool = True,
) -> SubscriptionState:
    return SubscriptionState(
        store=FAKE_STORE,
        external_id=external_id,
        status=status,
        observed_at=now,
        expires_at=now + REMAINING_TIME_BY_STATUS.get(status, timedelta()),
        is_auto_renewing=is_auto_renewing,
    )


class FakePurchaseVerifier:
    """Repeats a known purchase's stored status, so the API and the worker agree."""

    def __init__(self, settings: DevSettings):
        engine = create_database_engine(settings.database_url.get_secret_value())
        self._session_factory = create_session_factory(engine)

    def verify_purchase(self, token: str) -> SubscriptionState:
        if not token.startswith(TOKEN_PREFIX):
            message = f"token does not start with {TOKEN_PREFIX}"
            raise ApiError(ErrorCode.INVALID_PURCHASE, message)
        with self._session_factory() as session:
            subscription = session.get(Subscription, (FAKE_STORE, token))
        if subscription is None:
            return build_fake_state(token, now=get_system_time())
        return build_fake_state(
            token,
            now=get_system_time(),
            status=subscription.status,
            is_auto_renewing=subscription.is_auto_renewing,
        )

    def fetch_subscription(
        self, external_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        return self.verify_purchase(external_id)

    def acknowledge_purchase(self, external_id: str) -> None:
        """No fake purchase needs an acknowledgement."""
