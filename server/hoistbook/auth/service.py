from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import Connection, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from hoistbook.adapters.apple_identity import AppleIdentity
from hoistbook.auth.models import DeviceSession, User
from hoistbook.auth.schemas import Account, Membership, SignInResponse
from hoistbook.auth.session_tokens import SessionClaims, encode_session_token
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.queries import (
    find_active_member,
    find_former_shop_name,
    list_pending_invites,
)

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


def create_device_session(
    session: Session, *, user_id: UUID, secret: SecretStr, now: datetime
) -> SignInResponse:
    device_session = DeviceSession(
        id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME
    )
    session.add(device_session)
    claims = SessionClaims(device_session_id=device_session.id, user_id=user_id)
    return SignInResponse(
        session_token=encode_session_token(claims, secret),
        account=load_account(session, user_id=user_id),
    )


def renew_device_session(
    connection: Connection,
    *,
    device_session_id: UUID,
    expires_at: datetime,
    now: datetime,
) -> None:
    """Restart the session's lifetime, with at most one write per `RENEWAL_INTERVAL`."""
    if now + SESSION_LIFETIME - expires_at >= RENEWAL_INTERVAL:
        connection.execute(
            update(DeviceSession)
            .where(DeviceSession.id == device_session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )


def upsert_user(
    session: Session, *, identity: AppleIdentity, full_name: str | None, now: datetime
) -> UUID:
    new_user = insert(User).values(
        id=uuid4(),
        apple_subject=identity.subject,
        email=identity.verified_email,
        name=full_name,
        created_at=now,
    )
    statement = new_user.on_conflict_do_update(
        index_elements=[User.apple_subject],
        set_={
            "email": func.coalesce(new_user.excluded.email, User.email),
            "name": func.coalesce(User.name, new_user.excluded.name),
        },
    )
    return session.scalars(statement.returning(User.id)).one()


def delete_device_session(session: Session, *, device_session_id: UUID) -> None:
    session.execute(delete(DeviceSession).where(DeviceSession.id == device_session_id))


def lock_user_without_shop(session: Session, *, user_id: UUID) -> User:
    """The row lock stops a concurrent request from giving the user a membership."""
    user = session.get_one(User, user_id, with_for_update=True)
    if find_active_member(session, user_id=user_id):
        message = f"user_id={user_id} is already a member of a shop"
        raise ApiError(ErrorCode.ALREADY_A_MEMBER, message)
    return user


def load_account(session: Session, *, user_id: UUID) -> Account:
    user = session.get_one(User, user_id)
    member = find_active_member(session, user_id=user_id)
    return Account(
        user_id=user.id,
        name=user.name,
        email=user.email,
        membership=(
            Membership(shop_id=member.shop_id, member_id=member.id) if member else None
        ),
        invites=list_pending_invites(session, email=user.email) if user.email else [],
        former_shop_name=find_former_shop_name(session, user_id=user_id),
    )
