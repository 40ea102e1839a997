"""Derives each demo job's activity from the records seeded before it."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from dev.seed.records import derive_record_id
from hoistbook.activity.recording import record_activity
from hoistbook.jobs.models import Job
from hoistbook.labour.models import LabourEntry
from hoistbook.members.models import Member
from hoistbook.parts.models import PartLine
from hoistbook.sync.models import SyncedModel
from hoistbook.sync.transaction import ShopTransaction

PRICING_DELAY = timedelta(minutes=4)
CREATE_ACTIONS_BY_TABLE_NAME = {
    "dyno_runs": "dynoRun.create",
    "jobs": "job.create",
    "labour_entries": "labourEntry.start",
    "notes": "note.create",
    "part_lines": "partLine.create",
    "photos": "photo.create",
}


class ActivitySeed(NamedTuple):
    action: str
    actor_id: UUID | None
    changed_at: datetime


def seed_activity(transaction: ShopTransaction) -> None:
    front_desk_id = derive_record_id(transaction.shop_id, Member, "frontDesk")
    for record in transaction.changed_records.values():
        for seed in generate_activity(record, front_desk_id):
            transaction.actor_id = seed.actor_id
            transaction.changed_at = seed.changed_at
            record_activity(transaction, record, seed.action)


def generate_activity(
    record: SyncedModel, front_desk_id: UUID
) -> Iterator[ActivitySeed]:
    if action := CREATE_ACTIONS_BY_TABLE_NAME.get(record.__tablename__):
        yield ActivitySeed(action, record.created_by, record.created_at)
    if isinstance(record, PartLine) and record.unit_price is not None:
        priced_at = record.created_at + PRICING_DELAY
        yield ActivitySeed("partLine.price", front_desk_id, priced_at)
    if isinstance(record, LabourEntry) and record.ended_at:
        yield ActivitySeed("labourEntry.stop", record.member_id, record.ended_at)
    if isinstance(record, Job) and record.completed_at and not record.invoiced_at:
        yield ActivitySeed(
            "job.complete", record.assigned_member_id, record.completed_at
        )
