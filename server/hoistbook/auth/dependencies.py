"""Authenticates a request. Session, membership and role come from the database."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from hoistbook.auth.models import DeletedUser, DeviceSession
from hoistbook.auth.service import renew_device_session
from hoistbook.auth.session_tokens import decode_session_token
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.write_access import require_route_access


@dataclass(frozen=True)
class AuthenticatedMember:
    id: UUID
    shop_id: UUID
    role: Role
    device_session_id: UUID
    last_synced_at: datetime | None


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    device_session_id: UUID
    member: AuthenticatedMember | None


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

SESSION_QUERY = (
    select(
        DeviceSession.user_id,
        DeviceSession.expires_at,
        Member.id,
        Member.shop_id,
        Member.role,
        Member.last_synced_at,
    )
    .outerjoin(
        Member,
        (Member.user_id == DeviceSession.user_id)
        & (Member.status == MemberStatus.ACTIVE),
    )
    .where(
        DeviceSession.id == bindparam("id"),
        DeviceSession.expires_at > bindparam("now"),
    )
)


def build_ended_session_error(session: Session, *, user_id: UUID) -> ApiError:
    if session.get(DeletedUser, user_id):
        return ApiError(ErrorCode.ACCOUNT_DELETED, f"user_id={user_id} is deleted")
    return ApiError(ErrorCode.UNAUTHENTICATED, "The session is expired or revoked")


def authenticate_user(context: Context, bearer: BearerCredentials) -> AuthenticatedUser:
    if bearer is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Missing bearer token")
    claims = decode_session_token(bearer.credentials, context.settings.session_secret)
    device_session_id = claims.device_session_id
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        # Autocommit saves two round trips on every request.
        connection = session.connection(
            execution_options={"isolation_level": "AUTOCOMMIT"}
        )
        parameters = {"id": device_session_id, "now": now}
        row = connection.execute(SESSION_QUERY, parameters).one_or_none()
        if row is None:
            raise build_ended_session_error(session, user_id=claims.user_id)
        user_id, expires_at, member_id, shop_id, role, last_synced_at = row
        renew_device_session(
            session, device_session_id=device_session_id, expires_at=expires_at, now=now
        )
    member = (
        AuthenticatedMember(member_id, shop_id, role, device_session_id, last_synced_at)
        if member_id
        else None
    )
    return AuthenticatedUser(user_id, device_session_id, member)


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_user)]


def require_membership(
    context: Context, request: Request, bearer: BearerCredentials
) -> AuthenticatedMember:
    # Called directly: FastAPI switches to a worker thread for each dependency.
    user = authenticate_user(context, bearer)
    if user.member is None:
        message = f"user_id={user.id} is not an active member of a shop"
        raise ApiError(ErrorCode.NOT_A_MEMBER, message)
    require_route_access(
        context, request, shop_id=user.member.shop_id, member_id=user.member.id
    )
    return user.member


CurrentMember = Annotated[AuthenticatedMember, Depends(require_membership)]
