from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from hoistbook.shops.models import Plan
from hoistbook.sms.tasks import queue_due_reminders
from tests.support.billing import downgrade_shop
from tests.support.builders.bookings import WEEKLY_RULE
from tests.support.builders.customers import build_create_customer
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.shops import set_shop_fields
from tests.support.sms import (
    CUSTOMER_PHONE,
    list_reminder_messages,
    post_inbound_sms,
    run_daily_scans,
    run_sms_scans,
    send_sms,
)
from tests.support.sync import commit_mutation, pull_page, pull_record

DAY = timedelta(days=1)


@pytest.mark.usefixtures("reminded_booking")
def test_repeated_scan_sends_one_reminder(context, text_gateway):
    run_sms_scans(context)

    assert [sms.customer_phone for sms in text_gateway.messages] == [CUSTOMER_PHONE]


def test_concurrent_scans_send_one_reminder(book_customer, context, text_gateway):
    book_customer()

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_sms_scans, [context] * 4))

    assert len(text_gateway.messages) == 1


def test_booking_records_reminder_time(sms_client, reminded_booking):
    assert pull_record(sms_client, reminded_booking.id).reminder_sent_at == START_TIME


def test_reminder_keeps_last_editor_of_booking(sms_client, reminded_booking):
    booking = pull_record(sms_client, reminded_booking.id)

    assert booking.updated_by == sms_client.member_id


@pytest.mark.usefixtures("reminded_booking")
def test_mechanic_pulls_reminder_status_without_message(mechanic_client):
    changes = pull_page(mechanic_client).changes

    assert [reminder.status for reminder in changes.booking_reminders] == ["sent"]
    assert changes.sms_messages == []


@pytest.mark.parametrize("offset", [timedelta(minutes=-1), DAY + timedelta(minutes=1)])
def test_booking_outside_lead_time_is_skipped(
    sms_client, book_customer, context, offset
):
    book_customer(start=START_TIME + offset)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_overdue_reminder_is_sent_after_downtime(
    book_customer, context, clock, text_gateway
):
    book_customer()
    clock.advance_time(timedelta(hours=20))

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_deleted_booking_is_skipped(sms_client, book_customer, context):
    commit_mutation(sms_client, build_mutation("booking.delete", book_customer().id))

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_booking_without_phone_number_is_skipped(sms_client, book_customer, context):
    book_customer(customer_id=commit_mutation(sms_client, build_create_customer()).id)
    book_customer(customer_id=None)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_opted_out_customer_is_skipped(sms_client, book_customer, context):
    send_sms(sms_client)
    post_inbound_sms(sms_client, "STOP")
    book_customer()

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


@pytest.mark.parametrize("fields", [{"sms_addon": False}, {"plan": Plan.FREE}])
def test_shop_without_addon_is_skipped(sms_client, book_customer, context, fields):
    book_customer()
    set_shop_fields(sms_client, **fields)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_weekly_series_is_reminded_every_week(
    sms_client, book_customer, context, clock
):
    book_customer(recurrence_rule=WEEKLY_RULE)

    run_daily_scans(context, clock, day_count=21)

    sent_times = [message.sent_at for message in list_reminder_messages(sms_client)]
    assert sent_times == [START_TIME, START_TIME + 7 * DAY, START_TIME + 14 * DAY]


@pytest.mark.usefixtures("booking_with_failed_reminder")
def test_scan_does_not_repeat_failed_reminder(context, text_gateway):
    run_sms_scans(context)

    assert text_gateway.messages == []


@pytest.mark.usefixtures("booking_with_failed_reminder")
def test_retry_of_reminder_for_past_booking_fails(sms_client, context, clock):
    [message] = list_reminder_messages(sms_client)
    clock.advance_time(2 * DAY)

    commit_mutation(sms_client, build_mutation("smsMessage.retry", message.id))
    run_sms_scans(context)

    assert pull_record(sms_client, message.id).failure_reason == "reminder_outdated"


def test_downgrade_stops_queued_reminder(
    sms_client, book_customer, context, text_gateway
):
    book_customer()
    queue_due_reminders(context)

    downgrade_shop(sms_client)
    run_sms_scans(context)

    assert text_gateway.messages == []


@pytest.mark.usefixtures("reminded_booking")
def test_duplicate_booking_is_not_reminded_again(book_customer, context, text_gateway):
    book_customer()

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1
