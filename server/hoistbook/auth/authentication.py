"""Resolves a verified token. Session, membership and role come from the database."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from hoistbook.auth.models import DeletedUser, DeviceSession
from hoistbook.auth.service import renew_device_session
from hoistbook.auth.session_tokens import SessionClaims
from hoistbook.database import inline_constant
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.sync.models import SyncCounter


@dataclass(frozen=True)
class AuthenticatedMember:
    id: UUID
    shop_id: UUID
    role: Role
    device_session_id: UUID
    last_synced_at: datetime | None
    # The shop's `SyncCounter` when the request was authenticated.
    epoch: UUID
    sync_version: int


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    device_session_id: UUID
    member: AuthenticatedMember | None


SESSION_QUERY = (
    select(
        DeviceSession.user_id,
        DeviceSession.expires_at,
        Member.id,
        Member.shop_id,
        Member.role,
        Member.last_synced_at,
        SyncCounter.epoch,
        SyncCounter.sync_version,
    )
    .select_from(DeviceSession)
    .outerjoin(
        Member,
        # A prepared plan can use the partial index only if the status is a literal.
        (Member.user_id == DeviceSession.user_id)
        & (Member.status == inline_constant(MemberStatus.ACTIVE)),
    )
    .outerjoin(SyncCounter, SyncCounter.shop_id == Member.shop_id)
    .where(
        DeviceSession.id == bindparam("id"),
        DeviceSession.expires_at > bindparam("now"),
    )
)


def build_ended_session_error(connection: Connection, *, user_id: UUID) -> ApiError:
    if connection.scalar(select(DeletedUser.user_id).filter_by(user_id=user_id)):
        return ApiError(ErrorCode.ACCOUNT_DELETED, f"user_id={user_id} is deleted")
    return ApiError(ErrorCode.UNAUTHENTICATED, "The session is expired or revoked")


def build_not_a_member_error(*, user_id: UUID) -> ApiError:
    message = f"user_id={user_id} is not an active member of a shop"
    return ApiError(ErrorCode.NOT_A_MEMBER, message)


def authenticate_user(
    connection: Connection, claims: SessionClaims, now: datetime
) -> AuthenticatedUser:
    device_session_id = claims.device_session_id
    parameters = {"id": device_session_id, "now": now}
    row = connection.execute(SESSION_QUERY, parameters).one_or_none()
    if row is None:
        raise build_ended_session_error(connection, user_id=claims.user_id)
    renew_device_session(
        connection,
        device_session_id=device_session_id,
        expires_at=row.expires_at,
        now=now,
    )
    if row.id is None:
        return AuthenticatedUser(row.user_id, device_session_id, member=None)
    member = AuthenticatedMember(
        id=row.id,
        shop_id=row.shop_id,
        role=row.role,
        device_session_id=device_session_id,
        last_synced_at=row.last_synced_at,
        epoch=row.epoch,
        sync_version=row.sync_version,
    )
    return AuthenticatedUser(row.user_id, device_session_id, member)


def authenticate_member(
    connection: Connection, claims: SessionClaims, now: datetime
) -> AuthenticatedMember:
    user = authenticate_user(connection, claims, now)
    if user.member is None:
        raise build_not_a_member_error(user_id=user.id)
    return user.member
