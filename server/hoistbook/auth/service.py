from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from hoistbook.adapters.apple_identity import AppleIdentity
from hoistbook.auth.models import DeviceSession, User
from hoistbook.auth.nonces import consume_nonce
from hoistbook.auth.schemas import Account, Membership
from hoistbook.members.queries import find_active_member

SESSION_LIFETIME = timedelta(days=90)


def create_device_session(
    session: Session, *, identity: AppleIdentity, full_name: str | None, now: datetime
) -> DeviceSession:
    """Sign `identity` in, creating its user on the first sign-in."""
    consume_nonce(session, value=identity.nonce, now=now)
    user_id = upsert_user(session, identity=identity, full_name=full_name, now=now)
    device_session = DeviceSession(
        id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME
    )
    session.add(device_session)
    return device_session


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
    )
