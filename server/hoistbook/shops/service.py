from uuid import UUID

from babel.numbers import get_currency_precision

from hoistbook.auth.models import User
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.members.queries import find_active_member
from hoistbook.shops.models import Shop
from hoistbook.shops.schemas import CreateShopRequest
from hoistbook.sync.transaction import ShopTransaction


def create_shop_with_admin(
    transaction: ShopTransaction, *, user_id: UUID, request: CreateShopRequest
) -> None:
    """Create the transaction's shop, and its actor as the shop's first admin."""
    # The user's row lock serialises concurrent requests from the same user.
    user = transaction.session.get_one(User, user_id, with_for_update=True)
    if find_active_member(transaction.session, user_id=user_id):
        message = f"user_id={user_id} is already a member of a shop"
        raise ApiError(ErrorCode.ALREADY_A_MEMBER, message)
    user.name = request.admin_name
    transaction.add_record(
        Shop(
            id=transaction.shop_id,
            currency_digits=get_currency_precision(request.currency),
            **request.dump_fields(exclude={"admin_name"}),
        )
    )
    transaction.add_record(
        Member(
            id=transaction.actor_id,
            user_id=user.id,
            name=request.admin_name,
            email=user.email,
            role=Role.ADMIN,
            status=MemberStatus.ACTIVE,
        )
    )
