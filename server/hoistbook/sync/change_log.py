from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from hoistbook.sync.bulk_statements import Row
from hoistbook.sync.models import SyncedModel


def build_change_rows(records: Iterable[SyncedModel], sync_version: int) -> list[Row]:
    return [
        {
            "shop_id": record.shop_id,
            "id": record.id,
            "table_name": record.__tablename__,
            "sync_version": sync_version,
        }
        for record in records
    ]


def group_ids_by_table(changes: Iterable[tuple[str, UUID]]) -> dict[str, list[UUID]]:
    ids_by_table_name = defaultdict(list)
    for table_name, record_id in changes:
        ids_by_table_name[table_name].append(record_id)
    return ids_by_table_name
