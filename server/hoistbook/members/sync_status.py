"""When a member's device last pulled.

`Member.last_synced_at` bypasses `ShopTransaction` and the change log. Otherwise each
pull would publish an event, and each event would cause more pulls.
"""

from datetime import timedelta

from sqlalchemy import update

from hoistbook.auth.dependencies import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.members.models import Member

MIN_WRITE_INTERVAL = timedelta(minutes=1)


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
