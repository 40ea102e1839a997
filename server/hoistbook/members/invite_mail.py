from datetime import timedelta

from hoistbook.mail.message import Mail
from hoistbook.members.models import Member, Role
from hoistbook.shops.models import Shop

INVITE_LIFETIME = timedelta(days=7)
ROLE_PHRASES = {
    Role.MECHANIC: "as a mechanic",
    Role.FRONT_DESK: "on the front desk",
    Role.ADMIN: "as an admin",
}


def build_invite_mail(
    *, invite: Member, inviter: Member, shop: Shop, code: str
) -> Mail:
    assert invite.email is not None
    text = f"""\
{inviter.name} has invited you to join {shop.name} {ROLE_PHRASES[invite.role]}.
The workshop keeps its job cards in Hoistbook.

1. Install Hoistbook on your phone.
2. Tap "Sign in with Apple".
3. Accept the invite.

If your Apple Account uses another address, or you choose Hide My Email, tap
"Joining a team?" and enter this code:

    {code}

The code works once, and expires in {INVITE_LIFETIME.days} days. If you weren't
expecting this invite, you can ignore it.
"""
    return Mail(
        to_address=invite.email,
        reply_to_address=shop.email,
        subject=f"Join {shop.name} on Hoistbook",
        text=text,
    )
