from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.auth.models import User
from hoistbook.auth.schemas import Account
from hoistbook.auth.service import load_account, lock_user_without_shop
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.invite_codes import hash_invite_code
from hoistbook.members.invites import get_pending_invite, invalidate_code
from hoistbook.members.models import Member, MemberStatus
from hoistbook.shops.models import Plan
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction


def get_invite_by_email(session: Session, *, invite_id: UUID, user_id: UUID) -> Member:
    invite = session.scalar(
        select(Member)
        .filter_by(id=invite_id, status=MemberStatus.INVITED)
        .join(User, User.email == Member.email)
        .where(User.id == user_id)
    )
    if invite is None:
        message = f"invite_id={invite_id} is not pending for the user's e-mail address"
        raise ApiError(ErrorCode.INVITE_NOT_PENDING, message)
    return invite


def get_invite_by_code(session: Session, *, code: str) -> Member:
    invite = session.scalar(
        select(Member).where(Member.invite_code_hash == hash_invite_code(code))
    )
    if invite is None:
        raise ApiError(ErrorCode.INVALID_INVITE_CODE, "code matches no pending invite")
    return invite


def join_shop(
    context: ServerContext, invite: Member, *, user_id: UUID, name: str
) -> Account:
    """Activate `invite`, which is read again under its shop's lock."""
    with open_shop_transaction(
        context, shop_id=invite.shop_id, actor_id=invite.id
    ) as transaction:
        user = lock_user_without_shop(transaction.session, user_id=user_id)
        member = get_pending_invite(transaction, invite.id)
        require_acceptable_invite(transaction, member)
        invalidate_code(transaction, member)
        member.status = MemberStatus.ACTIVE
        member.user_id = user.id
        member.name = user.name = name
        transaction.mark_changed(member)
        return load_account(transaction.session, user_id=user.id)


def require_acceptable_invite(transaction: ShopTransaction, invite: Member) -> None:
    if invite.invite_expires_at and invite.invite_expires_at <= transaction.now:
        message = f"invite_id={invite.id} expired at {invite.invite_expires_at}"
        raise ApiError(ErrorCode.INVITE_EXPIRED, message)
    # A shop always has an active admin, who is the free plan's one member.
    if transaction.get_shop().plan == Plan.FREE:
        message = f"shop_id={invite.shop_id} has plan=free, which allows one member"
        raise ApiError(ErrorCode.MEMBER_LIMIT_REACHED, message)
