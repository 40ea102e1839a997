"""Keeps the broker's clients in step with sessions and memberships."""

import logging
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.auth.models import DeviceSession
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError
from hoistbook.live_updates.models import BrokerGrant
from hoistbook.members.models import Member, MemberStatus

logger = logging.getLogger(__name__)


def grant_broker_access(context: ServerContext, member: AuthenticatedMember) -> str:
    """Create the device's broker client, and return its password."""
    # The broker may apply a command whose response is lost, so record it first.
    record_grant(context, member)
    password = context.adapters.broker_access_control.grant_access(
        username=str(member.device_session_id), shop_id=member.shop_id
    )
    # A concurrent revocation may have deleted the row before the client existed.
    record_grant(context, member)
    return password


def record_grant(context: ServerContext, member: AuthenticatedMember) -> None:
    membership = {"shop_id": member.shop_id, "member_id": member.id}
    with context.session_factory.begin() as session:
        session.execute(
            insert(BrokerGrant)
            .values(device_session_id=member.device_session_id, **membership)
            .on_conflict_do_update(
                index_elements=[BrokerGrant.device_session_id], set_=membership
            )
        )


def revoke_stale_broker_grants(
    context: ServerContext, *, shop_id: UUID | None = None
) -> None:
    """Delete each broker client whose session or membership has ended.

    A route calls it for one `shop_id`. As a scan it covers expired sessions, and
    whatever a broker outage left behind.
    """
    has_session = exists().where(
        DeviceSession.id == BrokerGrant.device_session_id,
        DeviceSession.expires_at > context.adapters.clock(),
    )
    has_membership = exists().where(
        Member.shop_id == BrokerGrant.shop_id,
        Member.id == BrokerGrant.member_id,
        Member.status == MemberStatus.ACTIVE,
    )
    query = select(BrokerGrant).where(~has_session | ~has_membership)
    if shop_id:
        query = query.where(BrokerGrant.shop_id == shop_id)
    while True:
        with context.session_factory.begin() as session:
            grant = session.scalar(query.limit(1).with_for_update(skip_locked=True))
            if grant is None:
                return
            username = str(grant.device_session_id)
            try:
                context.adapters.broker_access_control.revoke_access(username=username)
            except ApiError as error:
                logger.warning("Revoking username=%s failed: %s", username, error)
                return
            session.delete(grant)
