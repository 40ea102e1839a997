from sqlalchemy import select

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.invites import invalidate_code
from hoistbook.members.models import Member, MemberStatus
from hoistbook.shop_deletion.models import DeletedShop
from hoistbook.sync.transaction import ShopTransaction


def schedule_shop_deletion(
    transaction: ShopTransaction, *, shop_name: str | None
) -> None:
    """End all access to the shop, if `shop_name` confirms it.

    A scan deletes the data, which for a large shop outlasts a request's timeout.
    """
    expected_name = normalise_shop_name(transaction.get_shop().name)
    if shop_name is None or normalise_shop_name(shop_name) != expected_name:
        message = f"shop_name must be the name of shop_id={transaction.shop_id}"
        raise ApiError(ErrorCode.SHOP_NAME_MISMATCH, message)
    members = select(Member).where(Member.shop_id == transaction.shop_id)
    for member in transaction.session.scalars(members).all():
        invalidate_code(transaction, member)
        member.status = MemberStatus.REMOVED
    transaction.session.add(DeletedShop(shop_id=transaction.shop_id))


def normalise_shop_name(name: str) -> str:
    """Keep letters and digits, because phone keyboards substitute punctuation."""
    return "".join(filter(str.isalnum, name.casefold()))
