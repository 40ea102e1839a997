"""Shop transactions whose actor is the caller of a route."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction


def open_member_transaction(
    context: ServerContext, member: AuthenticatedMember
) -> AbstractContextManager[ShopTransaction]:
    return open_shop_transaction(context, shop_id=member.shop_id, actor_id=member.id)


@contextmanager
def open_admin_transaction(
    context: ServerContext, member: AuthenticatedMember
) -> Iterator[ShopTransaction]:
    """Check the role under the shop's lock, so that a concurrent demotion applies."""
    with open_member_transaction(context, member) as transaction:
        require_role(transaction.get_actor().role, Role.ADMIN)
        yield transaction
