"""When a member's device last pulled.

`Member.last_synced_at` bypasses `ShopTransaction` and the change log. Otherwise each
pull would publish an event, and each event would cause more pulls.
"""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import update

from hoistbook.auth.dependencies import AuthenticatedMember, CurrentMember
from hoistbook.context import ServerContext
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Member, Role
from hoistbook.members.permissions import require_role
from hoistbook.schemas import ApiModel, Timestamp

MIN_WRITE_INTERVAL = timedelta(minutes=1)

router = APIRouter(prefix="/members", tags=["members"])


class MemberSyncStatus(ApiModel):
    last_synced_at: Timestamp | None = Field(description="Accurate to one minute.")


def record_member_sync(context: ServerContext, member: AuthenticatedMember) -> None:
    now = context.adapters.clock()
    if member.last_synced_at and member.last_synced_at > now - MIN_WRITE_INTERVAL:
        return
    with context.session_factory.begin() as session:
        session.execute(
            update(Member)
            .where(Member.shop_id == member.shop_id, Member.id == member.id)
            .values(last_synced_at=now)
        )


@router.get("/{member_id}/sync-status")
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
