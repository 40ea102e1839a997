"""Reads one page of the change log. The caller provides a single snapshot."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role
from hoistbook.sms.visibility import list_hidden_table_names
from hoistbook.sync.change_log import group_ids_by_table
from hoistbook.sync.cursor import Cursor, decode_cursor, encode_cursor
from hoistbook.sync.models import Change, SyncCounter
from hoistbook.sync.records import MODELS_BY_TABLE_NAME, ChangedRecords
from hoistbook.sync.schemas import PullResponse


def read_change_page(
    session: Session,
    *,
    shop_id: UUID,
    role: Role,
    since: str | None,
    limit: int,
    now: datetime,
) -> PullResponse:
    counter = session.get_one(SyncCounter, shop_id)
    cursor = resolve_cursor(since, counter=counter, role=role)
    changes = session.execute(
        select(Change.table_name, Change.id, Change.sync_version)
        .where(match_changes_after(shop_id, cursor))
        .order_by(Change.sync_version, Change.id)
        .limit(limit)
    ).all()
    if changes:
        last = changes[-1]
        cursor = replace(cursor, sync_version=last.sync_version, record_id=last.id)
    ids_by_table_name = group_ids_by_table(
        (change.table_name, change.id) for change in changes
    )
    is_page_full = len(changes) == limit
    return PullResponse(
        changes=load_records(session, shop_id, ids_by_table_name),
        cursor=encode_cursor(cursor),
        remaining_count=count_changes(session, shop_id, cursor) if is_page_full else 0,
        sync_version=counter.sync_version,
        server_time=now,
    )


def resolve_cursor(since: str | None, *, counter: SyncCounter, role: Role) -> Cursor:
    if not since:
        return Cursor(counter.epoch, role, sync_version=0, record_id=UUID(int=0))
    cursor = decode_cursor(since)
    is_known_version = 0 <= cursor.sync_version <= counter.sync_version
    if cursor.epoch != counter.epoch or cursor.role != role or not is_known_version:
        message = "since has another epoch or role, or is ahead of the server"
        raise ApiError(ErrorCode.SYNC_RESET_REQUIRED, message)
    return cursor


def match_changes_after(shop_id: UUID, cursor: Cursor) -> ColumnElement[bool]:
    return (
        (Change.shop_id == shop_id)
        & Change.table_name.not_in(list_hidden_table_names(cursor.role))
        & (
            tuple_(Change.sync_version, Change.id)
            > (cursor.sync_version, cursor.record_id)
        )
    )


def count_changes(session: Session, shop_id: UUID, cursor: Cursor) -> int:
    query = select(func.count()).where(match_changes_after(shop_id, cursor))
    return session.scalars(query).one()


def load_records(
    session: Session, shop_id: UUID, ids_by_table_name: Mapping[str, list[UUID]]
) -> ChangedRecords:
    rows_by_table_name: dict[str, object] = {name: [] for name in MODELS_BY_TABLE_NAME}
    for table_name, record_ids in ids_by_table_name.items():
        # Core rows load several times faster than ORM instances.
        table = MODELS_BY_TABLE_NAME[table_name].__table__
        rows_by_table_name[table_name] = session.execute(
            select(table).where(table.c.shop_id == shop_id, table.c.id.in_(record_ids))
        ).all()
    return ChangedRecords.model_validate(rows_by_table_name)
