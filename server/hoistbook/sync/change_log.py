from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from hoistbook.sync.models import Change, SyncedModel


def log_changes(
    session: Session, *, sync_version: int, records: Collection[SyncedModel]
) -> None:
    if not records:
        return
    statement = insert(Change)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Change.shop_id, Change.id],
            set_={"sync_version": statement.excluded.sync_version},
        ),
        [
            {
                "shop_id": record.shop_id,
                "id": record.id,
                "table_name": record.__tablename__,
                "sync_version": sync_version,
            }
            for record in records
        ],
    )


def group_ids_by_table(changes: Iterable[tuple[str, UUID]]) -> dict[str, list[UUID]]:
    ids_by_table_name = defaultdict(list)
    for table_name, record_id in changes:
        ids_by_table_name[table_name].append(record_id)
    return ids_by_table_name
