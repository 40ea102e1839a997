import logging

from sqlalchemy import delete, select

from hoistbook.adapters.apple_oauth import AppleOAuthError
from hoistbook.auth.models import AppleRefreshToken, BrowserSignIn, DeviceSession
from hoistbook.context import ServerContext
from hoistbook.encryption import DecryptionError, decrypt_secret

logger = logging.getLogger(__name__)


def revoke_orphaned_apple_tokens(context: ServerContext) -> None:
    """Revoke the tokens of deleted users. A failed one stays for the next scan."""
    with context.session_factory() as session:
        tokens = session.scalars(
            select(AppleRefreshToken).where(AppleRefreshToken.user_id.is_(None))
        ).all()
    for token in tokens:
        try:
            context.adapters.apple_oauth.revoke_token(
                decrypt_secret(token.ciphertext, context.settings.encryption_key),
                client_id=token.client_id,
            )
        except (AppleOAuthError, DecryptionError) as error:
            logger.warning("Revoking Apple token id=%s failed: %s", token.id, error)
            continue
        with context.session_factory.begin() as session:
            session.execute(delete(AppleRefreshToken).filter_by(id=token.id))


def delete_expired_sessions(context: ServerContext) -> None:
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        session.execute(delete(DeviceSession).where(DeviceSession.expires_at <= now))
        session.execute(delete(BrowserSignIn).where(BrowserSignIn.expires_at <= now))
