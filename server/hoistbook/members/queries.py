from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.auth.schemas import PendingInvite
from hoistbook.members.models import Member, MemberStatus
from hoistbook.shops.models import Shop


def find_active_member(session: Session, *, user_id: UUID) -> Member | None:
    """A user is an active member of at most one shop."""
    return session.scalar(
        select(Member).where(
            Member.user_id == user_id, Member.status == MemberStatus.ACTIVE
        )
    )


def list_pending_invites(session: Session, *, email: str) -> list[PendingInvite]:
    """Include expired invites, so that accepting one can explain the refusal."""
    rows = session.execute(
        select(Member.id, Member.role, Shop.name.label("shop_name"))
        .join(Shop, Shop.shop_id == Member.shop_id)
        .where(Member.email == email, Member.status == MemberStatus.INVITED)
        .order_by(Member.invite_expires_at.desc())
    )
    return [PendingInvite.model_validate(row) for row in rows]


def find_former_shop_name(session: Session, *, user_id: UUID) -> str | None:
    return session.scalar(
        select(Shop.name)
        .join(Member, Member.shop_id == Shop.shop_id)
        .where(Member.user_id == user_id, Member.status == MemberStatus.REMOVED)
        .order_by(Member.updated_at.desc())
        .limit(1)
    )
