from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class TableChanges:
    table_name: str
    # Comma-separated JSON objects.
    records_json: str
    record_count: int
    last_sync_version: int
    last_record_id: UUID


@dataclass(frozen=True)
class ChangePage:
    """Consecutive changes, from one snapshot in which the shop had `sync_version`."""

    sync_version: int
    tables: list[TableChanges]

    def count_records(self) -> int:
        return sum(table.record_count for table in self.tables)
