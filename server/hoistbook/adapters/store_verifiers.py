"""Creates the production verifier of each store that is configured."""

from pydantic import SecretStr

from hoistbook.adapters.app_store import AppStoreSettings, AppStoreVerifier
from hoistbook.adapters.app_store_signatures import APPLE_ROOT_FINGERPRINT
from hoistbook.adapters.play_store import PlayStoreSettings, PlayStoreVerifier
from hoistbook.adapters.purchase_verifier import PurchaseVerifier, Store
from hoistbook.clock import Clock
from hoistbook.settings import EnvironmentSettings


class StoreKeySettings(EnvironmentSettings):
    """Setting a store's key enables it, and makes its other settings required."""

    app_store_private_key: SecretStr | None = None
    play_store_private_key: SecretStr | None = None


def create_store_verifiers(clock: Clock) -> dict[Store, PurchaseVerifier]:
    keys = StoreKeySettings()
    verifiers: dict[Store, PurchaseVerifier] = {}
    if keys.app_store_private_key:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            settings=AppStoreSettings(),
            production_url="https://api.storekit.apple.com",
            sandbox_url="https://api.storekit-sandbox.apple.com",
            root_fingerprint=APPLE_ROOT_FINGERPRINT,
            clock=clock,
        )
    if keys.play_store_private_key:
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(
            settings=PlayStoreSettings(),
            api_url="https://androidpublisher.googleapis.com",
            token_url="https://oauth2.googleapis.com/token",
            clock=clock,
        )
    return verifiers
