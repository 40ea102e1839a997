from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select

from hoistbook.adapters.parts_catalogue import CatalogueConnection
from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.catalogue.models import CatalogueKey
from hoistbook.context import ServerContext
from hoistbook.encryption import DecryptionError, decrypt_secret, encrypt_secret
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.transactions import open_admin_transaction
from hoistbook.shops.models import Shop
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sync.transaction import ShopTransaction


def load_connection(context: ServerContext, *, shop_id: UUID) -> CatalogueConnection:
    # One query, so that a key is never paired with an address saved at another time.
    query = (
        select(Shop, CatalogueKey.ciphertext)
        .outerjoin(CatalogueKey, CatalogueKey.shop_id == Shop.shop_id)
        .where(Shop.shop_id == shop_id)
    )
    with context.session_factory() as session:
        shop, ciphertext = session.execute(query).one()
    require_pro_plan(shop)
    if shop.catalogue_url is None:
        message = f"shop_id={shop_id} has no catalogue_url"
        raise ApiError(ErrorCode.CATALOGUE_NOT_CONNECTED, message)
    try:
        api_key = decrypt_secret(ciphertext, context.settings.encryption_key)
    except DecryptionError as error:
        raise ApiError(ErrorCode.CATALOGUE_KEY_INVALID, str(error)) from error
    return CatalogueConnection(base_url=shop.catalogue_url, api_key=api_key)


def save_connection(
    context: ServerContext,
    *,
    member: AuthenticatedMember,
    connection: CatalogueConnection,
) -> None:
    with open_admin_transaction(context, member) as transaction:
        write_connection(transaction, connection, context.settings.encryption_key)


def write_connection(
    transaction: ShopTransaction,
    connection: CatalogueConnection,
    encryption_key: SecretStr,
) -> None:
    shop = transaction.get_shop()
    shop.catalogue_url = connection.base_url
    transaction.mark_changed(shop)
    ciphertext = encrypt_secret(connection.api_key, encryption_key)
    transaction.session.merge(CatalogueKey(shop_id=shop.id, ciphertext=ciphertext))


def delete_connection(context: ServerContext, *, member: AuthenticatedMember) -> None:
    with open_admin_transaction(context, member) as transaction:
        shop = transaction.get_shop()
        shop.catalogue_url = None
        transaction.mark_changed(shop)
        transaction.session.execute(
            delete(CatalogueKey).where(CatalogueKey.shop_id == shop.id)
        )
