from uuid import UUID

from babel.numbers import get_currency_precision

from hoistbook.auth.service import lock_user_without_shop
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.models import Shop
from hoistbook.shops.schemas import CreateShopRequest
from hoistbook.sync.transaction import ShopTransaction


def create_shop_with_admin(
    transaction: ShopTransaction, *, user_id: UUID, request: CreateShopRequest
) -> None:
    """Create the transaction's shop, and its actor as the shop's first admin."""
    user = lock_user_without_shop(transaction.session, user_id=user_id)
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
