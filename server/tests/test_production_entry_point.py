import json
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from hoistbook.main import create_production_app
from tests.support.database import SERVER_DIRECTORY

REQUIRED_VARIABLES = [
    "APPLE_BUNDLE_ID",
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY_PATH",
    "APPLE_REDIRECT_URL",
    "APPLE_SERVICES_ID",
    "APPLE_TEAM_ID",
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


pytestmark = pytest.mark.usefixtures("production_environment")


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
