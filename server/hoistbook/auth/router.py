from http import HTTPStatus

from fastapi import APIRouter

from hoistbook.auth.account_deletion import delete_user_account
from hoistbook.auth.dependencies import CurrentUser
from hoistbook.auth.schemas import Account, AccountDeletion, AccountDeletionRequest
from hoistbook.auth.service import delete_device_session, load_account
from hoistbook.auth.sign_in_router import router as sign_in_router
from hoistbook.auth.tasks import revoke_orphaned_apple_tokens
from hoistbook.dependencies import Context
from hoistbook.live_updates.grants import revoke_stale_broker_grants
from hoistbook.shop_deletion.tasks import purge_deleted_shops
from hoistbook.worker.scans import request_scan

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(sign_in_router)


@router.get("/account")
def get_account(context: Context, user: CurrentUser) -> Account:
    with context.session_factory() as session:
        return load_account(session, user_id=user.id)


@router.post("/account/deletion")
def delete_account(
    context: Context, user: CurrentUser, body: AccountDeletionRequest
) -> AccountDeletion:
    """Delete the caller's account, and their shop if they are its only member."""
    deletion = delete_user_account(context, user_id=user.id, shop_name=body.shop_name)
    request_scan(context, revoke_orphaned_apple_tokens)
    request_scan(context, purge_deleted_shops)
    if user.member:
        revoke_stale_broker_grants(context, shop_id=user.member.shop_id)
    return deletion


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def revoke_session(context: Context, user: CurrentUser) -> None:
    """Sign this device out, revoking its session token and broker credentials."""
    with context.session_factory.begin() as session:
        delete_device_session(session, device_session_id=user.device_session_id)
    if user.member:
        revoke_stale_broker_grants(context, shop_id=user.member.shop_id)
