import json
import logging
from io import StringIO
from uuid import uuid4

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.logs import JsonFormatter, describe_exception
from hoistbook.worker.registration import run_scan

CUSTOMER_NAME = "Priya Nair"

logger = logging.getLogger("hoistbook")


@pytest.fixture
def log_stream(app, caplog):
    caplog.set_level(logging.INFO, logger.name)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logger.addHandler(handler)
    yield handler.stream
    logger.removeHandler(handler)


def get_first_entry(log_stream):
    return json.loads(log_stream.getvalue().splitlines()[0])


def cast_name_to_integer(context):
    """Fail with a database error whose message quotes `CUSTOMER_NAME`."""
    with context.session_factory() as session:
        session.execute(text("SELECT CAST(:name AS integer)"), {"name": CUSTOMER_NAME})


def raise_service_unavailable():
    cause = httpx2.ConnectError(f"https://store.invalid/{CUSTOMER_NAME}")
    raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The store failed") from cause


def test_request_entry_has_route_and_status(anonymous_client, log_stream):
    anonymous_client.get("/sync/pull")

    entry = get_first_entry(log_stream)
    assert (entry["route"], entry["status"]) == ("pull_changes", 401)


def test_entry_from_route_has_request_id(app, anonymous_client, log_stream):
    app.get("/warning")(lambda: logger.warning("From the route"))

    response = anonymous_client.get("/warning")

    assert get_first_entry(log_stream)["request_id"] == response.headers["X-Request-ID"]


def test_proxy_request_id_is_kept(anonymous_client):
    request_id = uuid4().hex

    response = anonymous_client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": CUSTOMER_NAME})

    assert response.headers["X-Request-ID"] != CUSTOMER_NAME


def test_internal_error_response_has_request_id(app, log_stream):
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.headers["X-Request-ID"] == get_first_entry(log_stream)["request_id"]


@pytest.mark.parametrize(
    "url", ["/catalogue/parts?query=Priya", "/jobs/Priya/activity", "/Priya"]
)
def test_request_entry_omits_url(anonymous_client, log_stream, url):
    anonymous_client.get(url)

    assert "Priya" not in str(get_first_entry(log_stream))


def test_unknown_exception_argument_is_reduced_to_its_type(log_stream):
    logger.warning("Failed: %s", KeyError(CUSTOMER_NAME))

    assert get_first_entry(log_stream)["message"] == "Failed: builtins.KeyError"


def test_own_exception_argument_keeps_its_message(log_stream):
    logger.warning("%s", ApiError(ErrorCode.SERVICE_UNAVAILABLE, "status=503"))

    assert "status=503" in get_first_entry(log_stream)["message"]


def test_unavailable_service_is_logged_with_redacted_cause(
    app, anonymous_client, log_stream
):
    app.get("/unavailable")(raise_service_unavailable)

    anonymous_client.get("/unavailable")

    message = get_first_entry(log_stream)["message"]
    assert message.endswith("The store failed; cause=httpx2.ConnectError")


def test_http_error_is_reduced_to_its_status():
    request = httpx2.Request("GET", "https://store.invalid/?token=secret")
    with pytest.raises(httpx2.HTTPStatusError) as raised:
        httpx2.Response(503, request=request).raise_for_status()

    assert describe_exception(raised.value) == "httpx2.HTTPStatusError: status=503"


def test_database_error_omits_values(context, log_stream):
    run_scan(context, cast_name_to_integer)

    assert CUSTOMER_NAME not in str(get_first_entry(log_stream))


def test_database_error_has_sqlstate(context, log_stream):
    run_scan(context, cast_name_to_integer)

    assert "sqlstate=22P02" in get_first_entry(log_stream)["exception"]


def test_scan_failure_names_scan(context, log_stream):
    run_scan(context, cast_name_to_integer)

    assert get_first_entry(log_stream)["scan"] == "cast_name_to_integer"
