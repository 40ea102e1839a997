from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.live_updates.grants import revoke_stale_broker_grants
from hoistbook.members.models import Member, Role
from hoistbook.members.permissions import require_role
from hoistbook.members.schemas import (
    MemberNameRequest,
    MemberRoleRequest,
    MemberSyncStatus,
)
from hoistbook.members.service import (
    change_role,
    end_membership,
    get_active_member,
    rename_actor,
)
from hoistbook.members.transactions import (
    open_admin_transaction,
    open_member_transaction,
)

router = APIRouter(tags=["team"])


@router.put("/members/me/name", status_code=HTTPStatus.NO_CONTENT)
def set_own_name(
    context: Context, caller: CurrentMember, body: MemberNameRequest
) -> None:
    with open_member_transaction(context, caller) as transaction:
        rename_actor(transaction, body.name)


@router.put("/members/{member_id}/role", status_code=HTTPStatus.NO_CONTENT)
def set_member_role(
    context: Context, caller: CurrentMember, member_id: UUID, body: MemberRoleRequest
) -> None:
    with open_admin_transaction(context, caller) as transaction:
        change_role(transaction, get_active_member(transaction, member_id), body.role)


@router.delete("/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(context: Context, caller: CurrentMember, member_id: UUID) -> None:
    """End a member's API and broker access, and stop their timer."""
    with open_admin_transaction(context, caller) as transaction:
        end_membership(transaction, get_active_member(transaction, member_id))
    revoke_stale_broker_grants(context, shop_id=caller.shop_id)


@router.get("/members/{member_id}/sync-status")
def get_member_sync_status(
    context: Context, caller: CurrentMember, member_id: UUID
) -> MemberSyncStatus:
    """Return when any of the member's devices last pulled."""
    require_role(caller.role, Role.FRONT_DESK)
    with context.session_factory() as session:
        member = session.get(Member, (caller.shop_id, member_id))
    if member is None:
        message = f"member_id={member_id} does not exist in this shop"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    return MemberSyncStatus.model_validate(member)
