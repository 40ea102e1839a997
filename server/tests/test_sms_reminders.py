from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

import pytest

from hoistbook.adapters.text_gateway import GatewayRejectionError
from hoistbook.shops.models import Plan, Shop
from tests.support.builders.bookings import (
    WEEKLY_RULE,
    build_create_booking,
    build_detach_booking,
)
from tests.support.builders.customers import build_create_customer
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.shops import set_record_fields
from tests.support.sms import CUSTOMER_PHONE, post_inbound_sms, run_sms_scans, send_sms
from tests.support.sync import commit_mutation, pull_page, pull_record

DAY = timedelta(days=1)


@pytest.fixture
def create_booking(sms_client):
    """A function that books a customer in, by default exactly 24 hours ahead."""
    customer = commit_mutation(sms_client, build_create_customer(phone=CUSTOMER_PHONE))

    def create_customer_booking(**overrides):
        fields = {"customer_id": customer.id, "start": START_TIME + DAY} | overrides
        return commit_mutation(sms_client, build_create_booking(**fields))

    return create_customer_booking


@pytest.fixture
def reminded_booking(create_booking, context):
    booking = create_booking()
    run_sms_scans(context)
    return booking


@pytest.fixture
def booking_with_failed_reminder(create_booking, context, text_gateway):
    booking = create_booking()
    text_gateway.error = GatewayRejectionError()
    run_sms_scans(context)
    text_gateway.error = None
    return booking


def update_booking(client, booking, **fields):
    commit_mutation(client, build_mutation("booking.update", booking.id, **fields))


def run_daily_scans(context, clock, *, day_count):
    for _ in range(day_count):
        run_sms_scans(context)
        clock.advance_time(DAY)


def list_reminder_messages(client):
    messages = pull_page(client).changes.sms_messages
    return sorted(
        (message for message in messages if message.is_reminder),
        key=lambda message: message.created_at,
    )


@pytest.mark.usefixtures("reminded_booking")
def test_repeated_scan_sends_one_reminder(context, text_gateway):
    run_sms_scans(context)

    assert [sms.customer_phone for sms in text_gateway.messages] == [CUSTOMER_PHONE]


def test_concurrent_scans_send_one_reminder(create_booking, context, text_gateway):
    create_booking()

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
    sms_client, create_booking, context, offset
):
    create_booking(start=START_TIME + offset)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_overdue_reminder_is_sent_after_downtime(
    create_booking, context, clock, text_gateway
):
    create_booking()
    clock.advance_time(timedelta(hours=20))

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_deleted_booking_is_skipped(sms_client, create_booking, context):
    commit_mutation(sms_client, build_mutation("booking.delete", create_booking().id))

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_booking_without_phone_number_is_skipped(sms_client, create_booking, context):
    create_booking(customer_id=commit_mutation(sms_client, build_create_customer()).id)
    create_booking(customer_id=None)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_opted_out_customer_is_skipped(sms_client, create_booking, context):
    send_sms(sms_client)
    post_inbound_sms(sms_client, "STOP")
    create_booking()

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


@pytest.mark.parametrize("fields", [{"sms_addon": False}, {"plan": Plan.FREE}])
def test_shop_without_addon_is_skipped(sms_client, create_booking, context, fields):
    create_booking()
    set_record_fields(sms_client, Shop, sms_client.shop_id, **fields)

    run_sms_scans(context)

    assert list_reminder_messages(sms_client) == []


def test_weekly_series_is_reminded_every_week(
    sms_client, create_booking, context, clock
):
    create_booking(recurrence_rule=WEEKLY_RULE)

    run_daily_scans(context, clock, day_count=21)

    sent_times = [message.sent_at for message in list_reminder_messages(sms_client)]
    assert sent_times == [START_TIME, START_TIME + 7 * DAY, START_TIME + 14 * DAY]


def test_tuesday_booking_moved_to_thursday_is_reminded_on_wednesday(
    sms_client, create_booking, context, clock
):
    tuesday = START_TIME + 7 * DAY
    booking = create_booking(start=tuesday)
    run_daily_scans(context, clock, day_count=5)

    update_booking(sms_client, booking, start=tuesday + 2 * DAY)
    run_daily_scans(context, clock, day_count=7)

    sent_times = [message.sent_at for message in list_reminder_messages(sms_client)]
    assert sent_times == [tuesday + DAY]


def test_booking_moved_after_reminder_is_not_reminded_again(
    sms_client, reminded_booking, context, clock, text_gateway
):
    update_booking(sms_client, reminded_booking, start=START_TIME + 3 * DAY)

    run_daily_scans(context, clock, day_count=4)

    assert len(text_gateway.messages) == 1


def test_occurrence_detached_after_reminder_is_not_reminded_again(
    sms_client, create_booking, context, text_gateway
):
    series = create_booking(recurrence_rule=WEEKLY_RULE)
    run_sms_scans(context)
    mutation = build_detach_booking(
        series_id=series.id,
        original_date=date(2027, 1, 13),
        customer_id=series.customer_id,
        start=series.start - timedelta(hours=2),
    )

    commit_mutation(sms_client, mutation)
    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_reminded_booking_that_becomes_series_is_not_reminded_again(
    sms_client, reminded_booking, context, text_gateway
):
    update_booking(sms_client, reminded_booking, recurrence_rule=WEEKLY_RULE)

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


@pytest.mark.usefixtures("booking_with_failed_reminder")
def test_scan_does_not_repeat_failed_reminder(context, text_gateway):
    run_sms_scans(context)

    assert text_gateway.messages == []


def test_booking_moved_after_failed_reminder_is_reminded(
    sms_client, booking_with_failed_reminder, context, text_gateway
):
    update_booking(sms_client, booking_with_failed_reminder, start=START_TIME + DAY / 2)

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


@pytest.mark.usefixtures("booking_with_failed_reminder")
def test_retry_of_reminder_for_past_booking_fails(sms_client, context, clock):
    [message] = list_reminder_messages(sms_client)
    clock.advance_time(2 * DAY)

    commit_mutation(sms_client, build_mutation("smsMessage.retry", message.id))
    run_sms_scans(context)

    assert pull_record(sms_client, message.id).failure_reason == "reminder_outdated"
