from hashlib import sha256
from uuid import uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.photos.images import encode_logo
from hoistbook.photos.models import Logo
from hoistbook.photos.storage_keys import get_logo_key
from hoistbook.shops.plan_limits import require_pro_shop
from hoistbook.sync.transaction import ShopTransaction


def upload_logo(
    context: ServerContext, member: AuthenticatedMember, content: bytes
) -> str:
    """Return a key derived from the content, so an issued invoice keeps its logo."""
    require_role(member.role, Role.ADMIN)
    require_pro_shop(context, shop_id=member.shop_id)

    png = encode_logo(content)
    logo_id = uuid5(member.shop_id, sha256(png).hexdigest())
    storage_key = get_logo_key(member.shop_id, logo_id)
    context.adapters.object_store.put_object(storage_key, png, content_type="image/png")
    with context.session_factory.begin() as session:
        session.execute(
            insert(Logo)
            .values(shop_id=member.shop_id, id=logo_id, storage_key=storage_key)
            .on_conflict_do_nothing()
        )
    return storage_key


def require_uploaded_logo(transaction: ShopTransaction, logo_key: str) -> None:
    query = select(Logo.id).where(
        Logo.shop_id == transaction.shop_id, Logo.storage_key == logo_key
    )
    if transaction.session.scalar(query) is None:
        message = f"logo_key={logo_key!a} is not a logo that this shop uploaded"
        raise ApiError(ErrorCode.NOT_FOUND, message)
