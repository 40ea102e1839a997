"""Statements for any number of rows, whose text does not depend on that number.

SQLAlchemy therefore compiles each of them once, and psycopg prepares it once.
"""

from collections.abc import Collection
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    Column,
    ColumnDefault,
    ColumnElement,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    inspect,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from hoistbook.sync.models import ShopScopedModel

Row = dict[str, Any]


def match_ids(model: type[ShopScopedModel]) -> ColumnElement[bool]:
    """Match the rows named by the bound parameters `shop_id` and `ids`."""
    ids = bindparam("ids", type_=ARRAY(Uuid))
    return (model.shop_id == bindparam("shop_id")) & (model.id == any_(ids))


@cache
def list_insert_columns(model: type[ShopScopedModel]) -> list[Column[Any]]:
    return [item for item in inspect(model).columns if item.identity is None]


@cache
def build_json_insert(model: type[ShopScopedModel]) -> Insert:
    """Build an insert of the bound parameter `rows`, a JSON array of objects."""
    columns = list_insert_columns(model)
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in columns))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(columns, select(rows))


def insert_rows(
    session: Session, model: type[ShopScopedModel], rows: list[Row]
) -> None:
    """Insert `rows` in order. A column that a row omits is null."""
    if rows:
        parameters = {"rows": to_json(rows).decode()}
        session.connection().execute(build_json_insert(model), parameters)


def insert_instances(
    session: Session,
    model: type[ShopScopedModel],
    instances: Collection[ShopScopedModel],
) -> None:
    """Insert `instances` in order, without adding them to `session`."""
    columns = list_insert_columns(model)
    attribute_dicts = [vars(instance) for instance in instances]
    for item in columns:
        if isinstance(item.default, ColumnDefault):
            for attributes in attribute_dicts:
                attributes.setdefault(item.name, item.default.arg)
    names = [item.name for item in columns]
    rows = [{name: row.get(name) for name in names} for row in attribute_dicts]
    insert_rows(session, model, rows)
