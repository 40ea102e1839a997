from datetime import timedelta

from dev.logins import Team
from dev.seed.records import add_backdated_record, derive_record_id
from dev.seed.shops import SHOP_AGE
from hoistbook.adapters.apple_identity import AppleIdentity
from hoistbook.auth.service import upsert_user
from hoistbook.members.models import Member, MemberStatus
from hoistbook.sync.transaction import ShopTransaction


def seed_members(transaction: ShopTransaction, team: Team) -> None:
    for index, (member_key, login) in enumerate(team.items()):
        user_id = upsert_user(
            transaction.session,
            identity=AppleIdentity(login.subject, nonce="", verified_email=login.email),
            full_name=login.name,
            now=transaction.now,
        )
        member = Member(
            id=derive_record_id(transaction.shop_id, Member, member_key),
            user_id=user_id,
            name=login.name,
            email=login.email,
            role=login.role,
            status=MemberStatus.ACTIVE,
        )
        age = SHOP_AGE - timedelta(minutes=index)
        add_backdated_record(transaction, member, member_key="admin", age=age)
