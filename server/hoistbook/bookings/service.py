from uuid import UUID

from hoistbook.bookings.models import Booking
from hoistbook.bookings.recurrence import derive_occurrence_id
from hoistbook.bookings.schemas import (
    BookingMutation,
    BookingPatch,
    CreateBooking,
    CreateBookingJob,
    DeleteBooking,
    DetachBooking,
    DetachedBookingFields,
    LinkBookingToJob,
    OccurrenceFields,
    RestoreBooking,
    UpdateBooking,
)
from hoistbook.customers.models import Customer
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.models import Job
from hoistbook.jobs.schemas import JobFields
from hoistbook.jobs.service import create_job
from hoistbook.members.models import Member, Role
from hoistbook.members.permissions import require_role
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sms.claims import copy_claim_to_series
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


def apply_booking_mutation(
    transaction: ShopTransaction, mutation: BookingMutation
) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    require_pro_plan(transaction.get_shop())
    record_id = mutation.record_id
    match mutation:
        case CreateBooking():
            create_booking(transaction, record_id, mutation.fields)
            copy_claim_to_series(
                transaction, record_id, mutation.replaced_occurrence_id
            )
        case DetachBooking():
            detach_occurrence(transaction, record_id, mutation.fields)
        case UpdateBooking():
            update_booking(transaction, record_id, mutation.fields)
            copy_claim_to_series(
                transaction, record_id, replaced_occurrence_id=record_id
            )
        case DeleteBooking():
            booking = transaction.get_record(Booking, record_id, include_deleted=True)
            transaction.delete_record(booking)
        case RestoreBooking():
            booking = transaction.get_record(Booking, record_id, include_deleted=True)
            transaction.restore_record(booking)
        case LinkBookingToJob():
            link_booking_to_job(transaction, record_id, mutation.fields.job_id)
        case CreateBookingJob():
            create_booking_job(transaction, record_id, mutation.fields)


def validate_references(
    transaction: ShopTransaction, fields: OccurrenceFields | BookingPatch
) -> None:
    if isinstance(fields.vehicle_id, UUID):
        transaction.get_record(Vehicle, fields.vehicle_id)
    if isinstance(fields.customer_id, UUID):
        transaction.get_record(Customer, fields.customer_id)
    if isinstance(fields.member_id, UUID):
        transaction.get_record(Member, fields.member_id)


def create_booking(
    transaction: ShopTransaction, booking_id: UUID, fields: OccurrenceFields
) -> None:
    validate_references(transaction, fields)
    transaction.add_record(Booking(id=booking_id, **fields.dump_fields()))


def detach_occurrence(
    transaction: ShopTransaction, booking_id: UUID, fields: DetachedBookingFields
) -> None:
    """Insert the occurrence's own record. Idempotent, so that devices converge."""
    expected_id = derive_occurrence_id(fields.series_id, fields.original_date)
    if booking_id != expected_id:
        message = f"record_id={booking_id}; expected the derived id {expected_id}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    # An occurrence edited offline outlives the deletion of its series.
    transaction.get_record(Booking, fields.series_id, include_deleted=True)
    if transaction.cache.find_record(Booking, booking_id) is None:
        create_booking(transaction, booking_id, fields)


def update_booking(
    transaction: ShopTransaction, booking_id: UUID, patch: BookingPatch
) -> None:
    booking = transaction.get_record(Booking, booking_id)
    if isinstance(patch.recurrence_rule, str) and (booking.series_id or booking.job_id):
        message = f"booking_id={booking_id} has a series_id or job_id and cannot recur"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    validate_references(transaction, patch)
    transaction.patch_record(booking, patch.dump_fields())


def create_booking_job(
    transaction: ShopTransaction, job_id: UUID, fields: JobFields
) -> None:
    """Idempotent, because every device derives the same `job_id` from a booking."""
    if transaction.cache.find_record(Job, job_id) is None:
        create_job(transaction, job_id, fields)


def link_booking_to_job(
    transaction: ShopTransaction, booking_id: UUID, job_id: UUID
) -> None:
    """Link the booking to the job, whose vehicle and customer it adopts."""
    booking = transaction.get_record(Booking, booking_id, include_deleted=True)
    if booking.recurrence_rule:
        message = f"booking_id={booking_id} is a series; expected one occurrence"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    job = transaction.get_record(Job, job_id)
    transaction.patch_record(
        booking,
        {
            "job_id": job.id,
            "vehicle_id": job.vehicle_id,
            "customer_id": job.customer_id,
        },
    )
