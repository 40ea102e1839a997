from sqlalchemy import delete, select

from hoistbook.context import ServerContext
from hoistbook.photos.storage_keys import get_shop_prefix
from hoistbook.shop_deletion.models import DeletedShop
from hoistbook.sync.models import SyncCounter


def purge_deleted_shops(context: ServerContext) -> None:
    with context.session_factory() as session:
        shop_ids = session.scalars(select(DeletedShop.shop_id)).all()
    for shop_id in shop_ids:
        with context.session_factory.begin() as session:
            session.execute(delete(SyncCounter).filter_by(shop_id=shop_id))
        context.adapters.object_store.delete_objects(get_shop_prefix(shop_id))
        with context.session_factory.begin() as session:
            session.execute(delete(DeletedShop).filter_by(shop_id=shop_id))
