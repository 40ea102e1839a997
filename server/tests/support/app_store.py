from datetime import datetime, timedelta
from enum import IntEnum
from uuid import UUID

from cryptography.hazmat.primitives.asymmetric import ec

from hoistbook.adapters.app_store import AppStoreSettings, AppStoreVerifier
from tests.support.apple import BUNDLE_ID
from tests.support.certificates import CertificateChain, export_private_key
from tests.support.store_server import StoreRequest, StoreServer

APP_ID = 1234567890
ORIGINAL_TRANSACTION_ID = "2000000123456789"
GRACE_PERIOD = timedelta(days=6)


class AppleStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


def convert_to_epoch_ms(time: datetime) -> int:
    return int(time.timestamp() * 1000)


class FakeAppStore(StoreServer):
    """The App Store Server API, holding one subscription."""

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.shop_id: UUID | None = None
        self.environment = "Production"
        self.status = AppleStatus.ACTIVE
        self.expires_at = clock() + timedelta(days=7)

    def create_verifier(self, **settings) -> AppStoreVerifier:
        return AppStoreVerifier(
            settings=AppStoreSettings(
                apple_bundle_id=BUNDLE_ID,
                app_store_app_id=APP_ID,
                app_store_issuer_id="test-issuer",
                app_store_key_id="test-key",
                app_store_private_key=export_private_key(self.api_key),
                **settings,
            ),
            production_url=self.url,
            sandbox_url=f"{self.url}/sandbox",
            root_fingerprint=self.chain.root_fingerprint,
            clock=self.clock,
        )

    def create_purchase(self, shop_id: UUID | None) -> dict:
        """Return the request body that a device sends after buying for `shop_id`."""
        self.shop_id = shop_id
        return {"store": "app_store", "token": self.sign_transaction()}

    def sign_transaction(self, **overrides) -> str:
        claims = {
            "bundleId": BUNDLE_ID,
            "environment": self.environment,
            "productId": "hoistbook_pro",
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "expiresDate": convert_to_epoch_ms(self.expires_at),
        }
        if self.shop_id:
            claims["appAccountToken"] = str(self.shop_id)
        return self.sign_claims(claims | overrides)

    def sign_notification(self, **overrides) -> str:
        app = {"bundleId": BUNDLE_ID, "appAppleId": APP_ID, "environment": "Production"}
        return self.sign_claims({"data": app | self._build_status() | overrides})

    def sign_claims(self, claims: dict) -> str:
        signed_date = convert_to_epoch_ms(self.clock())
        return self.chain.sign_payload({"signedDate": signed_date} | claims)

    def build_response(self, request: StoreRequest) -> tuple[int, dict]:
        expected_path = f"/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
        if request.path.removeprefix("/sandbox") != expected_path:
            return 404, {}
        item = {"originalTransactionId": ORIGINAL_TRANSACTION_ID} | self._build_status()
        return 200, {"data": [{"lastTransactions": [item]}]}

    def _build_status(self) -> dict:
        renewal_info = {"autoRenewStatus": 1}
        if self.status == AppleStatus.GRACE_PERIOD:
            grace_end_ms = convert_to_epoch_ms(self.expires_at + GRACE_PERIOD)
            renewal_info["gracePeriodExpiresDate"] = grace_end_ms
        return {
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.sign_claims(renewal_info),
        }
