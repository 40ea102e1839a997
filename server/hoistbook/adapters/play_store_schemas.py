"""The fields that the server reads from Google's JSON."""

from uuid import UUID

from pydantic import AwareDatetime, BaseModel

from hoistbook.adapters.purchase_verifier import StoreModel


class AccessTokenResponse(BaseModel):
    access_token: str
    expires_in: int


class AutoRenewingPlan(StoreModel):
    auto_renew_enabled: bool = False


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    # An empty object, present only on a licence tester's unpaid purchase.
    test_purchase: StoreModel | None = None
