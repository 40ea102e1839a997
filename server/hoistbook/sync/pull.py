"""Reads one page of the change log."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Connection

from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.sms.visibility import list_hidden_table_names
from hoistbook.sync.change_page import ChangePage
from hoistbook.sync.cursor import MAX_RECORD_ID, Cursor, encode_cursor, resolve_cursor
from hoistbook.sync.page_prefetch import find_page_in_memory
from hoistbook.sync.pull_queries import ChangeFilter, count_changes, load_page
from hoistbook.sync.record_json import join_records_json
from hoistbook.sync.schemas import PullMetadata


def build_pull_response(
    context: ServerContext,
    connection: Connection,
    member: AuthenticatedMember,
    *,
    since: str | None,
    limit: int,
) -> str:
    """Return the JSON of a `PullResponse`."""
    cursor = resolve_cursor(
        since, epoch=member.epoch, sync_version=member.sync_version, role=member.role
    )
    page = find_page_in_memory(context.page_cache, member, cursor)
    if page is None or page.count_records() > limit:
        page = load_page(connection, build_filter(member.shop_id, cursor), limit)

    if page.count_records() < limit:
        # Every up-to-date device gets this position, so one cached page fits them all.
        cursor = Cursor(cursor.epoch, cursor.role, page.sync_version, MAX_RECORD_ID)
    else:
        cursor = advance_past_full_page(connection, member.shop_id, cursor, page)

    changes_json = join_records_json(page.tables)
    metadata_json = PullMetadata(
        cursor=encode_cursor(cursor),
        remaining_count=cursor.remaining_count,
        sync_version=page.sync_version,
        server_time=context.adapters.clock(),
    ).model_dump_json()
    return '{"changes":' + changes_json + "," + metadata_json.removeprefix("{")


def build_filter(shop_id: UUID, cursor: Cursor) -> ChangeFilter:
    hidden_names = list_hidden_table_names(cursor.role)
    return ChangeFilter(shop_id, cursor.sync_version, cursor.record_id, hidden_names)


def advance_past_full_page(
    connection: Connection, shop_id: UUID, cursor: Cursor, page: ChangePage
) -> Cursor:
    sync_version, record_id = max(
        (table.last_sync_version, table.last_record_id) for table in page.tables
    )
    cursor = replace(cursor, sync_version=sync_version, record_id=record_id)
    remaining_count = cursor.remaining_count - page.count_records()
    # Count only when the previous count is exhausted, or paging would be quadratic.
    if remaining_count <= 0:
        remaining_count = count_changes(connection, build_filter(shop_id, cursor))
    return replace(cursor, remaining_count=remaining_count)
