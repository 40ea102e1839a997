"""A claim records that an occurrence has its reminder."""

from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from hoistbook.bookings.models import Booking
from hoistbook.bookings.recurrence import derive_occurrence_id
from hoistbook.sms.models import BookingReminder
from hoistbook.sync.transaction import ShopTransaction


def find_claim(
    transaction: ShopTransaction, occurrence_id: UUID
) -> BookingReminder | None:
    return transaction.session.scalar(
        select(BookingReminder).filter_by(
            shop_id=transaction.shop_id, occurrence_id=occurrence_id
        )
    )


def copy_claim_to_series(
    transaction: ShopTransaction, booking_id: UUID, replaced_occurrence_id: UUID | None
) -> None:
    """If `booking_id` is a series, give its first occurrence the replaced one's claim.

    An occurrence that starts a series gets a new id, but is the same appointment.
    """
    series = transaction.get_record(Booking, booking_id)
    if series.recurrence_rule is None or replaced_occurrence_id is None:
        return
    local_start = series.start.astimezone(ZoneInfo(transaction.get_shop().time_zone))
    first_occurrence_id = derive_occurrence_id(series.id, local_start.date())
    claim = find_claim(transaction, replaced_occurrence_id)
    if claim is None or find_claim(transaction, first_occurrence_id):
        return
    transaction.add_record(
        BookingReminder(
            id=uuid4(),
            occurrence_id=first_occurrence_id,
            occurrence_start=claim.occurrence_start,
            sms_message_id=claim.sms_message_id,
            status=claim.status,
            reminder_sent_at=claim.reminder_sent_at,
        )
    )
