"""What every seed module needs to name and insert records."""

from datetime import timedelta
from uuid import UUID, uuid5

from hoistbook.members.models import Member
from hoistbook.sync.models import SyncedModel
from hoistbook.sync.transaction import ShopTransaction


def derive_record_id(shop_id: UUID, model: type[SyncedModel], key: str) -> UUID:
    """Derive an id from a readable key, so that modules can share references."""
    return uuid5(shop_id, f"{model.__name__}/{key}")


def add_backdated_record(
    transaction: ShopTransaction,
    record: SyncedModel,
    *,
    member_key: str,
    age: timedelta,
) -> None:
    """Insert `record` as if the member `member_key` had created it `age` ago."""
    transaction.actor_id = derive_record_id(transaction.shop_id, Member, member_key)
    transaction.changed_at = transaction.now - age
    transaction.add_record(record)
