import logging
from http import HTTPStatus

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentUser
from hoistbook.auth.nonces import issue_nonce
from hoistbook.auth.schemas import (
    Account,
    AppleSignInRequest,
    NonceResponse,
    SignInResponse,
)
from hoistbook.auth.service import (
    create_device_session,
    delete_device_session,
    load_account,
)
from hoistbook.auth.session_tokens import encode_session_token
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/nonce")
def create_nonce(context: Context) -> NonceResponse:
    """Issue the nonce that the app passes to Apple."""
    with context.session_factory.begin() as session:
        return NonceResponse(nonce=issue_nonce(session, now=context.adapters.clock()))


@router.post("/apple")
def sign_in_with_apple(context: Context, body: AppleSignInRequest) -> SignInResponse:
    """Exchange an Apple identity token for a session token."""
    identity = context.adapters.identity_verifier.verify_token(body.identity_token)
    with context.session_factory.begin() as session:
        device_session = create_device_session(
            session,
            identity=identity,
            full_name=body.full_name,
            now=context.adapters.clock(),
        )
        account = load_account(session, user_id=device_session.user_id)
    token = encode_session_token(device_session.id, context.settings.session_secret)
    return SignInResponse(session_token=token, account=account)


@router.get("/account")
def get_account(context: Context, user: CurrentUser) -> Account:
    with context.session_factory() as session:
        return load_account(session, user_id=user.id)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(context: Context, user: CurrentUser) -> None:
    """Sign this device out, revoking its session token and broker credentials."""
    with context.session_factory.begin() as session:
        delete_device_session(session, device_session_id=user.device_session_id)
    username = str(user.device_session_id)
    try:
        context.adapters.broker_access_control.revoke_access(username=username)
    except ApiError as error:
        logger.warning("Revoking broker username=%s failed: %s", username, error)
