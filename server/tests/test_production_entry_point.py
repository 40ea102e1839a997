import json
import secrets
import socket
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from hoistbook.main import create_production_app
from tests.support.apple import BUNDLE_ID
from tests.support.database import SERVER_DIRECTORY

REQUIRED_VARIABLES = [
    "APPLE_BUNDLE_ID",
    "CELERY_BROKER_URL",
    "DATABASE_URL",
    "ENCRYPTION_KEY",
    "MQTT_HOST",
    "MQTT_PASSWORD",
    "MQTT_PUBLIC_URL",
    "MQTT_USERNAME",
    "S3_ACCESS_KEY_ID",
    "S3_BUCKET",
    "S3_ENDPOINT_URL",
    "S3_SECRET_ACCESS_KEY",
    "SESSION_SECRET",
    "SMTP_FROM_ADDRESS",
    "SMTP_HOST",
]


@pytest.fixture
def closed_port():
    """A port that this test has bound, and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url, closed_port):
    monkeypatch.setenv("APPLE_BUNDLE_ID", BUNDLE_ID)
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("CELERY_BROKER_URL", f"redis://127.0.0.1:{closed_port}")
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("ENCRYPTION_KEY", secrets.token_urlsafe(32))
    monkeypatch.setenv("MQTT_HOST", "127.0.0.1")
    monkeypatch.setenv("MQTT_PASSWORD", "test-password")
    monkeypatch.setenv("MQTT_PORT", str(closed_port))
    monkeypatch.setenv("MQTT_PUBLIC_URL", "wss://broker.invalid")
    monkeypatch.setenv("MQTT_USERNAME", "hoistbook-server")
    monkeypatch.setenv("S3_ACCESS_KEY_ID", "test-access-key")
    monkeypatch.setenv("S3_BUCKET", "hoistbook")
    monkeypatch.setenv("S3_ENDPOINT_URL", f"http://127.0.0.1:{closed_port}")
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", "test-secret-key")
    monkeypatch.setenv("SESSION_SECRET", secrets.token_urlsafe(32))
    monkeypatch.setenv("SMTP_FROM_ADDRESS", "mail@hoistbook.example")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(closed_port))


def test_server_starts_with_broker_down():
    with TestClient(create_production_app()) as client:
        assert client.get("/health").status_code == 204


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_server_refuses_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize("secret", ["", "too-short"])
def test_server_refuses_weak_session_secret(monkeypatch, secret):
    monkeypatch.setenv("SESSION_SECRET", secret)

    with pytest.raises(ValidationError, match="session_secret"):
        create_production_app()


def test_server_matches_committed_openapi_document():
    expected_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    with TestClient(create_production_app()) as client:
        assert client.get("/openapi.json").json() == expected_document


def test_entry_point_cannot_reach_test_logins():
    script = "import sys, hoistbook.main; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"hoistbook", "dev", "tests"} & set(output.split()) == {"hoistbook"}
