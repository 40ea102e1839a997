from sqlalchemy import delete

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.shop_deletion.models import DeletedShop
from hoistbook.sync.models import SyncCounter
from hoistbook.sync.transaction import ShopTransaction


def delete_shop(transaction: ShopTransaction, *, shop_name: str | None) -> None:
    """Delete all of the shop's rows, if `shop_name` confirms it."""
    expected_name = normalise_shop_name(transaction.get_shop().name)
    if shop_name is None or normalise_shop_name(shop_name) != expected_name:
        message = f"shop_name must be the name of shop_id={transaction.shop_id}"
        raise ApiError(ErrorCode.SHOP_NAME_MISMATCH, message)
    transaction.session.execute(
        delete(SyncCounter).where(SyncCounter.shop_id == transaction.shop_id)
    )
    transaction.session.add(DeletedShop(shop_id=transaction.shop_id))


def normalise_shop_name(name: str) -> str:
    """Keep letters and digits, because phone keyboards substitute punctuation."""
    return "".join(filter(str.isalnum, name.casefold()))
