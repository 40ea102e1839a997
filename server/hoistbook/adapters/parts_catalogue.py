from dataclasses import dataclass, field
from decimal import Decimal
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class CatalogueConnection:
    base_url: str
    api_key: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class CataloguePart:
    id: str
    name: str
    part_no: str | None
    stock_qty: Decimal | None


@dataclass(frozen=True, kw_only=True)
class CataloguePage:
    parts: list[CataloguePart]
    total_count: int


class PartsCatalogue(Protocol):
    async def search_parts(
        self, connection: CatalogueConnection, *, query: str, limit: int
    ) -> CataloguePage:
        """Return the active parts that match `query`; an empty query matches all.

        Raise an `ApiError` with a `catalogue_*` code on any failure.
        """
        ...
