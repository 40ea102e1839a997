from uuid import UUID

from hoistbook.members.models import MemberStatus, Role
from hoistbook.sync.base_schemas import SyncedRecord


class MemberRecord(SyncedRecord):
    user_id: UUID | None
    name: str
    email: str | None
    role: Role
    status: MemberStatus
