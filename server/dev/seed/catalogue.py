from uuid import UUID

from hoistbook.adapters.parts_catalogue import CatalogueConnection
from hoistbook.catalogue.service import write_connection
from hoistbook.context import ServerContext
from hoistbook.sync.transaction import open_shop_transaction

DEMO_CONNECTION = CatalogueConnection(
    base_url="https://parts.northside.example", api_key="demo-key"
)


def seed_catalogue(context: ServerContext, *, shop_id: UUID) -> None:
    """Connect the shop to `FakePartsCatalogue`, which accepts any URL and key."""
    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        write_connection(transaction, DEMO_CONNECTION, context.settings.encryption_key)
