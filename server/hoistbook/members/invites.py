"""An invite is a `Member` with the status `invited`, and no user yet."""

from uuid import UUID, uuid4

from sqlalchemy import select

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.mail.outbox import cancel_mail, queue_mail
from hoistbook.members.invite_codes import generate_invite_code, hash_invite_code
from hoistbook.members.invite_mail import INVITE_LIFETIME, build_invite_mail
from hoistbook.members.models import Member, MemberStatus, Role
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sync.transaction import ShopTransaction

REVOKED_INVITE_NAME = "Revoked invite"


def add_invite(transaction: ShopTransaction, *, email: str, role: Role) -> Member:
    require_pro_plan(transaction.get_shop())
    require_unused_email(transaction, email)
    invite = Member(
        id=uuid4(), name=email, email=email, role=role, status=MemberStatus.INVITED
    )
    transaction.add_record(invite)
    send_new_code(transaction, invite)
    return invite


def renew_invite(transaction: ShopTransaction, invite_id: UUID) -> None:
    require_pro_plan(transaction.get_shop())
    invite = get_pending_invite(transaction, invite_id)
    invalidate_code(transaction, invite)
    send_new_code(transaction, invite)


def delete_invite(transaction: ShopTransaction, invite_id: UUID) -> None:
    invite = get_pending_invite(transaction, invite_id)
    invalidate_code(transaction, invite)
    invite.status = MemberStatus.REMOVED
    # The tombstone syncs to every device, so it must not keep the address.
    invite.name, invite.email = REVOKED_INVITE_NAME, None
    transaction.delete_record(invite)


def delete_invites_sent_by(transaction: ShopTransaction, inviter: Member) -> None:
    """Stop a former admin from regaining access through an invite to themselves."""
    invite_ids = transaction.session.scalars(
        select(Member.id).filter_by(
            shop_id=transaction.shop_id,
            status=MemberStatus.INVITED,
            created_by=inviter.id,
        )
    ).all()
    for invite_id in invite_ids:
        delete_invite(transaction, invite_id)


def get_pending_invite(transaction: ShopTransaction, invite_id: UUID) -> Member:
    invite = transaction.get_record(Member, invite_id, include_deleted=True)
    if invite.status != MemberStatus.INVITED:
        message = f"invite_id={invite_id} has status={invite.status}; expected invited"
        raise ApiError(ErrorCode.INVITE_NOT_PENDING, message)
    return invite


def require_unused_email(transaction: ShopTransaction, email: str) -> None:
    statuses = transaction.session.scalars(
        select(Member.status).filter_by(shop_id=transaction.shop_id, email=email)
    ).all()
    if MemberStatus.ACTIVE in statuses:
        raise ApiError(ErrorCode.EMAIL_IN_USE, "email belongs to an active member")
    if MemberStatus.INVITED in statuses:
        raise ApiError(ErrorCode.ALREADY_INVITED, "email has a pending invite")


def send_new_code(transaction: ShopTransaction, invite: Member) -> None:
    code = generate_invite_code()
    invite.invite_code_hash = hash_invite_code(code)
    invite.invite_expires_at = transaction.now + INVITE_LIFETIME
    mail = build_invite_mail(
        invite=invite,
        inviter=transaction.get_actor(),
        shop=transaction.get_shop(),
        code=code,
    )
    queue_mail(transaction, mail, owner=invite)


def invalidate_code(transaction: ShopTransaction, invite: Member) -> None:
    invite.invite_code_hash = invite.invite_expires_at = None
    cancel_mail(transaction, owner=invite)
