"""The routes that need no session. They share one rate limit per client address."""

import logging
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import RedirectResponse

from hoistbook.auth.apple_tokens import store_refresh_token
from hoistbook.auth.browser_sign_in import (
    create_browser_sign_in,
    issue_sign_in_code,
    parse_full_name,
    redeem_sign_in_code,
)
from hoistbook.auth.nonces import consume_nonce, issue_nonce
from hoistbook.auth.schemas import (
    AppleCallbackForm,
    AppleSignInRequest,
    BrowserCodeRequest,
    BrowserSignInRequest,
    BrowserSignInResponse,
    NonceResponse,
    SignInResponse,
)
from hoistbook.auth.service import create_device_session, upsert_user
from hoistbook.context import ServerContext
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError
from hoistbook.rate_limits.service import enforce_rate_limit

logger = logging.getLogger(__name__)


def enforce_sign_in_rate_limit(context: Context, request: Request) -> None:
    client_address = request.client.host if request.client else "unknown"
    enforce_rate_limit(
        context,
        key=f"sign-in/{client_address}",
        limit=context.settings.sign_in_requests_per_minute,
        window=timedelta(minutes=1),
    )


router = APIRouter(dependencies=[Depends(enforce_sign_in_rate_limit)])


@router.post("/nonce")
def create_nonce(context: Context) -> NonceResponse:
    """Issue the nonce that the app passes to Apple."""
    with context.session_factory.begin() as session:
        return NonceResponse(nonce=issue_nonce(session, now=context.adapters.clock()))


@router.post("/apple")
def sign_in_with_apple(context: Context, body: AppleSignInRequest) -> SignInResponse:
    """Exchange an Apple identity token for a session token."""
    identity = context.adapters.identity_verifier.verify_token(body.identity_token)
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        consume_nonce(session, value=identity.nonce, now=now)
        user_id = upsert_user(
            session, identity=identity, full_name=body.full_name, now=now
        )
        response = create_device_session(
            session, user_id=user_id, secret=context.settings.session_secret, now=now
        )
    if body.authorization_code:
        store_refresh_token(
            context, authorization_code=body.authorization_code, flow="native"
        )
    return response


@router.post("/apple/browser")
def start_browser_sign_in(
    context: Context, body: BrowserSignInRequest
) -> BrowserSignInResponse:
    """Return the Apple URL that the Android app opens in a browser."""
    with context.session_factory.begin() as session:
        sign_in = create_browser_sign_in(
            session, code_challenge=body.code_challenge, now=context.adapters.clock()
        )
    url = context.adapters.apple_oauth.build_authorization_url(
        state=sign_in.state, nonce=sign_in.nonce
    )
    return BrowserSignInResponse(authorization_url=url)


@router.post(
    "/apple/callback", status_code=HTTPStatus.SEE_OTHER, response_class=RedirectResponse
)
def handle_apple_callback(
    context: Context, form: Annotated[AppleCallbackForm, Form()]
) -> str:
    """Receive Apple's form, and redirect to the app with `code` or `error`."""
    if form.error == "user_cancelled_authorize":
        return build_app_url(context, error="cancelled")
    try:
        identity = context.adapters.identity_verifier.verify_token(form.id_token)
        with context.session_factory.begin() as session:
            code = issue_sign_in_code(
                session,
                state=form.state,
                identity=identity,
                full_name=parse_full_name(form.user),
                now=context.adapters.clock(),
            )
    except ApiError as error:
        logger.warning("The Apple callback failed: %r", error)
        return build_app_url(context, error=error.body.code)
    store_refresh_token(context, authorization_code=form.code, flow="browser")
    return build_app_url(context, code=code)


@router.post("/apple/browser/session")
def finish_browser_sign_in(
    context: Context, body: BrowserCodeRequest
) -> SignInResponse:
    """Exchange the callback's code for a session token."""
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        user_id = redeem_sign_in_code(
            session, code=body.code, code_verifier=body.code_verifier, now=now
        )
        return create_device_session(
            session, user_id=user_id, secret=context.settings.session_secret, now=now
        )


def build_app_url(context: ServerContext, **query: str) -> str:
    """Build an intent URL: only the named package receives hoistbook://sign-in."""
    intent = f"scheme=hoistbook;package={context.settings.android_package_name}"
    return f"intent://sign-in?{urlencode(query)}#Intent;{intent};end"
