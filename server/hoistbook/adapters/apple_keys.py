"""Downloads and caches the public keys that sign Apple's identity tokens."""

from datetime import datetime, timedelta
from threading import Lock

import httpx2
import jwt
from pydantic import BaseModel

from hoistbook.clock import Clock
from hoistbook.errors import ApiError, ErrorCode

CACHE_LIFETIME = timedelta(hours=24)
# Bounds the downloads that tokens with an invented kid can cause.
MIN_RELOAD_INTERVAL = timedelta(minutes=1)
# Stops sign-ins from occupying every request thread, each waiting for a timeout.
FAILURE_RETRY_DELAY = timedelta(seconds=10)
TIMEOUT_SECONDS = 5


class KeysResponse(BaseModel):
    keys: list[dict[str, object]]


class AppleKeySource:
    def __init__(self, *, base_url: str, clock: Clock):
        self._keys_url = f"{base_url}/auth/keys"
        self._clock = clock
        self._lock = Lock()
        self._keys_by_id: dict[str | None, jwt.PyJWK] = {}
        self._loaded_at: datetime | None = None
        self._failed_at: datetime | None = None

    def find_signing_key(self, key_id: str) -> jwt.PyJWK | None:
        with self._lock:
            is_cached = key_id in self._keys_by_id
            max_age = CACHE_LIFETIME if is_cached else MIN_RELOAD_INTERVAL
            if self._loaded_at is None or self._clock() - self._loaded_at >= max_age:
                self._load_keys()
            return self._keys_by_id.get(key_id)

    def _load_keys(self) -> None:
        message = f"Downloading signing keys from {self._keys_url} failed"
        if self._failed_at and self._clock() - self._failed_at < FAILURE_RETRY_DELAY:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)
        try:
            response = httpx2.get(self._keys_url, timeout=TIMEOUT_SECONDS)
            body = KeysResponse.model_validate(response.raise_for_status().json())
            key_set = jwt.PyJWKSet(body.keys)
        except (httpx2.HTTPError, jwt.PyJWTError, ValueError) as error:
            self._failed_at = self._clock()
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        self._keys_by_id = {key.key_id: key for key in key_set.keys}
        self._loaded_at = self._clock()
