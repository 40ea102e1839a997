"""What the server needs from an app store, in terms common to both stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

PRO_PRODUCT_ID = "hoistbook_pro"
STORE_TIMEOUT_SECONDS = 5


class Store(StrEnum):
    APP_STORE = auto()
    PLAY_STORE = auto()


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    GRACE_PERIOD = auto()
    # Unpaid or paused, but the store may still resume it.
    ON_HOLD = auto()
    EXPIRED = auto()
    REVOKED = auto()


ENTITLED_STATUSES = {SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD}


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """A subscription to the Pro product, as its store reported it at `observed_at`."""

    store: Store
    # Apple's originalTransactionId or Google's purchase token.
    external_id: str
    status: SubscriptionStatus
    observed_at: datetime
    # The shop id that the app attached. A purchase made outside the app has none.
    shop_id: UUID | None = None
    expires_at: datetime | None = None
    is_auto_renewing: bool = False
    is_sandbox: bool = False
    needs_acknowledgement: bool = False
    replaced_external_id: str | None = None


class PurchaseVerifier(Protocol):
    """Methods raise `ApiError` with `invalid_purchase` or `service_unavailable`."""

    def verify_purchase(self, token: str) -> SubscriptionState:
        """Return the current state of the purchase whose `token` a device sent."""

    def fetch_subscription(
        self, external_id: str, *, is_sandbox: bool
    ) -> SubscriptionState: ...

    def acknowledge_purchase(self, external_id: str) -> None: ...


class StoreModel(BaseModel):
    """A store's JSON object, of which only the declared keys are read."""

    model_config = ConfigDict(alias_generator=to_camel)
