from uuid import uuid4

from fastapi.testclient import TestClient
from httpx2 import Response

from hoistbook.auth.schemas import Account, SignInResponse
from tests.support.apple import FakeAppleIssuer


def request_nonce(client: TestClient) -> str:
    return client.post("/auth/nonce").json()["nonce"]


def create_identity_token(client: TestClient, issuer: FakeAppleIssuer, **claims) -> str:
    """Sign a token with a new subject and a fresh nonce, unless `claims` set them."""
    defaults = {"sub": str(uuid4()), "nonce": request_nonce(client)}
    return issuer.sign_token(**(defaults | claims))


def post_identity_token(
    client: TestClient, token: str, *, full_name: str | None = None
) -> Response:
    return client.post(
        "/auth/apple", json={"identityToken": token, "fullName": full_name}
    )


def sign_in_client(client: TestClient, issuer: FakeAppleIssuer, **claims) -> Account:
    """Sign in, and send the session token with every later request of `client`."""
    response = post_identity_token(
        client, create_identity_token(client, issuer, **claims)
    )
    body = SignInResponse.model_validate(response.raise_for_status().json())
    client.headers["Authorization"] = f"Bearer {body.session_token}"
    return body.account


def post_deletion(client: TestClient, shop_name: str | None = None) -> Response:
    return client.post("/auth/account/deletion", json={"shopName": shop_name})
