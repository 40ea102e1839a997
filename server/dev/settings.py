"""The release settings, with defaults that suit only a developer's machine."""

from pathlib import Path

from pydantic import SecretStr

from hoistbook.adapters.mqtt_client import MqttSettings
from hoistbook.settings import Settings


class DevSettings(Settings, MqttSettings):
    # Constant, so that devices stay signed in when the server restarts.
    session_secret: SecretStr = SecretStr("hoistbook-development-session-secret")
    encryption_key: SecretStr = SecretStr("hoistbook-development-encryption-key")
    # End-to-end tests all sign in from one address.
    sign_in_requests_per_minute: int = 1_000_000
    mqtt_public_url: str = "ws://127.0.0.1:8412"
    mqtt_host: str = "127.0.0.1"
    mqtt_port: int = 8411
    mqtt_username: str = "server"
    # The dev broker trusts its loopback TCP listener and checks no password there.
    mqtt_password: SecretStr = SecretStr("unused")
    mail_directory: Path = Path(__file__).parents[1] / ".dev-mail"
