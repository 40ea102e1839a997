from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import Session

from hoistbook.sync.bulk_statements import build_json_insert
from hoistbook.sync.models import Change, SyncedModel

CHANGE_INSERT = build_json_insert(Change)
CHANGE_UPSERT = CHANGE_INSERT.on_conflict_do_update(
    index_elements=[Change.shop_id, Change.id],
    set_={"sync_version": CHANGE_INSERT.excluded.sync_version},
)


def log_changes(
    session: Session, *, sync_version: int, records: Collection[SyncedModel]
) -> None:
    if not records:
        return
    rows = [
        {
            "shop_id": record.shop_id,
            "id": record.id,
            "table_name": record.__tablename__,
            "sync_version": sync_version,
        }
        for record in records
    ]
    session.connection().execute(CHANGE_UPSERT, {"rows": to_json(rows).decode()})


def group_ids_by_table(changes: Iterable[tuple[str, UUID]]) -> dict[str, list[UUID]]:
    ids_by_table_name = defaultdict(list)
    for table_name, record_id in changes:
        ids_by_table_name[table_name].append(record_id)
    return ids_by_table_name
