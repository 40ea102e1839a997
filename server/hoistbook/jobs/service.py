from uuid import UUID

from hoistbook.customers.models import Customer
from hoistbook.jobs.guards import get_editable_job
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.jobs.schemas import (
    CompleteJob,
    CreateJob,
    DeleteJob,
    JobFields,
    JobMutation,
    JobPatch,
    ReopenJob,
    UpdateJob,
)
from hoistbook.labour.timers import end_timer, list_running_timers
from hoistbook.members.models import Member, Role
from hoistbook.members.permissions import require_role
from hoistbook.notifications.service import notify_job_assigned, notify_job_completed
from hoistbook.shops.plan_limits import require_job_capacity
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle
from hoistbook.vehicles.service import record_odometer_reading


def apply_job_mutation(transaction: ShopTransaction, mutation: JobMutation) -> None:
    match mutation:
        case CreateJob():
            create_job(transaction, mutation.record_id, mutation.fields)
        case UpdateJob():
            update_job(transaction, mutation.record_id, mutation.fields)
        case CompleteJob():
            complete_job(transaction, mutation.record_id)
        case ReopenJob():
            reopen_job(transaction, mutation.record_id)
        case DeleteJob():
            delete_job(transaction, mutation.record_id)


def create_job(transaction: ShopTransaction, job_id: UUID, fields: JobFields) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    transaction.get_record(Vehicle, fields.vehicle_id)
    transaction.get_record(Customer, fields.customer_id)
    if fields.assigned_member_id:
        transaction.get_record(Member, fields.assigned_member_id)
    require_job_capacity(transaction)
    job = Job(id=job_id, status=JobStatus.OPEN, version=0, **fields.dump_fields())
    transaction.add_record(job)
    copy_odometer_to_vehicle(transaction, job, replaced_reading=None)
    notify_job_assigned(transaction, job)


def update_job(transaction: ShopTransaction, job_id: UUID, patch: JobPatch) -> None:
    job = get_editable_job(transaction, job_id)
    if isinstance(patch.assigned_member_id, UUID):
        transaction.get_record(Member, patch.assigned_member_id)
    replaced_reading = job.odometer
    previous_assignee_id = job.assigned_member_id
    transaction.patch_record(job, patch.dump_fields())
    copy_odometer_to_vehicle(transaction, job, replaced_reading=replaced_reading)
    if job.assigned_member_id != previous_assignee_id:
        notify_job_assigned(transaction, job)


def copy_odometer_to_vehicle(
    transaction: ShopTransaction, job: Job, *, replaced_reading: int | None
) -> None:
    if job.odometer is not None and job.odometer != replaced_reading:
        record_odometer_reading(
            transaction,
            vehicle_id=job.vehicle_id,
            reading=job.odometer,
            replaced_reading=replaced_reading,
        )


def complete_job(transaction: ShopTransaction, job_id: UUID) -> None:
    """Complete the job and stop its timers, unless it has a later status change."""
    job = get_editable_job(transaction, job_id)
    was_open = job.status == JobStatus.OPEN
    completed_at = transaction.changed_at
    transaction.patch_record(
        job, {"status": JobStatus.COMPLETE, "completed_at": completed_at}
    )
    if job.status != JobStatus.COMPLETE:
        return
    for timer in list_running_timers(transaction, job_id):
        # A timer started after an offline completion is later work, and keeps running.
        if timer.started_at <= completed_at:
            end_timer(transaction, timer, completed_at)
    if was_open:
        notify_job_completed(transaction, job)


def reopen_job(transaction: ShopTransaction, job_id: UUID) -> None:
    job = get_editable_job(transaction, job_id)
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    transaction.patch_record(job, {"status": JobStatus.OPEN, "completed_at": None})


def delete_job(transaction: ShopTransaction, job_id: UUID) -> None:
    job = get_editable_job(transaction, job_id)
    require_role(transaction.get_actor().role, Role.ADMIN)
    for timer in list_running_timers(transaction, job_id):
        end_timer(transaction, timer, transaction.now)
    transaction.delete_record(job)
