"""Inserts of any number of rows, whose text does not depend on that number.

SQLAlchemy therefore compiles each of them once, and psycopg prepares it once.
"""

from collections.abc import Collection
from functools import cache, lru_cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Column,
    ColumnDefault,
    Text,
    bindparam,
    cast,
    column,
    func,
    inspect,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from hoistbook.jobs.models import Job
from hoistbook.sync.models import Change, ShopScopedModel

Row = dict[str, Any]
RowsByModel = dict[type[ShopScopedModel], list[Row]]

# A row of these models replaces every column of the existing row with its key.
UPSERTED_MODELS = (Change, Job)


@cache
def list_insert_columns(model: type[ShopScopedModel]) -> list[Column[Any]]:
    return [item for item in inspect(model).columns if item.identity is None]


def build_json_insert(model: type[ShopScopedModel]) -> Insert:
    """Build an insert of a JSON array of objects, bound under the table's name."""
    columns = list_insert_columns(model)
    rows_json = bindparam(model.__tablename__, type_=Text)
    rows = (
        func.json_to_recordset(cast(rows_json, JSON))
        .table_valued(*(column(item.name, item.type) for item in columns))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(columns, select(rows))
    if model not in UPSERTED_MODELS:
        return statement
    return statement.on_conflict_do_update(
        index_elements=[model.shop_id, model.id],
        set_={
            item: statement.excluded[item.name]
            for item in columns
            if not item.primary_key
        },
    )


@lru_cache
def build_combined_insert(models: frozenset[type[ShopScopedModel]]) -> Insert:
    """Attach all but one insert as a CTE, so that they share a round trip."""
    first_insert, *other_inserts = map(build_json_insert, models)
    return first_insert.add_cte(*(statement.cte() for statement in other_inserts))


def insert_rows(session: Session, rows_by_model: RowsByModel) -> None:
    """Insert each table's rows in order, in one statement. Omitted columns are null."""
    models = frozenset(model for model, rows in rows_by_model.items() if rows)
    if not models:
        return
    parameters = {
        model.__tablename__: to_json(rows_by_model[model]).decode() for model in models
    }
    session.connection().execute(build_combined_insert(models), parameters)


def convert_new_instances_to_rows(
    model: type[ShopScopedModel], instances: Collection[ShopScopedModel]
) -> list[Row]:
    """Also give `instances` their column defaults, as a flush would."""
    columns = list_insert_columns(model)
    # ORM attribute access is too slow for a large batch.
    attribute_dicts = [vars(instance) for instance in instances]
    for item in columns:
        if isinstance(item.default, ColumnDefault):
            for attributes in attribute_dicts:
                attributes.setdefault(item.name, item.default.arg)
    names = [item.name for item in columns]
    return [{name: row.get(name) for name in names} for row in attribute_dicts]


def convert_stored_instance_to_row(instance: ShopScopedModel) -> Row:
    """Read through the ORM, so that an unloaded column is loaded instead of nulled."""
    columns = list_insert_columns(type(instance))
    return {item.name: getattr(instance, item.name) for item in columns}
