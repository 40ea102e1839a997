import json
from datetime import timedelta
from hashlib import sha256
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.apple import SERVICES_ID
from tests.support.auth import post_identity_token
from tests.support.errors import get_error

CODE_VERIFIER = "verifier-that-only-the-app-knows"
REFUSAL = (401, "invalid_identity_token")


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def request_authorization_url(client):
    body = {"codeChallenge": sha256(CODE_VERIFIER.encode()).hexdigest()}
    return client.post("/auth/apple/browser", json=body).json()["authorizationUrl"]


def post_callback(client, form):
    """Return the query of the redirect to the app."""
    response = client.post("/auth/apple/callback", data=form)
    return parse_query(response.headers["Location"])


def redeem_code(client, code, code_verifier=CODE_VERIFIER):
    body = {"code": code, "codeVerifier": code_verifier}
    return client.post("/auth/apple/browser/session", json=body)


@pytest.fixture
def client(app):
    return TestClient(app, follow_redirects=False)


@pytest.fixture
def form(client, apple_server):
    query = parse_query(request_authorization_url(client))
    return apple_server.authorize_user(query, subject=str(uuid4()))


@pytest.fixture
def code(client, form):
    return post_callback(client, form)["code"]


def test_authorization_url_requests_form_post(client):
    url = request_authorization_url(client)

    assert "=code%20id_token&response_mode=form_post&scope=name%20email&" in url


def test_callback_redirects_to_android_package(client, form):
    response = client.post("/auth/apple/callback", data=form)

    location = urlsplit(response.headers["Location"])
    assert (response.status_code, location.scheme) == (303, "intent")
    assert location.fragment == "Intent;scheme=hoistbook;package=app.hoistbook;end"


def test_code_and_verifier_give_session(client, code):
    session_token = redeem_code(client, code).json()["sessionToken"]

    client.headers["Authorization"] = f"Bearer {session_token}"
    assert client.get("/auth/account").status_code == 200


def test_callback_exchanges_code_as_services_id(code, apple_server):
    assert list(apple_server.client_ids_by_refresh_token.values()) == [SERVICES_ID]


def test_user_field_supplies_name_but_not_email(client, form):
    user = {"name": {"firstName": "Dana", "lastName": "Lee"}, "email": "x@example.com"}

    code = post_callback(client, form | {"user": json.dumps(user)})["code"]

    account = redeem_code(client, code).json()["account"]
    assert (account["name"], account["email"]) == ("Dana Lee", "dana@example.com")


def test_malformed_user_field_is_ignored(client, form):
    assert "code" in post_callback(client, form | {"user": "{"})


def test_cancellation_returns_to_app(client, form):
    cancellation = {"state": form["state"], "error": "user_cancelled_authorize"}

    assert post_callback(client, cancellation) == {"error": "cancelled"}


@pytest.mark.parametrize("field_name", ["state", "id_token"])
def test_callback_refuses_wrong_field(client, form, field_name):
    query = post_callback(client, form | {field_name: "wrong"})

    assert query == {"error": "invalid_identity_token"}


def test_callback_is_single_use(client, form, code):
    assert post_callback(client, form) == {"error": "invalid_identity_token"}


def test_callback_expires(client, form, clock):
    clock.advance_time(timedelta(minutes=15))

    assert post_callback(client, form) == {"error": "invalid_identity_token"}


def test_native_route_refuses_browser_token(client, form):
    assert get_error(post_identity_token(client, form["id_token"])) == REFUSAL


def test_code_needs_its_verifier(client, code):
    assert get_error(redeem_code(client, code, "another-verifier")) == REFUSAL


def test_code_is_single_use(client, code):
    redeem_code(client, code).raise_for_status()

    assert get_error(redeem_code(client, code)) == REFUSAL


def test_code_expires(client, code, clock):
    clock.advance_time(timedelta(minutes=2))

    assert get_error(redeem_code(client, code)) == REFUSAL
