from datetime import timedelta
from uuid import UUID, uuid4

from cryptography.hazmat.primitives.asymmetric import rsa

from hoistbook.adapters.play_store import PlayStoreSettings, PlayStoreVerifier
from hoistbook.schemas import format_timestamp
from tests.support.certificates import export_private_key
from tests.support.store_server import StoreRequest, StoreServer

ACCESS_TOKEN = "test-access-token"
CLIENT_EMAIL = "billing@hoistbook.invalid"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.hoistbook/purchases/"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakePlayStore(StoreServer):
    """Google's token endpoint and Play Developer API, holding one subscription."""

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        self.token = uuid4().hex
        self.linked_token: str | None = None
        self.shop_id: UUID | None = None
        self.product_id = "hoistbook_pro"
        self.state = "ACTIVE"
        self.expires_at = clock() + timedelta(days=7)
        self.is_test_purchase = False
        self.is_acknowledged = False
        self.acknowledgement_status = 200

    def create_verifier(self) -> PlayStoreVerifier:
        return PlayStoreVerifier(
            settings=PlayStoreSettings(
                play_store_package_name="app.hoistbook",
                play_store_client_email=CLIENT_EMAIL,
                play_store_private_key=export_private_key(SERVICE_ACCOUNT_KEY),
            ),
            api_url=self.url,
            token_url=f"{self.url}/token",
            clock=self.clock,
        )

    def create_purchase(self, shop_id: UUID | None, *, linked_token=None) -> dict:
        """Return the request body that a device sends after buying for `shop_id`."""
        self.token, self.linked_token, self.shop_id = uuid4().hex, linked_token, shop_id
        return {"store": "play_store", "token": self.token}

    def build_response(self, request: StoreRequest) -> tuple[int, dict]:
        if request.path == "/token":
            return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599}
        if request.bearer_token != ACCESS_TOKEN:
            return 401, {}
        route = f"{request.method} {request.path.removeprefix(PURCHASES_PATH)}"
        token_path = f"tokens/{self.token}"
        if route == f"GET subscriptionsv2/{token_path}":
            return 200, self._build_purchase()
        if route == f"POST subscriptions/{self.product_id}/{token_path}:acknowledge":
            self.is_acknowledged = self.acknowledgement_status == 200
            return self.acknowledgement_status, {}
        return 400, {}

    def _build_purchase(self) -> dict:
        acknowledgement = "ACKNOWLEDGED" if self.is_acknowledged else "PENDING"
        line_item = {
            "productId": self.product_id,
            "expiryTime": format_timestamp(self.expires_at),
            "autoRenewingPlan": {"autoRenewEnabled": self.state != "CANCELED"},
        }
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [line_item],
        }
        if self.shop_id:
            identifiers = {"obfuscatedExternalAccountId": str(self.shop_id)}
            purchase["externalAccountIdentifiers"] = identifiers
        if self.linked_token:
            purchase["linkedPurchaseToken"] = self.linked_token
        if self.is_test_purchase:
            purchase["testPurchase"] = {}
        return purchase
