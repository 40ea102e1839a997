"""Sends through Kannel's sendsms interface. `sms.router` receives its webhooks."""

from collections.abc import Sequence
from http import HTTPStatus
from secrets import compare_digest
from string import ascii_letters, digits

import httpx2
from pydantic import Field, SecretStr

from hoistbook.adapters.text_gateway import (
    GatewayRejectionError,
    GatewayUnavailableError,
    NullTextGateway,
    OutboundSms,
    TextGateway,
    UnknownOutcomeError,
)
from hoistbook.settings import EnvironmentSettings

TIMEOUT_SECONDS = 15
# Requests the final reports only: delivered (1), failed (2) and rejected (16).
DELIVERY_REPORT_MASK = 1 | 2 | 16
GSM7_CODING = "0"
UCS2_CODING = "2"
# The default alphabet of GSM 03.38 and its extension table.
GSM7_CHARACTERS = frozenset(
    ascii_letters
    + digits
    + " \n\r!\"#$%&'()*+,-./:;<=>?@_£¥¤§¡¿èéùìòàäöñüåæøßÇØÅÆÉÄÖÑÜΔΦΓΛΩΠΨΣΘΞ"
    + "^{}\\[~]|€"
)


class KannelUrlSettings(EnvironmentSettings):
    kannel_url: str | None = Field(default=None, pattern=r"^https?://")


class KannelSettings(EnvironmentSettings):
    kannel_username: str
    kannel_password: SecretStr
    kannel_sender_numbers: str = Field(pattern=r"^\+\d+(,\+\d+)*$")
    kannel_webhook_url: str = Field(pattern=r"^https?://")
    # Kannel expands % sequences in URLs, so the secret must need no escaping.
    kannel_webhook_secret: str = Field(pattern=r"^[A-Za-z0-9_-]{32,}$", repr=False)


class KannelTextGateway:
    def __init__(self, base_url: str, settings: KannelSettings):
        self._send_url = f"{base_url.rstrip('/')}/cgi-bin/sendsms"
        self._settings = settings
        self.sender_numbers: Sequence[str] = settings.kannel_sender_numbers.split(",")

    def send_message(self, message: OutboundSms) -> None:
        try:
            # POST keeps the password and the text out of logged URLs.
            response = httpx2.post(
                self._send_url,
                headers=self._build_headers(message),
                content=message.body,
                timeout=TIMEOUT_SECONDS,
            )
        except (httpx2.ConnectError, httpx2.ConnectTimeout) as error:
            raise GatewayUnavailableError(repr(error)) from error
        except httpx2.HTTPError as error:
            raise UnknownOutcomeError(repr(error)) from error
        require_acceptance(response)

    def verify_webhook_secret(self, secret: str) -> bool:
        expected_secret = self._settings.kannel_webhook_secret
        return compare_digest(secret.encode(), expected_secret.encode())

    def _build_headers(self, message: OutboundSms) -> dict[str, str]:
        is_gsm7 = GSM7_CHARACTERS.issuperset(message.body)
        report_url = httpx2.URL(
            f"{self._settings.kannel_webhook_url.rstrip('/')}/webhooks/kannel/delivery",
            username="kannel",
            password=self._settings.kannel_webhook_secret,
        )
        return {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": self._settings.kannel_username,
            "X-Kannel-Password": self._settings.kannel_password.get_secret_value(),
            "X-Kannel-From": message.sender_number,
            "X-Kannel-To": message.customer_phone,
            "X-Kannel-Coding": GSM7_CODING if is_gsm7 else UCS2_CODING,
            "X-Kannel-DLR-Mask": str(DELIVERY_REPORT_MASK),
            "X-Kannel-DLR-Url": f"{report_url}/{message.attempt_id}?status=%d",
        }


def require_acceptance(response: httpx2.Response) -> None:
    if response.status_code == HTTPStatus.ACCEPTED:
        return
    description = f"sendsms returned status={response.status_code}; expected 202"
    if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
        raise GatewayUnavailableError(description)
    if response.is_server_error:
        raise UnknownOutcomeError(description)
    raise GatewayRejectionError(description)


def create_text_gateway() -> TextGateway:
    """Kannel is optional. Setting KANNEL_URL makes its other settings required."""
    base_url = KannelUrlSettings().kannel_url
    if base_url is None:
        return NullTextGateway()
    return KannelTextGateway(base_url, KannelSettings())
