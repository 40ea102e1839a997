"""Has PostgreSQL serialise pulled records, which costs Python nothing for each row.

The record schemas decide the keys. Each field must be a column of the same name,
and a JSONB column is sent as it is stored.
"""

from collections.abc import Iterable
from typing import Any, get_args

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Subquery,
    Text,
    case,
    func,
    select,
)

from hoistbook.database import inline_constant
from hoistbook.sync.change_page import TableChanges
from hoistbook.sync.records import MODELS_BY_TABLE_NAME, ChangedRecords

# The format of `format_timestamp`. Every connection's time zone is UTC.
TIMESTAMP_FORMAT = inline_constant('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
KEYS_BY_TABLE_NAME = {
    table_name: field.alias for table_name, field in ChangedRecords.model_fields.items()
}


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column, TIMESTAMP_FORMAT)
    if isinstance(column.type, Numeric):
        return column.cast(Text)
    return column


def select_table_json(table_name: str, changes: Subquery) -> ColumnElement[str]:
    model = MODELS_BY_TABLE_NAME[table_name]
    [schema] = get_args(ChangedRecords.model_fields[table_name].annotation)
    columns = [
        format_column(model.__table__.columns[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    record = (
        select(*columns)
        .where(model.shop_id == changes.c.shop_id, model.id == changes.c.id)
        .correlate(changes)
        .subquery()
    )
    return select(func.row_to_json(record.table_valued()).cast(Text)).scalar_subquery()


def select_record_json(changes: Subquery) -> ColumnElement[str]:
    """Select the JSON of the record that each row of `changes` names."""
    branches = [
        (inline_constant(table_name), select_table_json(table_name, changes))
        for table_name in MODELS_BY_TABLE_NAME
    ]
    return case(*branches, value=changes.c.table_name)


def join_records_json(tables: Iterable[TableChanges]) -> str:
    """Return the JSON of a `ChangedRecords`."""
    json_by_table_name = {table.table_name: table.records_json for table in tables}
    members = [
        f'"{key}":[{json_by_table_name.get(table_name, "")}]'
        for table_name, key in KEYS_BY_TABLE_NAME.items()
    ]
    return "{" + ",".join(members) + "}"
