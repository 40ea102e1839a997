"""Verifies purchases with the App Store Server API and its V2 notifications."""

from datetime import datetime, timedelta

import httpx2
import jwt
from pydantic import SecretStr

from hoistbook.adapters.app_store_schemas import (
    Notification,
    RenewalInfo,
    StatusCode,
    StatusResponse,
    Transaction,
)
from hoistbook.adapters.app_store_signatures import PayloadT, decode_signed_payload
from hoistbook.adapters.purchase_verifier import (
    PRO_PRODUCT_ID,
    STORE_TIMEOUT_SECONDS,
    Store,
    SubscriptionState,
    SubscriptionStatus,
)
from hoistbook.clock import Clock
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.logs import describe_exception
from hoistbook.settings import EnvironmentSettings

API_TOKEN_LIFETIME = timedelta(minutes=5)
STATUSES_BY_CODE: dict[StatusCode, SubscriptionStatus] = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.EXPIRED,
    3: SubscriptionStatus.ON_HOLD,
    4: SubscriptionStatus.GRACE_PERIOD,
    5: SubscriptionStatus.REVOKED,
}


class AppStoreSettings(EnvironmentSettings):
    apple_bundle_id: str
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key: SecretStr
    # App Review and TestFlight buy in the sandbox, where purchases are unpaid.
    app_store_allow_sandbox: bool = False


class AppStoreVerifier:
    def __init__(
        self,
        *,
        settings: AppStoreSettings,
        production_url: str,
        sandbox_url: str,
        root_fingerprint: str,
        clock: Clock,
    ):
        private_key = settings.app_store_private_key.get_secret_value()
        self._signing_key = jwt.Key.load(private_key, "ES256")
        self._settings = settings
        self._production_url = production_url
        self._sandbox_url = sandbox_url
        self._root_fingerprint = root_fingerprint
        self._clock = clock

    def verify_purchase(self, token: str) -> SubscriptionState:
        """A signature stays valid after a refund, so the state comes from the API."""
        transaction = self._decode_transaction(token)
        return self.fetch_subscription(
            transaction.original_transaction_id,
            is_sandbox=transaction.environment == "Sandbox",
        )

    def fetch_subscription(
        self, external_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        requested_at = self._clock()
        for group in self._fetch_statuses(external_id, is_sandbox=is_sandbox).data:
            for item in group.last_transactions:
                if item.original_transaction_id == external_id:
                    return self._build_state(
                        status_code=item.status,
                        signed_transaction=item.signed_transaction_info,
                        signed_renewal_info=item.signed_renewal_info,
                        observed_at=requested_at,
                    )
        message = f"The App Store lists no subscription with external_id={external_id}"
        raise ApiError(ErrorCode.INVALID_PURCHASE, message)

    def acknowledge_purchase(self, external_id: str) -> None:
        """The App Store needs no acknowledgement from the server."""

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Return None for a notification that is not about a subscription's state."""
        notification = self._decode_payload(signed_payload, Notification)
        data = notification.data
        if data is None:
            return None
        if data.bundle_id != self._settings.apple_bundle_id or (
            data.environment == "Production"
            and data.app_apple_id != self._settings.app_store_app_id
        ):
            message = f"Unexpected bundleId={data.bundle_id} or appAppleId"
            raise ApiError(ErrorCode.INVALID_PURCHASE, message)
        if data.status and data.signed_transaction_info and data.signed_renewal_info:
            return self._build_state(
                status_code=data.status,
                signed_transaction=data.signed_transaction_info,
                signed_renewal_info=data.signed_renewal_info,
                observed_at=notification.signed_date,
            )
        return None

    def _build_state(
        self,
        *,
        status_code: StatusCode,
        signed_transaction: str,
        signed_renewal_info: str,
        observed_at: datetime,
    ) -> SubscriptionState:
        transaction = self._decode_transaction(signed_transaction)
        renewal_info = self._decode_payload(signed_renewal_info, RenewalInfo)
        status = STATUSES_BY_CODE[status_code]
        expires_at: datetime | None = transaction.expires_date
        if status == SubscriptionStatus.GRACE_PERIOD:
            expires_at = renewal_info.grace_period_expires_date
        return SubscriptionState(
            store=Store.APP_STORE,
            external_id=transaction.original_transaction_id,
            status=status,
            observed_at=observed_at,
            shop_id=transaction.app_account_token,
            expires_at=expires_at,
            is_auto_renewing=renewal_info.auto_renew_status,
            is_sandbox=transaction.environment == "Sandbox",
        )

    def _decode_payload(self, jws: str, model: type[PayloadT]) -> PayloadT:
        return decode_signed_payload(
            jws, model, root_fingerprint=self._root_fingerprint
        )

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = self._decode_payload(jws, Transaction)
        is_sandbox = transaction.environment == "Sandbox"
        if (
            transaction.bundle_id != self._settings.apple_bundle_id
            or transaction.product_id != PRO_PRODUCT_ID
            or (is_sandbox and not self._settings.app_store_allow_sandbox)
        ):
            message = (
                f"Unexpected bundleId={transaction.bundle_id}, "
                f"productId={transaction.product_id} "
                f"or environment={transaction.environment}"
            )
            raise ApiError(ErrorCode.INVALID_PURCHASE, message)
        return transaction

    def _fetch_statuses(self, external_id: str, *, is_sandbox: bool) -> StatusResponse:
        base_url = self._sandbox_url if is_sandbox else self._production_url
        try:
            response = httpx2.get(
                f"{base_url}/inApps/v1/subscriptions/{external_id}",
                headers={"Authorization": f"Bearer {self._sign_api_token()}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
            return StatusResponse.model_validate(response.raise_for_status().json())
        except (httpx2.HTTPError, ValueError) as error:
            message = f"The App Store request failed: {describe_exception(error)}"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error

    def _sign_api_token(self) -> str:
        now = self._clock()
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "bid": self._settings.apple_bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(
            claims,
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.app_store_key_id},
        )
