"""Finds the occurrences that are due a reminder, and claims each of them once."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.bookings.models import Booking
from hoistbook.bookings.occurrences import Occurrence, list_occurrences
from hoistbook.customers.models import Customer
from hoistbook.shops.models import Shop
from hoistbook.sms.claims import find_claim
from hoistbook.sms.consent import is_opted_out
from hoistbook.sms.models import BookingReminder, SmsMessage, SmsStatus
from hoistbook.sms.schemas import SmsMessageFields
from hoistbook.sms.service import is_sms_enabled, queue_message
from hoistbook.sms.status import copy_message_status, list_message_reminders
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


@dataclass(frozen=True)
class DueReminder:
    occurrence: Occurrence
    fields: SmsMessageFields


def format_reminder(
    *, shop_name: str, registration: str | None, start: datetime, time_zone: str
) -> str:
    start_text = format_datetime(
        start, "EEE d MMM 'at' H:mm", tzinfo=ZoneInfo(time_zone), locale="en"
    )
    return (
        f"{shop_name}: {registration or 'Your vehicle'} is booked in for {start_text}."
        " Reply to change it, or STOP to opt out."
    )


def list_due_reminders(
    session: Session, *, shop: Shop, now: datetime
) -> list[DueReminder]:
    """The window spans the whole lead time, so a scan catches up after downtime."""
    if not is_sms_enabled(shop):
        return []
    latest_start = now + timedelta(hours=shop.reminder_hours)
    occurrences = list_occurrences(
        session,
        shop=shop,
        window_start=now,
        window_end=latest_start + timedelta.resolution,
    )
    claims = session.scalars(
        select(BookingReminder).where(
            BookingReminder.shop_id == shop.id,
            BookingReminder.occurrence_id.in_([item.id for item in occurrences]),
        )
    )
    claims_by_occurrence_id = {claim.occurrence_id: claim for claim in claims}
    reminders = []
    for occurrence in occurrences:
        claim = claims_by_occurrence_id.get(occurrence.id)
        if claim and not is_claim_released(session, claim, occurrence):
            continue
        if reminder := build_reminder(session, shop=shop, occurrence=occurrence):
            reminders.append(reminder)
    return reminders


def is_claim_released(
    session: Session, claim: BookingReminder, occurrence: Occurrence
) -> bool:
    """A new start or phone number releases `claim` only if its message failed."""
    if claim.status != SmsStatus.FAILED:
        return False
    if claim.occurrence_start != occurrence.start:
        return True
    failed_phone = session.scalar(
        select(SmsMessage.customer_phone).filter_by(
            shop_id=claim.shop_id, id=claim.sms_message_id
        )
    )
    return failed_phone != find_customer_phone(session, occurrence.booking)


def find_customer_phone(session: Session, booking: Booking) -> str | None:
    return session.scalar(
        select(Customer.phone).filter_by(
            shop_id=booking.shop_id, id=booking.customer_id
        )
    )


def build_reminder(
    session: Session, *, shop: Shop, occurrence: Occurrence
) -> DueReminder | None:
    """Return None if the occurrence has no customer that the shop may text."""
    booking = occurrence.booking
    phone = find_customer_phone(session, booking)
    if not phone or is_opted_out(session, shop_id=shop.id, customer_phone=phone):
        return None
    registration = session.scalar(
        select(Vehicle.registration).filter_by(shop_id=shop.id, id=booking.vehicle_id)
    )
    body = format_reminder(
        shop_name=shop.name,
        registration=registration,
        start=occurrence.start,
        time_zone=shop.time_zone,
    )
    return DueReminder(occurrence, SmsMessageFields(customer_phone=phone, body=body))


def claim_reminder(transaction: ShopTransaction, reminder: DueReminder) -> SmsMessage:
    """Queue the reminder's message in the same transaction as its claim."""
    message = find_identical_message(transaction, reminder) or queue_message(
        transaction, uuid4(), reminder.fields, is_reminder=True
    )
    occurrence = reminder.occurrence
    fields = {
        "occurrence_start": occurrence.start,
        "sms_message_id": message.id,
        "status": message.status,
    }
    claim = find_claim(transaction, occurrence.id)
    if claim:
        transaction.patch_record(claim, fields)
    else:
        claim = BookingReminder(id=uuid4(), occurrence_id=occurrence.id, **fields)
        transaction.add_record(claim)
    copy_message_status(transaction, claim, message)
    return message


def find_identical_message(
    transaction: ShopTransaction, reminder: DueReminder
) -> SmsMessage | None:
    """A booking that is entered twice, or deleted and entered again, has one text."""
    return transaction.session.scalar(
        select(SmsMessage)
        .filter_by(shop_id=transaction.shop_id, **reminder.fields.dump_fields())
        .join(BookingReminder)
        .where(
            BookingReminder.occurrence_start == reminder.occurrence.start,
            SmsMessage.status != SmsStatus.FAILED,
        )
        .limit(1)
    )


def is_reminder_current(transaction: ShopTransaction, message: SmsMessage) -> bool:
    """Return whether a future occurrence has the start and number of `message`."""
    claims = list_message_reminders(transaction, message)
    starts_by_id = {claim.occurrence_id: claim.occurrence_start for claim in claims}
    if not starts_by_id:
        return False
    occurrences = list_occurrences(
        transaction.session,
        shop=transaction.get_shop(),
        window_start=transaction.now,
        window_end=max(starts_by_id.values()) + timedelta.resolution,
    )
    return any(
        starts_by_id.get(occurrence.id) == occurrence.start
        and find_customer_phone(transaction.session, occurrence.booking)
        == message.customer_phone
        for occurrence in occurrences
    )
