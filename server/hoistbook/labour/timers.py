"""A timer ends at its earliest stop or at its member's next start, if that is earlier.

An end time only ever moves earlier, so any arrival order gives the same result.
Timer times are never clamped, because that would change a duration.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select, tuple_

from hoistbook.jobs.guards import get_editable_job
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.labour.minutes import calculate_labour_minutes
from hoistbook.labour.models import LabourEntry, LabourSource
from hoistbook.labour.schemas import TimerStartFields
from hoistbook.sync.transaction import ShopTransaction

# `created_at` is clamped to server time, so a later start than this is clock skew.
MAX_START_SKEW = timedelta(minutes=5)


def start_timer(
    transaction: ShopTransaction, entry_id: UUID, fields: TimerStartFields
) -> None:
    get_editable_job(transaction, fields.job_id)
    timer = LabourEntry(
        id=entry_id,
        member_id=transaction.actor_id,
        source=LabourSource.TIMER,
        minutes=0,
        **fields.dump_fields(),
    )
    transaction.add_record(timer)
    # A clock correction can date the mutation before the start. `estimate_start`
    # would then mistake a start in the past for a future-dated one.
    clamped_start = min(timer.started_at, transaction.now)
    timer.created_at = timer.updated_at = max(timer.created_at, clamped_start)
    for adjacent_timer in filter(None, find_adjacent_timers(transaction, timer)):
        earlier, later = sorted(
            [timer, adjacent_timer],
            key=lambda entry: (estimate_start(entry), entry.started_at, entry.id),
        )
        duration = estimate_start(later) - estimate_start(earlier)
        end_timer(transaction, earlier, earlier.started_at + duration)


def estimate_start(timer: LabourEntry) -> datetime:
    """Return the start in server time, even if a fast clock dated it in the future."""
    is_future_dated = timer.started_at > timer.created_at + MAX_START_SKEW
    return timer.created_at if is_future_dated else timer.started_at


def end_timer(
    transaction: ShopTransaction, entry: LabourEntry, ended_at: datetime
) -> None:
    """End `entry`, unless it ended earlier or is locked, manual or corrected."""
    job = transaction.get_record(Job, entry.job_id, include_deleted=True)
    if entry.source != LabourSource.TIMER or job.status == JobStatus.INVOICED:
        return
    if entry.ended_at and entry.ended_at <= ended_at:
        return
    entry.ended_at = max(ended_at, entry.started_at)
    entry.minutes = calculate_labour_minutes(entry.started_at, entry.ended_at)
    transaction.mark_changed(entry)


def find_adjacent_timers(
    transaction: ShopTransaction, timer: LabourEntry
) -> tuple[LabourEntry | None, LabourEntry | None]:
    """Return the timers that the member started just before and just after `timer`."""
    member_timers = (
        select(LabourEntry)
        .where(
            LabourEntry.shop_id == transaction.shop_id,
            LabourEntry.member_id == timer.member_id,
            LabourEntry.source != LabourSource.MANUAL,
            # An ended, future-dated timer would sort among timers that followed it.
            or_(
                LabourEntry.ended_at.is_(None),
                LabourEntry.started_at <= LabourEntry.created_at + MAX_START_SKEW,
            ),
        )
        .limit(1)
    )
    # The id breaks a tie between equal start times.
    sort_key = tuple_(LabourEntry.started_at, LabourEntry.id)
    earlier_timers = member_timers.where(sort_key < (timer.started_at, timer.id))
    later_timers = member_timers.where(sort_key > (timer.started_at, timer.id))
    return (
        transaction.session.scalar(
            earlier_timers.order_by(
                LabourEntry.started_at.desc(), LabourEntry.id.desc()
            )
        ),
        transaction.session.scalar(
            later_timers.order_by(LabourEntry.started_at, LabourEntry.id)
        ),
    )


def list_running_timers(
    transaction: ShopTransaction, job_id: UUID
) -> Sequence[LabourEntry]:
    return transaction.session.scalars(
        select(LabourEntry).where(
            LabourEntry.shop_id == transaction.shop_id,
            LabourEntry.job_id == job_id,
            LabourEntry.ended_at.is_(None),
        )
    ).all()
