"""The status changes of an outbound message, which its reminders follow."""

from sqlalchemy import select

from hoistbook.bookings.models import Booking
from hoistbook.sms.models import (
    BookingReminder,
    SmsFailureReason,
    SmsMessage,
    SmsStatus,
)
from hoistbook.sync.transaction import ShopTransaction


def requeue_message(transaction: ShopTransaction, message: SmsMessage) -> None:
    message.attempt_id = None
    message.attempt_count = 0
    message.due_at = transaction.now
    message.failure_reason = None
    set_status(transaction, message, SmsStatus.QUEUED)


def mark_message_sent(transaction: ShopTransaction, message: SmsMessage) -> None:
    message.sent_at = message.sent_at or transaction.now
    message.failure_reason = None
    set_status(transaction, message, SmsStatus.SENT)


def mark_message_failed(
    transaction: ShopTransaction, message: SmsMessage, reason: SmsFailureReason
) -> None:
    message.sent_at = None
    message.failure_reason = reason
    set_status(transaction, message, SmsStatus.FAILED)


def set_status(
    transaction: ShopTransaction, message: SmsMessage, status: SmsStatus
) -> None:
    message.status = status
    transaction.mark_changed(message)
    for reminder in list_message_reminders(transaction, message):
        copy_message_status(transaction, reminder, message)


def list_message_reminders(
    transaction: ShopTransaction, message: SmsMessage
) -> list[BookingReminder]:
    query = select(BookingReminder).filter_by(
        shop_id=message.shop_id, sms_message_id=message.id
    )
    return list(transaction.session.scalars(query))


def copy_message_status(
    transaction: ShopTransaction, reminder: BookingReminder, message: SmsMessage
) -> None:
    reminder.status = message.status
    reminder.reminder_sent_at = message.sent_at
    transaction.mark_changed(reminder)
    booking = transaction.cache.find_record(Booking, reminder.occurrence_id)
    if booking:
        booking.reminder_sent_at = message.sent_at
        # `mark_changed` would erase the booking's last editor.
        transaction.changed_records[booking.id] = booking
