"""Configuration read from environment variables. Each adapter declares its own."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: SecretStr


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    mqtt_public_url: str = Field(pattern=r"^wss?://")
    encryption_key: SecretStr = Field(min_length=32)
    sign_in_requests_per_minute: int = Field(default=120, ge=1)
    android_package_name: str = "app.hoistbook"
