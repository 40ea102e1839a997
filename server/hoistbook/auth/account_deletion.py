from uuid import UUID

from sqlalchemy import exists, select

from hoistbook.auth.models import AppleRefreshToken, DeletedUser
from hoistbook.auth.schemas import AccountDeletion
from hoistbook.auth.service import lock_user_without_shop
from hoistbook.context import ServerContext
from hoistbook.members.models import Member, MemberStatus
from hoistbook.members.service import end_membership, list_active_members
from hoistbook.shop_deletion.service import schedule_shop_deletion
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction

ANONYMOUS_MEMBER_NAME = "Former member"


def delete_user_account(
    context: ServerContext, *, user_id: UUID, shop_name: str | None
) -> AccountDeletion:
    """Erase each membership in its own transaction, then the user. A retry resumes."""
    with context.session_factory() as session:
        memberships = session.execute(
            select(Member.shop_id, Member.id)
            .where(Member.user_id == user_id)
            # Only the active membership can refuse, so it precedes every change.
            .order_by(Member.status != MemberStatus.ACTIVE)
        ).all()
    for shop_id, member_id in memberships:
        with open_shop_transaction(
            context, shop_id=shop_id, actor_id=None
        ) as transaction:
            erase_membership(transaction, member_id=member_id, shop_name=shop_name)
    with context.session_factory.begin() as session:
        user = lock_user_without_shop(session, user_id=user_id)
        has_apple_token = session.scalars(
            select(exists().where(AppleRefreshToken.user_id == user_id))
        ).one()
        session.delete(user)
        session.add(DeletedUser(user_id=user_id))
    return AccountDeletion(needs_manual_apple_revocation=not has_apple_token)


def erase_membership(
    transaction: ShopTransaction, *, member_id: UUID, shop_name: str | None
) -> None:
    member = transaction.get_record(Member, member_id)
    if list_active_members(transaction) == [member]:
        schedule_shop_deletion(transaction, shop_name=shop_name)
    elif member.status == MemberStatus.ACTIVE:
        end_membership(transaction, member)
    member.name = ANONYMOUS_MEMBER_NAME
    member.email = member.user_id = None
    transaction.mark_changed(member)
