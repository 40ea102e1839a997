"""Serves the login picker that replaces Sign in with Apple."""

from fastapi import APIRouter

from dev.adapters.fake_apple import sign_identity_token
from dev.logins import DEMO_TEAM, FREE_TEAM, LOGIN_WITHOUT_SHOP, Login
from hoistbook.dependencies import Context
from hoistbook.schemas import ApiModel

router = APIRouter()


class IdentityTokenRequest(ApiModel):
    subject: str
    email: str
    nonce: str


class IdentityTokenResponse(ApiModel):
    identity_token: str


@router.get("/logins")
def list_logins() -> list[Login]:
    return [*DEMO_TEAM.values(), *FREE_TEAM.values(), LOGIN_WITHOUT_SHOP]


@router.post("/identity-tokens")
def create_identity_token(
    context: Context, body: IdentityTokenRequest
) -> IdentityTokenResponse:
    identity_token = sign_identity_token(
        subject=body.subject,
        email=body.email,
        nonce=body.nonce,
        now=context.adapters.clock(),
    )
    return IdentityTokenResponse(identity_token=identity_token)
