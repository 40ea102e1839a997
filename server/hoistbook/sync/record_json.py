"""Has PostgreSQL serialise pulled records, which costs Python nothing for each row.

The record schemas decide the keys. Each field must be a column of the same name,
and a JSONB column is sent as it is stored.
"""

from collections.abc import Mapping
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Numeric, Select, Text, func, select
from sqlalchemy.engine import Connection

from hoistbook.sync.bulk_statements import match_ids
from hoistbook.sync.records import MODELS_BY_TABLE_NAME, ChangedRecords

# The format of `format_timestamp`. Every connection's time zone is UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column, TIMESTAMP_FORMAT)
    if isinstance(column.type, Numeric):
        return column.cast(Text)
    return column


def build_json_query(table_name: str) -> Select[str | None]:
    """Select the records that `match_ids` names, as comma-separated JSON objects."""
    model = MODELS_BY_TABLE_NAME[table_name]
    [schema] = get_args(ChangedRecords.model_fields[table_name].annotation)
    columns = [
        format_column(model.__table__.columns[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    records = select(*columns).where(match_ids(model)).subquery()
    record_json = func.row_to_json(records.table_valued()).cast(Text)
    return select(func.string_agg(record_json, ","))


QUERIES_BY_TABLE_NAME = {name: build_json_query(name) for name in MODELS_BY_TABLE_NAME}


def load_records_json(
    connection: Connection, shop_id: UUID, ids_by_table_name: Mapping[str, list[UUID]]
) -> str:
    """Return the JSON of a `ChangedRecords`."""
    members = []
    for table_name, field in ChangedRecords.model_fields.items():
        records_json = None
        if ids := ids_by_table_name.get(table_name):
            query = QUERIES_BY_TABLE_NAME[table_name]
            records_json = connection.scalar(query, {"shop_id": shop_id, "ids": ids})
        members.append(f'"{field.alias}":[{records_json or ""}]')
    return "{" + ",".join(members) + "}"
