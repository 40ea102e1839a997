"""On the free plan one member, the operator, can write. The others are read-only."""

from collections.abc import Iterable
from uuid import UUID

from fastapi import Request
from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.labour.models import LabourEntry
from hoistbook.labour.schemas import StopTimer
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.base_schemas import BaseMutation
from hoistbook.sync.transaction import ShopTransaction

EXEMPT_ROUTE_NAMES = {
    "create_broker_credentials",
    "register_push_token",
    "submit_purchase",
    # Completes an accepted photo. New photos and logos need the Pro plan.
    "upload_image",
}


def find_operator(members: Iterable[Member]) -> Member | None:
    """Return the longest-standing active admin."""
    admins = [
        member
        for member in members
        if member.role == Role.ADMIN and member.status == MemberStatus.ACTIVE
    ]
    return min(admins, key=lambda admin: (admin.created_at, admin.id), default=None)


def is_member_read_only(
    session: Session, *, shop_id: UUID, plan: Plan, member_id: UUID
) -> bool:
    if plan == Plan.PRO:
        return False
    operator = find_operator(session.scalars(select(Member).filter_by(shop_id=shop_id)))
    return operator is None or operator.id != member_id


def require_route_access(
    context: ServerContext, request: Request, *, shop_id: UUID, member_id: UUID
) -> None:
    """Refuse a read-only member on every route that is neither a GET nor exempt."""
    route_name = request.scope["route"].name
    if request.method == "GET" or route_name in EXEMPT_ROUTE_NAMES:
        return
    with context.session_factory() as session:
        plan = session.scalars(select(Shop.plan).filter_by(shop_id=shop_id)).one()
        if is_member_read_only(
            session, shop_id=shop_id, plan=plan, member_id=member_id
        ):
            message = f"A read-only member cannot call route_name={route_name}"
            raise ApiError(ErrorCode.MEMBER_READ_ONLY, message)


def require_exempt_mutation(
    transaction: ShopTransaction, mutation: BaseMutation
) -> None:
    """Raise unless `mutation` stops the read-only actor's own timer."""
    if isinstance(mutation, StopTimer):
        timer = transaction.get_record(LabourEntry, mutation.record_id)
        if timer.member_id == transaction.actor_id:
            return
    message = f"A read-only member cannot push {type(mutation).__name__}"
    raise ApiError(ErrorCode.MEMBER_READ_ONLY, message)
