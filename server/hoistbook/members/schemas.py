from uuid import UUID

from pydantic import Field

from hoistbook.mail.addresses import MailboxAddress
from hoistbook.mail.models import MailStatus
from hoistbook.members.models import MemberStatus, Role
from hoistbook.schemas import ApiModel, ShortText, Timestamp
from hoistbook.sync.base_schemas import SyncedRecord


class MemberRecord(SyncedRecord):
    user_id: UUID | None
    name: str
    email: str | None
    role: Role
    status: MemberStatus
    invite_expires_at: Timestamp | None
    mail_status: MailStatus | None


class InviteRequest(ApiModel):
    email: MailboxAddress
    role: Role


class MemberNameRequest(ApiModel):
    name: ShortText


class InviteCodeRequest(MemberNameRequest):
    code: ShortText


class MemberRoleRequest(ApiModel):
    role: Role


class MemberSyncStatus(ApiModel):
    last_synced_at: Timestamp | None = Field(description="Accurate to one minute.")
