from uuid import UUID

from sqlalchemy import select

from hoistbook.auth.models import User
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.labour.models import LabourEntry
from hoistbook.labour.timers import end_timer
from hoistbook.members.invites import delete_invites_sent_by
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.sync.transaction import ShopTransaction


def list_active_members(transaction: ShopTransaction) -> list[Member]:
    query = select(Member).where(
        Member.shop_id == transaction.shop_id, Member.status == MemberStatus.ACTIVE
    )
    return list(transaction.session.scalars(query))


def get_active_member(transaction: ShopTransaction, member_id: UUID) -> Member:
    member = transaction.get_record(Member, member_id)
    if member.status != MemberStatus.ACTIVE:
        message = f"member_id={member_id} has status={member.status}; expected active"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    return member


def require_other_admin(transaction: ShopTransaction, member: Member) -> None:
    members = list_active_members(transaction)
    if not any(other.role == Role.ADMIN and other is not member for other in members):
        message = f"member_id={member.id} is the shop's only active admin"
        raise ApiError(ErrorCode.LAST_ADMIN, message)


def change_role(transaction: ShopTransaction, member: Member, role: Role) -> None:
    if role != Role.ADMIN:
        require_other_admin(transaction, member)
        delete_invites_sent_by(transaction, member)
    member.role = role
    transaction.mark_changed(member)


def end_membership(transaction: ShopTransaction, member: Member) -> None:
    """Remove `member` and stop their timer. The record stays, to name past work."""
    require_other_admin(transaction, member)
    running_timers = transaction.session.scalars(
        select(LabourEntry).where(
            LabourEntry.shop_id == transaction.shop_id,
            LabourEntry.member_id == member.id,
            LabourEntry.ended_at.is_(None),
        )
    ).all()
    for timer in running_timers:
        end_timer(transaction, timer, transaction.now)
    delete_invites_sent_by(transaction, member)
    member.status = MemberStatus.REMOVED
    transaction.mark_changed(member)


def rename_actor(transaction: ShopTransaction, name: str) -> None:
    member = transaction.get_actor()
    member.name = name
    transaction.session.get_one(User, member.user_id).name = name
    transaction.mark_changed(member)
