import pytest
from fastapi.testclient import TestClient

from hoistbook.main import create_production_app
from tests.support.errors import get_error

pytestmark = pytest.mark.usefixtures("production_environment")


@pytest.fixture
def unreachable_database(production_environment, monkeypatch, closed_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/test")


def request_probe(path):
    with TestClient(create_production_app()) as client:
        return client.get(path)


def test_server_is_ready_with_only_database_up():
    assert request_probe("/ready").status_code == 204


def test_server_is_not_ready_with_database_down(unreachable_database):
    assert get_error(request_probe("/ready")) == (503, "service_unavailable")


def test_server_is_healthy_with_database_down(unreachable_database):
    assert request_probe("/health").status_code == 204
