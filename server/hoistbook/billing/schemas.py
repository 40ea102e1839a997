from pydantic import ConfigDict, Field

from hoistbook.adapters.purchase_verifier import Store, SubscriptionStatus
from hoistbook.schemas import ApiModel, Timestamp


class PurchaseRequest(ApiModel):
    store: Store
    token: str = Field(
        max_length=20_000,
        pattern=r"^[A-Za-z0-9_-][!-~]*$",
        description="Apple's signed transaction or Google's purchase token.",
    )


class AppStoreNotificationRequest(ApiModel):
    model_config = ConfigDict(extra="ignore")

    signed_payload: str = Field(max_length=100_000)


class SubscriptionSummary(ApiModel):
    store: Store
    status: SubscriptionStatus
    expires_at: Timestamp | None
    is_auto_renewing: bool


class SubscriptionResponse(ApiModel):
    subscription: SubscriptionSummary | None
