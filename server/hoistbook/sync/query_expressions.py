"""SQL expressions for statements that PostgreSQL prepares once for every shop.

A prepared plan is chosen for the average shop, which can be thousands of times
smaller than the shop that executes it.
"""

from typing import Any, TypeVar

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    literal_column,
    select,
)
from sqlalchemy.orm import aliased
from sqlalchemy.types import TypeEngine

from hoistbook.sync.models import ShopScopedModel

ModelT = TypeVar("ModelT", bound=ShopScopedModel)


def bind_opaque_parameter(name: str, type_: TypeEngine[Any]) -> ColumnElement[Any]:
    """Hide a value from the planner, which would otherwise plan every execution.

    Planning a live update's statements takes several times as long as executing them.
    """
    return select(bindparam(name, type_=type_)).scalar_subquery()


def match_ids(
    model: type[ShopScopedModel], parameter_name: str = "ids"
) -> ColumnElement[bool]:
    """Match the rows named by the bound parameters `shop_id` and `parameter_name`."""
    ids = bindparam(parameter_name, type_=ARRAY(Uuid))
    return (model.shop_id == bindparam("shop_id")) & (model.id == any_(ids))


def build_key_lookup(
    model: type[ModelT], id_column: SQLColumnExpression[Any]
) -> type[ModelT]:
    """Return a join target: the row of the bound `shop_id` that `id_column` names.

    The limit stops the planner from rewriting the lookup as a join that reads all of
    the shop's rows, which it prefers when most shops are small.
    """
    row = (
        select(model)
        .where(model.shop_id == bindparam("shop_id"), model.id == id_column)
        .limit(literal_column("1"))
        .lateral()
    )
    return aliased(model, row, name=model.__name__)
