"""The only way to write synced records."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.models import Job, JobLine
from hoistbook.live_updates.service import publish_changes
from hoistbook.members.models import Member, MemberStatus
from hoistbook.schemas import format_timestamp
from hoistbook.shops.models import Shop
from hoistbook.sync.bulk_statements import Row, insert_rows
from hoistbook.sync.change_log import build_change_rows
from hoistbook.sync.models import Change, MutationReceipt, SyncCounter, SyncedModel
from hoistbook.sync.record_cache import RecordCache
from hoistbook.worker.scans import Scan, request_scan

RecordT = TypeVar("RecordT", bound=SyncedModel)

COUNTER_INCREMENT = (
    update(SyncCounter)
    .values(sync_version=SyncCounter.sync_version + 1)
    .returning(SyncCounter.sync_version)
)
SHOP_LOCK = COUNTER_INCREMENT.where(SyncCounter.shop_id == bindparam("locked_shop_id"))


class ShopTransaction:
    """Reads and writes one shop's records while holding that shop's lock.

    One transaction spans many mutations and has no savepoints, so a service must
    raise any `ApiError` before its first write.
    """

    def __init__(
        self,
        session: Session,
        *,
        shop_id: UUID,
        actor_id: UUID | None,
        sync_version: int,
        now: datetime,
    ):
        self.session = session
        self.shop_id = shop_id
        self.actor_id = actor_id
        self.sync_version = sync_version
        self.now = now
        # When the actor made the current change. A push sets it for each mutation.
        self.changed_at = now
        self.cache = RecordCache(session, shop_id)
        self.changed_records: dict[UUID, SyncedModel] = {}
        self.new_receipts: dict[UUID, Row] = {}
        self.scans_after_commit: set[Scan] = set()

    def get_shop(self) -> Shop:
        return self.get_record(Shop, self.shop_id)

    def get_actor(self) -> Member:
        """Return the member who is making the change."""
        actor = self.cache.find_record(Member, self.actor_id) if self.actor_id else None
        if actor is None or actor.status != MemberStatus.ACTIVE:
            message = f"actor_id={self.actor_id} is not an active member"
            raise ApiError(ErrorCode.NOT_A_MEMBER, message)
        return actor

    def get_record(
        self, model: type[RecordT], record_id: UUID, *, include_deleted: bool = False
    ) -> RecordT:
        record = self.cache.find_record(model, record_id)
        if record is None:
            message = f"{model.__name__} id={record_id} does not exist in this shop"
            raise ApiError(ErrorCode.NOT_FOUND, message)
        if record.deleted_at and not include_deleted:
            message = f"{model.__name__} id={record_id} is deleted"
            raise ApiError(ErrorCode.RECORD_DELETED, message)
        return record

    def add_record(self, record: SyncedModel) -> None:
        """Insert `record`, which has its `id` and its feature's own fields set."""
        if self.cache.is_id_used(record.id):
            raise ApiError(ErrorCode.ALREADY_EXISTS, f"id={record.id} is already used")
        record.shop_id = self.shop_id
        record.created_at = record.updated_at = self.changed_at
        record.created_by = self.actor_id
        record.field_timestamps = {}
        self.cache.add_record(record)
        self.mark_changed(record)

    def patch_record(self, record: SyncedModel, fields: Mapping[str, object]) -> None:
        """Set each field that has no later edit. The later arrival wins a tie."""
        timestamp = format_timestamp(self.changed_at)
        field_names = [
            name
            for name in fields
            if record.field_timestamps.get(name, "") <= timestamp
        ]
        if not field_names:
            return
        for name in field_names:
            setattr(record, name, fields[name])
        new_timestamps = dict.fromkeys(field_names, timestamp)
        record.field_timestamps = record.field_timestamps | new_timestamps
        self.mark_changed(record)

    def delete_record(self, record: SyncedModel) -> None:
        record.deleted_at = record.deleted_at or self.changed_at
        self.mark_changed(record)

    def restore_record(self, record: SyncedModel) -> None:
        record.deleted_at = None
        self.mark_changed(record)

    def mark_changed(self, record: SyncedModel) -> None:
        """Include `record` in devices' next pull. A line also changes its job."""
        record.updated_at = max(record.updated_at, self.changed_at)
        record.updated_by = self.actor_id
        self.changed_records[record.id] = record
        if isinstance(record, Job):
            record.version += 1
        if isinstance(record, JobLine):
            self.mark_changed(self.get_record(Job, record.job_id, include_deleted=True))

    def flush_changes(self) -> None:
        """Write the records, receipts and change log. No change may follow it."""
        rows_by_model = self.cache.take_unflushed_rows()
        self.session.flush()
        rows_by_model[MutationReceipt] = list(self.new_receipts.values())
        rows_by_model[Change] = build_change_rows(
            self.changed_records.values(), self.sync_version
        )
        insert_rows(self.session, rows_by_model)


def increment_sync_version(session: Session, shop_id: UUID) -> int:
    """Take the shop's row lock, which makes sync versions commit in order."""
    parameters = {"locked_shop_id": shop_id}
    sync_version = session.connection().scalar(SHOP_LOCK, parameters)
    if sync_version is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"shop_id={shop_id} does not exist")
    return sync_version


def commit_shop_transaction(
    context: ServerContext, transaction: ShopTransaction
) -> None:
    transaction.flush_changes()
    transaction.session.commit()
    publish_changes(
        context.adapters.event_publisher,
        shop_id=transaction.shop_id,
        sync_version=transaction.sync_version,
        records=transaction.changed_records.values(),
    )
    for scan in transaction.scans_after_commit:
        request_scan(context, scan)


@contextmanager
def open_shop_transaction(
    context: ServerContext,
    *,
    shop_id: UUID,
    actor_id: UUID | None,
    is_new_shop: bool = False,
) -> Iterator[ShopTransaction]:
    """Lock the shop, commit on success, then publish the changes.

    `actor_id` is a member id, or None for a change that the server makes itself.
    Make no network call inside the block: all of the shop's writes wait for it.
    """
    with context.session_factory() as session:
        if is_new_shop:
            session.add(SyncCounter(shop_id=shop_id))
            session.flush()
        transaction = ShopTransaction(
            session,
            shop_id=shop_id,
            actor_id=actor_id,
            sync_version=increment_sync_version(session, shop_id),
            now=context.adapters.clock(),
        )
        yield transaction
        commit_shop_transaction(context, transaction)
