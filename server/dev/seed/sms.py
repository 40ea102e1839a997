"""Threads in every state, and the reminders that the worker would have sent."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.adapters.logging_text_gateway import SENDER_NUMBERS
from dev.seed.customers import CUSTOMERS
from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.bookings.occurrences import list_occurrences
from hoistbook.customers.models import Customer
from hoistbook.sms.consent import parse_consent_change
from hoistbook.sms.models import SmsDirection, SmsFailureReason, SmsMessage, SmsStatus
from hoistbook.sms.reminders import (
    DueReminder,
    build_reminder,
    claim_reminder,
    list_due_reminders,
)
from hoistbook.sms.sender_numbers import assign_sender_number
from hoistbook.sms.status import mark_message_failed, mark_message_sent
from hoistbook.sync.transaction import ShopTransaction

# This customer's thread starts with the reminder of their next booking.
REMINDED_CUSTOMER_NAME = "Ines Moreau"
REMINDER_AGE = timedelta(minutes=55)
MINUTES_PER_DAY = 24 * 60


class MessageSeed(NamedTuple):
    age_minutes: int
    body: str
    # None for a message from the customer.
    member_key: str | None = None
    is_read: bool = True
    failure_reason: SmsFailureReason | None = None


MESSAGES_BY_CUSTOMER_NAME = {
    REMINDED_CUSTOMER_NAME: [
        MessageSeed(41, "Thanks! Could I drop it off at 8 and leave it with you?"),
        MessageSeed(38, "Of course. See you at 8.", "frontDesk"),
    ],
    "Dana Whitfield": [
        MessageSeed(
            32,
            "Hi Dana, the front rotors are below minimum thickness."
            " OK to replace them with the pads?",
            "frontDesk",
        ),
        MessageSeed(7, "Yes please, go ahead.", is_read=False),
        MessageSeed(6, "Will it still be ready today?", is_read=False),
    ],
    "Grace Okafor": [
        MessageSeed(
            95,
            "Hi Grace, your parts have arrived. When suits you to come in?",
            "frontDesk",
            failure_reason=SmsFailureReason.UNDELIVERED,
        ),
    ],
    "Marcus Bell": [
        MessageSeed(
            3 * MINUTES_PER_DAY + 20,
            "Hi Marcus, your next service is due this month.",
            "admin",
        ),
        MessageSeed(3 * MINUTES_PER_DAY, "STOP"),
    ],
}


def get_customer(transaction: ShopTransaction, name: str) -> Customer:
    customer_id = derive_record_id(transaction.shop_id, Customer, name)
    return transaction.get_record(Customer, customer_id)


def add_message(
    transaction: ShopTransaction, customer: Customer, seed: MessageSeed
) -> None:
    age = timedelta(minutes=seed.age_minutes)
    message = SmsMessage(
        id=uuid4(),
        customer_phone=customer.phone,
        direction=SmsDirection.OUT if seed.member_key else SmsDirection.IN,
        status=SmsStatus.SENT if seed.member_key else SmsStatus.RECEIVED,
        body=seed.body,
        read=seed.is_read,
        sent_at=transaction.now - age,
        consent_change=parse_consent_change(seed.body),
    )
    member_key = seed.member_key or "frontDesk"
    add_backdated_record(transaction, message, member_key=member_key, age=age)
    if seed.failure_reason:
        mark_message_failed(transaction, message, seed.failure_reason)


def add_sent_reminder(
    transaction: ShopTransaction, reminder: DueReminder, age: timedelta
) -> None:
    transaction.actor_id = None
    transaction.changed_at = transaction.now - age
    message = claim_reminder(transaction, reminder)
    message.sent_at = transaction.changed_at
    mark_message_sent(transaction, message)


def find_next_reminder(
    transaction: ShopTransaction, customer: Customer
) -> DueReminder | None:
    session, shop, now = transaction.session, transaction.get_shop(), transaction.now
    for occurrence in list_occurrences(
        session, shop=shop, window_start=now, window_end=now + timedelta(weeks=2)
    ):
        if occurrence.booking.customer_id == customer.id:
            return build_reminder(session, shop=shop, occurrence=occurrence)
    return None


def seed_sms_messages(transaction: ShopTransaction) -> None:
    shop, now = transaction.get_shop(), transaction.now
    shop.sms_addon = True
    for phone in [seed.phone for seed in CUSTOMERS if seed.phone]:
        assign_sender_number(
            transaction, customer_phone=phone, sender_numbers=SENDER_NUMBERS
        )
    for name, seeds in MESSAGES_BY_CUSTOMER_NAME.items():
        for seed in seeds:
            add_message(transaction, get_customer(transaction, name), seed)

    reminded_customer = get_customer(transaction, REMINDED_CUSTOMER_NAME)
    if reminder := find_next_reminder(transaction, reminded_customer):
        add_sent_reminder(transaction, reminder, REMINDER_AGE)
    for reminder in list_due_reminders(transaction.session, shop=shop, now=now):
        due_at = reminder.occurrence.start - timedelta(hours=shop.reminder_hours)
        add_sent_reminder(transaction, reminder, max(now - due_at, REMINDER_AGE))
