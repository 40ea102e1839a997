"""Stores Apple refresh tokens, whose only use is revocation at account deletion."""

import logging
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hoistbook.adapters.apple_oauth import AppleOAuthError, SignInFlow
from hoistbook.auth.models import AppleRefreshToken, User
from hoistbook.context import ServerContext
from hoistbook.encryption import encrypt_secret

logger = logging.getLogger(__name__)


def store_refresh_token(
    context: ServerContext, *, authorization_code: str, flow: SignInFlow
) -> None:
    """A failed exchange does not fail the sign-in, which the identity token proves."""
    try:
        grant = context.adapters.apple_oauth.exchange_code(
            authorization_code, flow=flow
        )
    except AppleOAuthError as error:
        logger.warning("Exchanging authorization_code failed: %s", error)
        return
    ciphertext = encrypt_secret(grant.refresh_token, context.settings.encryption_key)
    with context.session_factory.begin() as session:
        user_id = session.scalar(select(User.id).filter_by(apple_subject=grant.subject))
        session.execute(
            insert(AppleRefreshToken)
            .values(
                id=uuid4(),
                user_id=user_id,
                client_id=grant.client_id,
                ciphertext=ciphertext,
            )
            .on_conflict_do_update(
                index_elements=["user_id", "client_id"], set_={"ciphertext": ciphertext}
            )
        )
