"""A page is one statement, so it has one snapshot and costs one round trip."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Connection,
    Text,
    Uuid,
    all_,
    bindparam,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from hoistbook.database import inline_constant
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.sync.change_page import ChangePage, TableChanges
from hoistbook.sync.models import Change, SyncCounter
from hoistbook.sync.query_expressions import bind_opaque_parameter
from hoistbook.sync.record_json import select_record_json


@dataclass(frozen=True)
class ChangeFilter:
    """Matches a shop's changes after the position (`sync_version`, `record_id`)."""

    shop_id: UUID
    sync_version: int
    record_id: UUID
    hidden_table_names: list[str]


SHOP_ID = bind_opaque_parameter("shop_id", Uuid())
FILTER_CONDITIONS = (
    Change.shop_id == SHOP_ID,
    Change.table_name != all_(bindparam("hidden_table_names", type_=ARRAY(Text))),
    tuple_(Change.sync_version, Change.id)
    > tuple_(
        bind_opaque_parameter("sync_version", BigInteger()),
        bind_opaque_parameter("record_id", Uuid()),
    ),
)
PAGE_CHANGES = (
    select(Change)
    .where(*FILTER_CONDITIONS)
    .order_by(Change.sync_version, Change.id)
    .limit(bind_opaque_parameter("limit", BigInteger()))
    .subquery("page_changes")
)
IDS_IN_REVERSE_ORDER = aggregate_order_by(
    PAGE_CHANGES.c.id, PAGE_CHANGES.c.sync_version.desc(), PAGE_CHANGES.c.id.desc()
)
RECORDS_JSON = func.string_agg(select_record_json(PAGE_CHANGES), inline_constant(","))
# Its columns are the fields of `TableChanges`, in order.
PAGE_TABLES = (
    select(
        PAGE_CHANGES.c.table_name,
        RECORDS_JSON.label("records_json"),
        func.count().label("record_count"),
        func.max(PAGE_CHANGES.c.sync_version).label("last_sync_version"),
        func.array_agg(IDS_IN_REVERSE_ORDER, type_=ARRAY(Uuid))[1].label(
            "last_record_id"
        ),
    )
    .group_by(PAGE_CHANGES.c.table_name)
    .subquery("page_tables")
)
# One row for each table in the page. An empty page has one row with a null table_name.
PAGE_QUERY = (
    select(SyncCounter.sync_version, PAGE_TABLES)
    .outerjoin(PAGE_TABLES, true())
    .where(SyncCounter.shop_id == SHOP_ID)
)
COUNT_QUERY = select(func.count()).where(*FILTER_CONDITIONS)


def load_page(
    connection: Connection, change_filter: ChangeFilter, limit: int
) -> ChangePage:
    rows = connection.execute(PAGE_QUERY, {**vars(change_filter), "limit": limit}).all()
    if not rows:
        message = f"shop_id={change_filter.shop_id} was deleted during the request"
        raise ApiError(ErrorCode.NOT_A_MEMBER, message)
    tables = [TableChanges(*row[1:]) for row in rows if row.table_name]
    return ChangePage(rows[0].sync_version, tables)


def count_changes(connection: Connection, change_filter: ChangeFilter) -> int:
    return connection.scalars(COUNT_QUERY, vars(change_filter)).one()
