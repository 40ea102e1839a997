"""Sends to APNs and FCM through Gorush, a relay that the operator hosts."""

import httpx2
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError

from hoistbook.adapters.push_sender import (
    InvalidPushTokenError,
    NullPushSender,
    PermanentPushError,
    PushMessage,
    PushPlatform,
    PushSender,
    TransientPushError,
)
from hoistbook.logs import describe_exception
from hoistbook.settings import EnvironmentSettings

TIMEOUT_SECONDS = 10
PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# Must equal the id of the channel that src/adapters/push.ts creates.
ANDROID_CHANNEL_ID = "shop-updates"
# Gorush reports a failure only as text: its own, an APNs reason or an FCM message.
INVALID_TOKEN_ERRORS = {
    "BadDeviceToken",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
    "Unregistered",
}
TRANSIENT_ERROR_PREFIXES = (
    # Gorush's queue.
    "max capacity reached",
    # APNs reasons, and Go's error for a failed request to APNs.
    "IdleTimeout",
    "InternalServerError",
    "ServiceUnavailable",
    "Shutdown",
    "TooManyRequests",
    'Post "https://',
    # FCM messages, and the transport errors of firebase-admin-go.
    "Internal error encountered.",
    "The service is currently unavailable.",
    "failed to establish a connection",
    "timed out while making an http call",
    "unexpected http response with status: 5",
    "unknown error while making an http call",
)


class GorushSettings(EnvironmentSettings):
    gorush_url: HttpUrl | None = None
    gorush_bearer_token: SecretStr | None = None


class GorushLogEntry(BaseModel):
    type: str
    error: str


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushLogEntry]


class GorushPushSender:
    """Sends one token per request, because Gorush masks the tokens in its `logs`."""

    def __init__(self, *, url: HttpUrl, bearer_token: SecretStr | None, bundle_id: str):
        self._push_url = f"{str(url).rstrip('/')}/api/push"
        self._bundle_id = bundle_id
        self._headers: dict[str, str] = {}
        if bearer_token:
            self._headers["Authorization"] = f"Bearer {bearer_token.get_secret_value()}"

    def send_message(self, message: PushMessage) -> None:
        try:
            response = httpx2.post(
                self._push_url,
                json={"notifications": [self._build_notification(message)]},
                headers=self._headers,
                timeout=TIMEOUT_SECONDS,
            ).raise_for_status()
            result = GorushResponse.model_validate_json(response.content)
        except (httpx2.HTTPError, ValidationError) as error:
            reason = f"The Gorush request failed: {describe_exception(error)}"
            raise TransientPushError(reason) from error
        if result.counts == 0:
            raise PermanentPushError(f"Gorush has platform={message.platform} disabled")
        for entry in result.logs:
            if entry.type == "failed-push":
                raise classify_failure(entry.error)

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        common_fields = {
            "tokens": [message.token],
            "platform": PLATFORM_CODES[message.platform],
            "title": message.title,
            "message": message.body,
        }
        if message.platform == PushPlatform.IOS:
            return {
                **common_fields,
                # iOS only: on Android, `topic` names an FCM broadcast topic.
                "topic": self._bundle_id,
                "push_type": "alert",
                "sound": "default",
                "collapse_id": str(message.id),
                # On iOS, expo-notifications exposes only the payload's `body` key.
                "data": {"body": message.data},
            }
        return {
            **common_fields,
            "android": {
                "priority": "high",
                "notification": {
                    "channel_id": ANDROID_CHANNEL_ID,
                    "tag": str(message.id),
                },
            },
            # In the foreground, expo-notifications reads the tag from `data`.
            "data": message.data | {"tag": str(message.id)},
        }


def classify_failure(error_text: str) -> Exception:
    description = f"Gorush reported error={error_text!r}"
    if error_text in INVALID_TOKEN_ERRORS:
        return InvalidPushTokenError(description)
    if error_text.startswith(TRANSIENT_ERROR_PREFIXES):
        return TransientPushError(description)
    return PermanentPushError(description)


def create_push_sender(settings: GorushSettings, *, bundle_id: str) -> PushSender:
    if settings.gorush_url is None:
        return NullPushSender()
    return GorushPushSender(
        url=settings.gorush_url,
        bearer_token=settings.gorush_bearer_token,
        bundle_id=bundle_id,
    )
