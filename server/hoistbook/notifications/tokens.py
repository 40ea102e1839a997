from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from hoistbook.adapters.push_sender import PushPlatform
from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.auth.models import DeviceSession
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.members.permissions import includes_role
from hoistbook.notifications.models import PushToken


def save_push_token(
    session: Session, *, member: AuthenticatedMember, platform: PushPlatform, value: str
) -> None:
    """Make the session of `member` the only owner of `value`.

    A previous owner's row is deleted, not updated, to delete its outbox rows too.
    """
    is_same_value = PushToken.value == value
    is_same_session = PushToken.device_session_id == member.device_session_id
    is_unchanged = is_same_value & is_same_session & (PushToken.member_id == member.id)
    session.execute(
        delete(PushToken).where(is_same_value | is_same_session, ~is_unchanged)
    )
    new_token = insert(PushToken).values(
        id=uuid4(),
        shop_id=member.shop_id,
        member_id=member.id,
        device_session_id=member.device_session_id,
        platform=platform,
        value=value,
    )
    session.execute(new_token.on_conflict_do_nothing())


def match_active_tokens(*, required_role: Role, now: datetime) -> ColumnElement[bool]:
    """Match the tokens of signed-in, active members who have `required_role`."""
    roles = [role for role in Role if includes_role(role, required_role)]
    return exists().where(
        Member.shop_id == PushToken.shop_id,
        Member.id == PushToken.member_id,
        Member.status == MemberStatus.ACTIVE,
        Member.role.in_(roles),
        DeviceSession.id == PushToken.device_session_id,
        DeviceSession.user_id == Member.user_id,
        DeviceSession.expires_at > now,
    )
