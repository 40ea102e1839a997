from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.members.models import Member, MemberStatus


def find_active_member(session: Session, *, user_id: UUID) -> Member | None:
    """A user is an active member of at most one shop."""
    return session.scalar(
        select(Member).where(
            Member.user_id == user_id, Member.status == MemberStatus.ACTIVE
        )
    )
