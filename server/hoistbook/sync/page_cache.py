from dataclasses import dataclass
from threading import Lock
from uuid import UUID

from hoistbook.sync.change_page import ChangePage

MAX_PAGE_COUNT = 200


@dataclass(frozen=True)
class PageKey:
    """Names the changes of one write transaction."""

    shop_id: UUID
    epoch: UUID
    sync_version: int


class PageCache:
    """The pages of this process's most recent pushes.

    A pull uses a page only while the database still has that page's epoch and sync
    version, so no write needs to invalidate one.
    """

    def __init__(self) -> None:
        self._pages: dict[PageKey, ChangePage] = {}
        self._lock = Lock()

    def find_page(self, key: PageKey) -> ChangePage | None:
        return self._pages.get(key)

    def add_page(self, key: PageKey, page: ChangePage) -> None:
        with self._lock:
            self._pages[key] = page
            if len(self._pages) > MAX_PAGE_COUNT:
                oldest_key = next(iter(self._pages))
                del self._pages[oldest_key]
