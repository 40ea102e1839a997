"""Sign in with Apple through a browser, for Android.

The redirect to the app carries only a single-use code. Redeeming it needs the
verifier that the app generated at the start, as in PKCE (RFC 7636).
"""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import AliasPath, BaseModel, Field, TypeAdapter, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hoistbook.adapters.apple_identity import AppleIdentity
from hoistbook.auth.hashing import hash_code
from hoistbook.auth.models import BrowserSignIn
from hoistbook.auth.service import upsert_user
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.schemas import ShortText

AUTHORIZATION_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


class AppleUser(BaseModel):
    """It is unsigned, so its e-mail address is ignored."""

    first_name: str = Field("", validation_alias=AliasPath("name", "firstName"))
    last_name: str = Field("", validation_alias=AliasPath("name", "lastName"))


def parse_full_name(user_json: str) -> str | None:
    try:
        user = AppleUser.model_validate_json(user_json)
        full_name = f"{user.first_name} {user.last_name}"
        return TypeAdapter[str](ShortText).validate_python(full_name)
    except ValidationError:
        return None


def create_browser_sign_in(
    session: Session, *, code_challenge: str, now: datetime
) -> BrowserSignIn:
    sign_in = BrowserSignIn(
        state=secrets.token_urlsafe(32),
        nonce=secrets.token_urlsafe(32),
        code_challenge=code_challenge,
        expires_at=now + AUTHORIZATION_LIFETIME,
    )
    session.add(sign_in)
    return sign_in


def issue_sign_in_code(
    session: Session,
    *,
    state: str,
    identity: AppleIdentity,
    full_name: str | None,
    now: datetime,
) -> str:
    sign_in = session.scalar(
        select(BrowserSignIn)
        .filter_by(nonce=identity.nonce, code_hash=None)
        .with_for_update()
    )
    if sign_in is None or sign_in.state != state or sign_in.expires_at <= now:
        message = "state and nonce are unknown, expired or already used"
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message)
    code = secrets.token_urlsafe(32)
    sign_in.user_id = upsert_user(
        session, identity=identity, full_name=full_name, now=now
    )
    sign_in.code_hash = hash_code(code)
    sign_in.expires_at = now + CODE_LIFETIME
    return code


def redeem_sign_in_code(
    session: Session, *, code: str, code_verifier: str, now: datetime
) -> UUID:
    """Consume `code`, and return the id of the user whom it signs in."""
    user_id = session.scalar(
        delete(BrowserSignIn)
        .filter_by(code_hash=hash_code(code), code_challenge=hash_code(code_verifier))
        .where(BrowserSignIn.expires_at > now)
        .returning(BrowserSignIn.user_id)
    )
    if user_id is None:
        message = "code is unknown, expired or used, or code_verifier does not match"
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message)
    return user_id
