"""Authenticates a push and locks its shop in one statement."""

from collections.abc import Iterator
from contextlib import contextmanager

from hoistbook.auth.authentication import (
    SESSION_QUERY,
    authenticate_user,
    build_not_a_member_error,
)
from hoistbook.auth.session_tokens import SessionClaims
from hoistbook.context import ServerContext
from hoistbook.sync.cursor import resolve_cursor
from hoistbook.sync.models import SyncCounter
from hoistbook.sync.page_cache import PageKey
from hoistbook.sync.page_prefetch import prefetch_page
from hoistbook.sync.transaction import (
    COUNTER_INCREMENT,
    ShopTransaction,
    commit_shop_transaction,
)

# The member from before any wait for the lock. Authorise with `get_actor` instead.
MEMBER = SESSION_QUERY.subquery()
MEMBER_SHOP_LOCK = COUNTER_INCREMENT.where(
    SyncCounter.shop_id == MEMBER.c.shop_id
).returning(SyncCounter.epoch, SyncCounter.shop_id, MEMBER.c.id, MEMBER.c.role)


@contextmanager
def open_push_transaction(
    context: ServerContext, claims: SessionClaims, *, since: str | None
) -> Iterator[ShopTransaction]:
    """Like `open_shop_transaction`, for the member that `claims` identifies.

    It leaves renewing the device session to the pull that follows every push.
    """
    with context.session_factory() as session:
        connection = session.connection()
        parameters = {"id": claims.device_session_id, "now": context.adapters.clock()}
        row = connection.execute(MEMBER_SHOP_LOCK, parameters).one_or_none()
        if row is None:
            # This raises if the cause is the session rather than the membership.
            user = authenticate_user(connection, claims, context.adapters.clock())
            raise build_not_a_member_error(user_id=user.id)
        sync_version, epoch, shop_id, member_id, role = row
        if since:
            # `sync_version` is this push's own, which no valid cursor has reached.
            resolve_cursor(since, epoch=epoch, sync_version=sync_version - 1, role=role)
        transaction = ShopTransaction(
            session,
            shop_id=shop_id,
            actor_id=member_id,
            sync_version=sync_version,
            now=context.adapters.clock(),
        )
        yield transaction
        commit_shop_transaction(context, transaction)
    prefetch_page(context, PageKey(shop_id, epoch, sync_version))
