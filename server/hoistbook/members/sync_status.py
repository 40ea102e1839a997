"""When a member's device last pulled.

`Member.last_synced_at` bypasses `ShopTransaction` and the change log. Otherwise each
pull would publish an event, and each event would cause more pulls.
"""

from datetime import datetime, timedelta

from sqlalchemy import Connection, update

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.members.models import Member

MIN_WRITE_INTERVAL = timedelta(minutes=1)


def record_member_sync(
    connection: Connection, member: AuthenticatedMember, now: datetime
) -> None:
    if member.last_synced_at and member.last_synced_at > now - MIN_WRITE_INTERVAL:
        return
    connection.execute(
        update(Member)
        .where(Member.shop_id == member.shop_id, Member.id == member.id)
        .values(last_synced_at=now)
    )
