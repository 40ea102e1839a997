"""Reads a push's changes once, for all the devices that are about to pull them."""

import logging

from sqlalchemy.exc import SQLAlchemyError

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.database import connect_in_autocommit
from hoistbook.errors import ApiError
from hoistbook.sms.visibility import list_hidden_table_names
from hoistbook.sync.change_page import ChangePage
from hoistbook.sync.cursor import MAX_RECORD_ID, Cursor
from hoistbook.sync.page_cache import PageCache, PageKey
from hoistbook.sync.pull_queries import ChangeFilter, load_page

MAX_CACHED_RECORD_COUNT = 20

logger = logging.getLogger(__name__)


def prefetch_page(context: ServerContext, key: PageKey) -> None:
    """Cache a committed push's page while its event is on the way to devices.

    A failure must not fail that push. Pulls then read the database instead.
    """
    change_filter = ChangeFilter(
        key.shop_id, key.sync_version - 1, MAX_RECORD_ID, hidden_table_names=[]
    )
    try:
        with connect_in_autocommit(context.engine) as connection:
            page = load_page(connection, change_filter, MAX_CACHED_RECORD_COUNT + 1)
    except (ApiError, SQLAlchemyError) as error:
        logger.warning("Prefetch failed for shop_id=%s: %r", key.shop_id, error)
        return
    if page.count_records() <= MAX_CACHED_RECORD_COUNT:
        context.page_cache.add_page(key, page)


def find_page_in_memory(
    cache: PageCache, member: AuthenticatedMember, cursor: Cursor
) -> ChangePage | None:
    """Answer a device that is up to date, or behind by exactly one cached push."""
    if cursor.is_at_end_of(member.sync_version):
        return ChangePage(member.sync_version, tables=[])
    page = cache.find_page(PageKey(member.shop_id, member.epoch, member.sync_version))
    if page is None or not cursor.is_at_end_of(member.sync_version - 1):
        return None
    hidden_names = list_hidden_table_names(member.role)
    tables = [table for table in page.tables if table.table_name not in hidden_names]
    return ChangePage(page.sync_version, tables)
