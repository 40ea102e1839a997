from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, bindparam, event, func, select, true
from sqlalchemy.orm import ORMExecuteState, Session

from hoistbook.jobs.models import Job, JobLine
from hoistbook.sync.bulk_statements import (
    RowsByModel,
    convert_new_instances_to_rows,
    convert_stored_instance_to_row,
)
from hoistbook.sync.change_log import group_ids_by_table
from hoistbook.sync.models import Change, SyncedModel
from hoistbook.sync.query_expressions import build_key_lookup, match_ids
from hoistbook.sync.records import MODELS_BY_TABLE_NAME

RecordT = TypeVar("RecordT", bound=SyncedModel)


def select_records_by_id(model: type[SyncedModel]) -> Select[SyncedModel]:
    ids = bindparam("ids", type_=ARRAY(Uuid))
    id_rows = func.unnest(ids).table_valued("id").render_derived()
    record = build_key_lookup(model, id_rows.c.id)
    return select(record).join_from(id_rows, record, true())


TABLE_NAMES_QUERY = select(Change.table_name, Change.id).where(match_ids(Change))
QUERIES_BY_TABLE_NAME = {
    table_name: select_records_by_id(model)
    for table_name, model in MODELS_BY_TABLE_NAME.items()
}


class RecordCache:
    """One transaction's view of a shop's records, including its unflushed inserts.

    New records stay out of the session, whose flush is slow for a large batch,
    unless the session is about to execute a statement that might need to see them.
    """

    def __init__(self, session: Session, shop_id: UUID):
        self._session = session
        self._shop_id = shop_id
        # None marks an id that no record of any type uses.
        self._records: dict[UUID, SyncedModel | None] = {}
        self._new_records = defaultdict[type[SyncedModel], list[SyncedModel]](list)
        event.listen(session, "do_orm_execute", self._move_new_records_to_session)

    def preload_records(self, record_ids: Collection[UUID]) -> None:
        """Load records and their jobs, so that a batch needs no query per mutation."""
        unknown_ids = list(set(record_ids) - self._records.keys())
        if not unknown_ids:
            return
        changes = self._session.connection().execute(
            TABLE_NAMES_QUERY, {"shop_id": self._shop_id, "ids": unknown_ids}
        )
        self.complete_preload(unknown_ids, changes=changes, loaded_records=[])

    def complete_preload(
        self,
        record_ids: Collection[UUID],
        *,
        changes: Iterable[tuple[str, UUID]],
        loaded_records: Collection[SyncedModel],
    ) -> None:
        """Cache `loaded_records`, then load the rest of `record_ids` and their jobs.

        `changes` has the table name and id of each of `record_ids` that exists.
        """
        records = {record.id: record for record in loaded_records}
        unloaded_changes = [
            (table_name, record_id)
            for table_name, record_id in changes
            if record_id not in records
        ]
        for table_name, ids in group_ids_by_table(unloaded_changes).items():
            query = QUERIES_BY_TABLE_NAME[table_name]
            parameters = {"shop_id": self._shop_id, "ids": ids}
            for record in self._session.scalars(query, parameters):
                records[record.id] = record
        self._records.update(dict.fromkeys(record_ids) | records)
        self.preload_records(
            [line.job_id for line in records.values() if isinstance(line, JobLine)]
        )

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
        self._new_records[type(record)].append(record)
        self._records[record.id] = record

    def take_unflushed_rows(self) -> RowsByModel:
        """Return the new records and changed jobs, which the caller must then write.

        Every change of a line also changes its job. Taking jobs out of the session's
        flush lets them share a statement with the new lines.
        """
        changed_jobs = [item for item in self._session.dirty if isinstance(item, Job)]
        job_rows = [convert_stored_instance_to_row(job) for job in changed_jobs]
        for job in changed_jobs:
            self._session.expunge(job)
        rows_by_model: RowsByModel = {
            model: convert_new_instances_to_rows(model, records)
            for model, records in self._new_records.items()
        }
        rows_by_model.setdefault(Job, []).extend(job_rows)
        return rows_by_model

    def _move_new_records_to_session(self, _: ORMExecuteState) -> None:
        for records in self._new_records.values():
            self._session.add_all(records)
        self._new_records.clear()
