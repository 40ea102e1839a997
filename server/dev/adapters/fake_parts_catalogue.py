from decimal import Decimal

from hoistbook.adapters.parts_catalogue import (
    CatalogueConnection,
    CataloguePage,
    CataloguePart,
)
from hoistbook.errors import ApiError, ErrorCode

PARTS = [
    CataloguePart(id=part_no, name=name, part_no=part_no, stock_qty=Decimal(stock_qty))
    for name, part_no, stock_qty in [
        ("Air filter", "AF-2290", "11"),
        ("Battery, 70 Ah", "BT-7012", "3"),
        ("Brake caliper, front left", "BC-5521", "0"),
        ("Brake cleaner, 500 ml", "BC-0500", "24"),
        ("Brake fluid DOT 5.1, 500 ml", "BF-5150", "8"),
        ("Cabin filter", "CF-3307", "7"),
        ("Engine oil 5W-30, per litre", "EO-0530", "142.5"),
        ("Front brake pad set", "BP-1739", "6"),
        ("Headlamp bulb H7", "HB-0007", "18"),
        ("Oil filter", "OF-1182", "32"),
        ("Rear brake pad set", "BP-1740", "4"),
        ("Rear brake shoe set", "BS-0880", "2"),
        ("Timing belt kit", "TB-9034", "1"),
        ("Wheel bearing, front", "WB-4410", "2"),
        ("Wiper blade, 450 mm", "WI-0450", "0"),
        ("Wiper blade, 600 mm", "WI-0600", "9"),
    ]
]


def matches_query(part: CataloguePart, query: str) -> bool:
    text = f"{part.name} {part.part_no}".casefold()
    return all(term in text for term in query.casefold().split())


class FakePartsCatalogue:
    """Makes no request. "wrong" in the key, or "offline" in the URL, makes it fail."""

    async def search_parts(
        self, connection: CatalogueConnection, *, query: str, limit: int
    ) -> CataloguePage:
        if "offline" in connection.base_url:
            raise ApiError(ErrorCode.CATALOGUE_UNAVAILABLE, "Simulated timeout")
        if "wrong" in connection.api_key:
            raise ApiError(ErrorCode.CATALOGUE_KEY_INVALID, "Simulated status 401")
        parts = [part for part in PARTS if matches_query(part, query)]
        return CataloguePage(parts=parts[:limit], total_count=len(parts))
