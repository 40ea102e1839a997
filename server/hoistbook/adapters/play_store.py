"""Verifies purchases with the Google Play Developer API."""

from datetime import datetime, timedelta
from http import HTTPStatus
from threading import Lock
from urllib.parse import quote

import httpx2
import jwt
from pydantic import SecretStr

from hoistbook.adapters.play_store_schemas import (
    AccessTokenResponse,
    SubscriptionPurchase,
)
from hoistbook.adapters.purchase_verifier import (
    ENTITLED_STATUSES,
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

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)


class PlayStoreSettings(EnvironmentSettings):
    play_store_package_name: str
    play_store_client_email: str
    play_store_private_key: SecretStr


class PlayStoreVerifier:
    def __init__(
        self, *, settings: PlayStoreSettings, api_url: str, token_url: str, clock: Clock
    ):
        private_key = settings.play_store_private_key.get_secret_value()
        self._signing_key = jwt.Key.load(private_key, "RS256")
        self._settings = settings
        self._purchases_url = (
            f"{api_url}/androidpublisher/v3/applications"
            f"/{settings.play_store_package_name}/purchases"
        )
        self._token_url = token_url
        self._clock = clock
        self._access_token_lock = Lock()
        self._access_token = ""
        self._access_token_expires_at = clock()

    def verify_purchase(self, token: str) -> SubscriptionState:
        now = self._clock()
        path = f"/subscriptionsv2/tokens/{quote(token, safe='')}"
        try:
            response = self._send_request("GET", path)
            # Google discards a token 60 days after its subscription expires.
            if response.status_code == HTTPStatus.GONE:
                return SubscriptionState(
                    store=Store.PLAY_STORE,
                    external_id=token,
                    status=SubscriptionStatus.EXPIRED,
                    observed_at=now,
                )
            if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
                message = f"Google Play answered status={response.status_code}"
                raise ApiError(ErrorCode.INVALID_PURCHASE, message)
            body = response.raise_for_status().json()
            purchase = SubscriptionPurchase.model_validate(body)
        except (httpx2.HTTPError, ValueError) as error:
            raise build_unavailable_error(error) from error
        return build_state(purchase, token=token, now=now)

    def fetch_subscription(
        self, external_id: str, *, is_sandbox: bool
    ) -> SubscriptionState:
        return self.verify_purchase(external_id)

    def acknowledge_purchase(self, external_id: str) -> None:
        token = quote(external_id, safe="")
        path = f"/subscriptions/{PRO_PRODUCT_ID}/tokens/{token}:acknowledge"
        try:
            self._send_request("POST", path).raise_for_status()
        except (httpx2.HTTPError, ValueError) as error:
            raise build_unavailable_error(error) from error

    def _send_request(self, method: str, path: str) -> httpx2.Response:
        return httpx2.request(
            method,
            self._purchases_url + path,
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )

    def _get_access_token(self) -> str:
        with self._access_token_lock:
            if self._clock() >= self._access_token_expires_at:
                self._refresh_access_token()
            return self._access_token

    def _refresh_access_token(self) -> None:
        now = self._clock()
        claims = {
            "iss": self._settings.play_store_client_email,
            "scope": OAUTH_SCOPE,
            "aud": self._token_url,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, algorithm="RS256")
        response = httpx2.post(
            self._token_url,
            data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion},
            timeout=STORE_TIMEOUT_SECONDS,
        )
        body = AccessTokenResponse.model_validate(response.raise_for_status().json())
        lifetime = timedelta(seconds=body.expires_in) - ACCESS_TOKEN_EXPIRY_MARGIN
        self._access_token = body.access_token
        self._access_token_expires_at = now + lifetime


def build_unavailable_error(error: Exception) -> ApiError:
    """Omit the text of `error`, whose URL contains the purchase token."""
    message = f"The Google Play request failed: {describe_exception(error)}"
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)


def build_state(
    purchase: SubscriptionPurchase, *, token: str, now: datetime
) -> SubscriptionState:
    items_by_product_id = {item.product_id: item for item in purchase.line_items}
    item = items_by_product_id.get(PRO_PRODUCT_ID)
    if item is None:
        message = f"The purchase has no line item with productId={PRO_PRODUCT_ID}"
        raise ApiError(ErrorCode.INVALID_PURCHASE, message)
    is_expired = item.expiry_time is None or item.expiry_time <= now
    status = convert_status(purchase.subscription_state, is_expired=is_expired)
    return SubscriptionState(
        store=Store.PLAY_STORE,
        external_id=token,
        status=status,
        observed_at=now,
        shop_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        expires_at=item.expiry_time,
        is_auto_renewing=item.auto_renewing_plan.auto_renew_enabled,
        is_sandbox=purchase.test_purchase is not None,
        needs_acknowledgement=(
            status in ENTITLED_STATUSES
            and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
        replaced_external_id=purchase.linked_purchase_token,
    )


def convert_status(subscription_state: str, *, is_expired: bool) -> SubscriptionStatus:
    match subscription_state.removeprefix("SUBSCRIPTION_STATE_"):
        case "ACTIVE":
            return SubscriptionStatus.ACTIVE
        case "IN_GRACE_PERIOD":
            return SubscriptionStatus.GRACE_PERIOD
        # Cancelling only turns renewal off; the paid period continues.
        case "CANCELED" if not is_expired:
            return SubscriptionStatus.ACTIVE
        case "CANCELED" | "EXPIRED" | "PENDING_PURCHASE_CANCELED":
            return SubscriptionStatus.EXPIRED
        case _:
            return SubscriptionStatus.ON_HOLD
