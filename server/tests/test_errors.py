import pytest
from fastapi.testclient import TestClient
from sqlalchemy import exc

from tests.support.builders.shops import build_shop_request
from tests.support.errors import get_error


def test_unknown_path_has_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_unsupported_method_names_allowed_methods(anonymous_client):
    response = anonymous_client.post("/health")

    assert get_error(response) == (405, "invalid_request")
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "content", ["{", "[]", r'{"identityToken": "\ud800"}', r'{"\ud800": 1}']
)
def test_malformed_body_is_invalid_request(anonymous_client, content):
    response = anonymous_client.post(
        "/auth/apple", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_validation_message_names_field(user_client):
    response = user_client.post("/shops", json=build_shop_request(tax_rate="ten"))

    assert "body.taxRate" in response.json()["message"]


def request_failing_route(app, error):
    @app.get("/failure")
    def raise_error():
        raise error

    return TestClient(app, raise_server_exceptions=False).get("/failure")


def test_unexpected_error_hides_its_message(app):
    response = request_failing_route(app, RuntimeError("private detail"))

    assert response.json() == {"code": "internal_error", "message": "Unexpected error"}


@pytest.mark.parametrize(
    "error",
    [exc.OperationalError(None, None, OSError()), exc.TimeoutError()],
    ids=["connection failure", "pool timeout"],
)
def test_unavailable_database_returns_503(app, error):
    assert get_error(request_failing_route(app, error)) == (503, "service_unavailable")


def test_database_error_is_logged(app, caplog):
    request_failing_route(app, exc.OperationalError(None, None, OSError("disk full")))

    assert "disk full" in caplog.text
