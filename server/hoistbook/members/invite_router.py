from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember, CurrentUser
from hoistbook.auth.schemas import Account
from hoistbook.context import ServerContext
from hoistbook.dependencies import Context
from hoistbook.members.invite_acceptance import (
    get_invite_by_code,
    get_invite_by_email,
    join_shop,
)
from hoistbook.members.invites import add_invite, delete_invite, renew_invite
from hoistbook.members.schemas import (
    InviteCodeRequest,
    InviteRequest,
    MemberNameRequest,
    MemberRecord,
)
from hoistbook.members.transactions import open_admin_transaction
from hoistbook.rate_limits.service import enforce_rate_limit

CODE_ATTEMPT_LIMIT = 5
INVITE_MAIL_LIMIT = 30
RATE_LIMIT_WINDOW = timedelta(minutes=10)

router = APIRouter(tags=["team"])


def enforce_invite_mail_limit(context: ServerContext, member_id: UUID) -> None:
    enforce_rate_limit(
        context,
        key=f"invite-mail/{member_id}",
        limit=INVITE_MAIL_LIMIT,
        window=RATE_LIMIT_WINDOW,
    )


@router.post("/invites", status_code=HTTPStatus.CREATED)
def create_invite(
    context: Context, caller: CurrentMember, body: InviteRequest
) -> MemberRecord:
    """Invite an e-mail address, and mail it a code."""
    enforce_invite_mail_limit(context, caller.id)
    with open_admin_transaction(context, caller) as transaction:
        invite = add_invite(transaction, email=body.email.lower(), role=body.role)
    return MemberRecord.model_validate(invite)


@router.post("/invites/{invite_id}/resend", status_code=HTTPStatus.NO_CONTENT)
def resend_invite(context: Context, caller: CurrentMember, invite_id: UUID) -> None:
    """Mail a new code with a new expiry. The previous code stops working."""
    enforce_invite_mail_limit(context, caller.id)
    with open_admin_transaction(context, caller) as transaction:
        renew_invite(transaction, invite_id)


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(context: Context, caller: CurrentMember, invite_id: UUID) -> None:
    with open_admin_transaction(context, caller) as transaction:
        delete_invite(transaction, invite_id)


@router.post("/invites/{invite_id}/accept")
def accept_invite(
    context: Context, user: CurrentUser, invite_id: UUID, body: MemberNameRequest
) -> Account:
    """Accept an invite that was sent to the caller's verified e-mail address."""
    with context.session_factory() as session:
        invite = get_invite_by_email(session, invite_id=invite_id, user_id=user.id)
    return join_shop(context, invite, user_id=user.id, name=body.name)


@router.post("/invites/accept-code")
def accept_invite_code(
    context: Context, user: CurrentUser, body: InviteCodeRequest
) -> Account:
    """Accept an invite by the code in its mail."""
    enforce_rate_limit(
        context,
        key=f"invite-code/{user.id}",
        limit=CODE_ATTEMPT_LIMIT,
        window=RATE_LIMIT_WINDOW,
    )
    with context.session_factory() as session:
        invite = get_invite_by_code(session, code=body.code)
    return join_shop(context, invite, user_id=user.id, name=body.name)
