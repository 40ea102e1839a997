"""The fields that the server reads from the App Store's JSON."""

from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

from hoistbook.adapters.app_store_signatures import SignedPayload
from hoistbook.adapters.purchase_verifier import StoreModel

# Excludes Xcode and LocalTesting, whose data Apple does not sign.
Environment = Literal["Production", "Sandbox"]
StatusCode = Literal[1, 2, 3, 4, 5]


class Transaction(SignedPayload):
    bundle_id: str
    environment: Environment
    product_id: str
    original_transaction_id: str
    expires_date: AwareDatetime
    app_account_token: UUID | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StoreModel):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    status: StatusCode | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: StatusCode
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]
