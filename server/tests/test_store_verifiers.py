import jwt
import pytest
from pydantic import ValidationError

from hoistbook.adapters.store_verifiers import create_store_verifiers
from tests.support.certificates import export_private_key
from tests.support.play_store import CLIENT_EMAIL, SERVICE_ACCOUNT_KEY


@pytest.fixture(autouse=True)
def play_store_environment(monkeypatch):
    private_key = export_private_key(SERVICE_ACCOUNT_KEY)
    monkeypatch.setenv("PLAY_STORE_CLIENT_EMAIL", CLIENT_EMAIL)
    monkeypatch.setenv("PLAY_STORE_PACKAGE_NAME", "app.hoistbook")
    monkeypatch.setenv("PLAY_STORE_PRIVATE_KEY", private_key)


def test_only_store_with_key_is_enabled(clock):
    assert list(create_store_verifiers(clock)) == ["play_store"]


def test_enabled_store_requires_its_other_settings(monkeypatch, clock):
    monkeypatch.delenv("PLAY_STORE_PACKAGE_NAME")

    with pytest.raises(ValidationError, match="play_store_package_name"):
        create_store_verifiers(clock)


def test_malformed_key_fails_at_startup(monkeypatch, clock):
    monkeypatch.setenv("PLAY_STORE_PRIVATE_KEY", "malformed")

    with pytest.raises(jwt.InvalidKeyError):
        create_store_verifiers(clock)
