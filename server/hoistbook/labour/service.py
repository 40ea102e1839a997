from datetime import timedelta
from uuid import UUID

from pydantic import MISSING

from hoistbook.jobs.guards import get_editable_job, get_editable_line
from hoistbook.labour.models import LabourEntry, LabourSource
from hoistbook.labour.schemas import (
    CreateLabourEntry,
    DeleteLabourEntry,
    LabourEntryFields,
    LabourEntryMutation,
    LabourEntryPatch,
    RestoreLabourEntry,
    StartTimer,
    StopTimer,
    UpdateLabourEntry,
)
from hoistbook.labour.timers import end_timer, start_timer
from hoistbook.members.models import Member, Role
from hoistbook.members.permissions import require_role
from hoistbook.sync.transaction import ShopTransaction


def apply_labour_entry_mutation(
    transaction: ShopTransaction, mutation: LabourEntryMutation
) -> None:
    entry_id = mutation.record_id
    match mutation:
        case CreateLabourEntry():
            create_manual_entry(transaction, entry_id, mutation.fields)
        case UpdateLabourEntry():
            update_entry(transaction, entry_id, mutation.fields)
        case StartTimer():
            start_timer(transaction, entry_id, mutation.fields)
        case StopTimer():
            entry = get_permitted_entry(transaction, entry_id, include_deleted=True)
            end_timer(transaction, entry, mutation.fields.ended_at)
        case DeleteLabourEntry():
            delete_entry(transaction, entry_id)
        case RestoreLabourEntry():
            entry = get_permitted_entry(transaction, entry_id, include_deleted=True)
            transaction.restore_record(entry)


def create_manual_entry(
    transaction: ShopTransaction, entry_id: UUID, fields: LabourEntryFields
) -> None:
    get_editable_job(transaction, fields.job_id)
    require_own_time_or_front_desk(transaction, fields.member_id)
    transaction.get_record(Member, fields.member_id)
    transaction.add_record(
        LabourEntry(
            id=entry_id,
            source=LabourSource.MANUAL,
            ended_at=fields.started_at + timedelta(minutes=fields.minutes),
            **fields.dump_fields(),
        )
    )


def update_entry(
    transaction: ShopTransaction, entry_id: UUID, patch: LabourEntryPatch
) -> None:
    """Apply `patch`. Setting `minutes` fixes the entry's time, and stops its timer."""
    entry = get_permitted_entry(transaction, entry_id)
    transaction.patch_record(entry, patch.dump_fields())
    if patch.minutes is not MISSING:
        entry.ended_at = entry.started_at + timedelta(minutes=entry.minutes)
        if entry.source == LabourSource.TIMER:
            entry.source = LabourSource.CORRECTED


def delete_entry(transaction: ShopTransaction, entry_id: UUID) -> None:
    entry = get_permitted_entry(transaction, entry_id, include_deleted=True)
    # Ending it first means that a restore cannot produce a second running timer.
    if entry.ended_at is None:
        end_timer(transaction, entry, transaction.changed_at)
    transaction.delete_record(entry)


def get_permitted_entry(
    transaction: ShopTransaction, entry_id: UUID, *, include_deleted: bool = False
) -> LabourEntry:
    entry = get_editable_line(
        transaction, LabourEntry, entry_id, include_deleted=include_deleted
    )
    require_own_time_or_front_desk(transaction, entry.member_id)
    return entry


def require_own_time_or_front_desk(
    transaction: ShopTransaction, member_id: UUID
) -> None:
    actor = transaction.get_actor()
    if member_id != actor.id:
        require_role(actor.role, Role.FRONT_DESK)
