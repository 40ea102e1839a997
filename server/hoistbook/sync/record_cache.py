from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.sync.change_log import group_ids_by_table
from hoistbook.sync.models import Change, SyncedModel
from hoistbook.sync.records import MODELS_BY_TABLE_NAME

RecordT = TypeVar("RecordT", bound=SyncedModel)


class RecordCache:
    """One transaction's view of a shop's records, including its unflushed inserts."""

    def __init__(self, session: Session, shop_id: UUID):
        self._session = session
        self._shop_id = shop_id
        # None marks an id that no record of any type uses.
        self._records: dict[UUID, SyncedModel | None] = {}

    def preload_records(self, record_ids: Collection[UUID]) -> None:
        """Load records of any type, so that a batch needs no query per mutation."""
        unknown_ids = set(record_ids) - self._records.keys()
        self._records.update(dict.fromkeys(unknown_ids))
        changes = self._session.execute(
            select(Change.table_name, Change.id).where(
                Change.shop_id == self._shop_id, Change.id.in_(unknown_ids)
            )
        )
        for table_name, ids in group_ids_by_table(changes).items():
            model = MODELS_BY_TABLE_NAME[table_name]
            records = self._session.scalars(
                select(model).where(model.shop_id == self._shop_id, model.id.in_(ids))
            )
            self._records.update({record.id: record for record in records})

    def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        if record_id in self._records:
            cached_record = self._records[record_id]
            return cached_record if isinstance(cached_record, model) else None
        record = self._session.get(model, (self._shop_id, record_id))
        if record:
            self._records[record_id] = record
        return record

    def is_id_used(self, record_id: UUID) -> bool:
        if record_id not in self._records:
            self.preload_records([record_id])
        return self._records[record_id] is not None

    def add_record(self, record: SyncedModel) -> None:
        self._session.add(record)
        self._records[record.id] = record
