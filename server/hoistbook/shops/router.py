from http import HTTPStatus
from uuid import uuid4

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentUser
from hoistbook.auth.schemas import Account
from hoistbook.auth.service import load_account
from hoistbook.dependencies import Context
from hoistbook.shops.schemas import CreateShopRequest
from hoistbook.shops.service import create_shop_with_admin
from hoistbook.sync.transaction import open_shop_transaction

router = APIRouter(prefix="/shops", tags=["shops"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_shop(
    context: Context, user: CurrentUser, body: CreateShopRequest
) -> Account:
    """Create a shop on the free plan, with the caller as its admin."""
    with open_shop_transaction(
        context, shop_id=uuid4(), actor_id=uuid4(), is_new_shop=True
    ) as transaction:
        create_shop_with_admin(transaction, user_id=user.id, request=body)
        return load_account(transaction.session, user_id=user.id)
