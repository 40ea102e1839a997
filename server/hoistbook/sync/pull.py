"""Reads one page of the change log. The caller provides a single snapshot."""

from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Connection, Text, all_, bindparam, func, select, tuple_

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role
from hoistbook.sms.visibility import list_hidden_table_names
from hoistbook.sync.change_log import group_ids_by_table
from hoistbook.sync.cursor import Cursor, decode_cursor, encode_cursor
from hoistbook.sync.models import Change, SyncCounter
from hoistbook.sync.record_json import load_records_json
from hoistbook.sync.schemas import PullMetadata

COUNTER_QUERY = select(SyncCounter.epoch, SyncCounter.sync_version).where(
    SyncCounter.shop_id == bindparam("shop_id")
)
AFTER_CURSOR_CONDITIONS = (
    Change.shop_id == bindparam("shop_id"),
    Change.table_name != all_(bindparam("hidden_table_names", type_=ARRAY(Text))),
    tuple_(Change.sync_version, Change.id)
    > tuple_(bindparam("sync_version"), bindparam("record_id")),
)
PAGE_QUERY = (
    select(Change.table_name, Change.id, Change.sync_version)
    .where(*AFTER_CURSOR_CONDITIONS)
    .order_by(Change.sync_version, Change.id)
    .limit(bindparam("limit"))
)
COUNT_QUERY = select(func.count()).where(*AFTER_CURSOR_CONDITIONS)


def read_change_page(
    connection: Connection,
    *,
    shop_id: UUID,
    role: Role,
    since: str | None,
    limit: int,
    now: datetime,
) -> str:
    """Return the JSON of a `PullResponse`."""
    epoch, sync_version = connection.execute(COUNTER_QUERY, {"shop_id": shop_id}).one()
    cursor = resolve_cursor(since, epoch=epoch, sync_version=sync_version, role=role)
    changes = connection.execute(
        PAGE_QUERY, {**build_cursor_parameters(shop_id, cursor), "limit": limit}
    ).all()
    if changes:
        last = changes[-1]
        cursor = replace(cursor, sync_version=last.sync_version, record_id=last.id)
    remaining_count = 0
    if len(changes) == limit:
        remaining_count = count_remaining_changes(connection, shop_id, cursor, limit)
    ids_by_table_name = group_ids_by_table(
        (table_name, record_id) for table_name, record_id, _ in changes
    )
    changes_json = load_records_json(connection, shop_id, ids_by_table_name)
    metadata_json = PullMetadata(
        cursor=encode_cursor(replace(cursor, remaining_count=remaining_count)),
        remaining_count=remaining_count,
        sync_version=sync_version,
        server_time=now,
    ).model_dump_json()
    return '{"changes":' + changes_json + "," + metadata_json.removeprefix("{")


def resolve_cursor(
    since: str | None, *, epoch: UUID, sync_version: int, role: Role
) -> Cursor:
    if not since:
        return Cursor(epoch, role, sync_version=0, record_id=UUID(int=0))
    cursor = decode_cursor(since)
    is_known_version = 0 <= cursor.sync_version <= sync_version
    if cursor.epoch != epoch or cursor.role != role or not is_known_version:
        message = "since has another epoch or role, or is ahead of the server"
        raise ApiError(ErrorCode.SYNC_RESET_REQUIRED, message)
    return cursor


def build_cursor_parameters(shop_id: UUID, cursor: Cursor) -> dict[str, object]:
    return {
        "shop_id": shop_id,
        "sync_version": cursor.sync_version,
        "record_id": cursor.record_id,
        "hidden_table_names": list_hidden_table_names(cursor.role),
    }


def count_remaining_changes(
    connection: Connection, shop_id: UUID, cursor: Cursor, page_size: int
) -> int:
    """Count only when the previous count is exhausted, or paging would be quadratic."""
    if cursor.remaining_count > page_size:
        return cursor.remaining_count - page_size
    parameters = build_cursor_parameters(shop_id, cursor)
    return connection.scalars(COUNT_QUERY, parameters).one()
