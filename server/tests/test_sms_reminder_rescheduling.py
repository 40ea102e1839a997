from datetime import date, timedelta

import pytest

from hoistbook.bookings.recurrence import derive_occurrence_id
from tests.support.builders.bookings import (
    WEEKLY_RULE,
    build_create_booking,
    build_detach_booking,
)
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.sms import (
    list_reminder_messages,
    run_daily_scans,
    run_sms_scans,
)
from tests.support.sync import commit_mutation, pull_page, pull_record

DAY = timedelta(days=1)
FIRST_DATE = date(2027, 1, 13)
CORRECTED_PHONE = "+447700900456"


@pytest.fixture
def reminded_series(book_customer, context):
    series = book_customer(recurrence_rule=WEEKLY_RULE)
    run_sms_scans(context)
    return series


def pull_claims_by_id(client):
    return {claim.id: claim for claim in pull_page(client).changes.booking_reminders}


def update_booking(client, booking, **fields):
    commit_mutation(client, build_mutation("booking.update", booking.id, **fields))


def correct_customer_phone(client, booking):
    commit_mutation(
        client,
        build_mutation("customer.update", booking.customer_id, phone=CORRECTED_PHONE),
    )


def replace_series(client, series, *, start):
    """Send what the app does when the first occurrence gets a fortnightly rule."""
    commit_mutation(client, build_mutation("booking.delete", series.id))
    mutation = build_create_booking(
        customer_id=series.customer_id,
        start=start,
        recurrence_rule="FREQ=WEEKLY;INTERVAL=2",
    )
    mutation["replacedOccurrenceId"] = str(derive_occurrence_id(series.id, FIRST_DATE))
    commit_mutation(client, mutation)


def test_tuesday_booking_moved_to_thursday_is_reminded_on_wednesday(
    sms_client, book_customer, context, clock
):
    tuesday = START_TIME + 7 * DAY
    booking = book_customer(start=tuesday)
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
    sms_client, book_customer, context, text_gateway
):
    series = book_customer(recurrence_rule=WEEKLY_RULE)
    run_sms_scans(context)
    mutation = build_detach_booking(
        series_id=series.id,
        original_date=FIRST_DATE,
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


def test_booking_moved_after_failed_reminder_is_reminded(
    sms_client, booking_with_failed_reminder, context, text_gateway
):
    update_booking(sms_client, booking_with_failed_reminder, start=START_TIME + DAY / 2)

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_reminded_booking_that_becomes_series_at_new_time_is_not_reminded_again(
    sms_client, reminded_booking, context, text_gateway
):
    update_booking(
        sms_client,
        reminded_booking,
        recurrence_rule=WEEKLY_RULE,
        start=START_TIME + DAY / 2,
    )

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_replacement_series_is_reminded_from_second_occurrence(
    sms_client, reminded_series, context, clock
):
    replace_series(sms_client, reminded_series, start=START_TIME + 2 * DAY)

    run_daily_scans(context, clock, day_count=17)

    sent_times = [message.sent_at for message in list_reminder_messages(sms_client)]
    assert sent_times == [START_TIME, START_TIME + 15 * DAY]


def test_booking_that_becomes_series_after_failed_reminder_is_reminded(
    sms_client, booking_with_failed_reminder, context, text_gateway
):
    update_booking(
        sms_client,
        booking_with_failed_reminder,
        recurrence_rule=WEEKLY_RULE,
        start=START_TIME + DAY / 2,
    )

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_second_edit_of_series_adds_no_claim(sms_client, reminded_booking):
    update_booking(sms_client, reminded_booking, recurrence_rule=WEEKLY_RULE)
    expected_claims = pull_claims_by_id(sms_client)

    update_booking(sms_client, reminded_booking, notes="Brake check")

    assert pull_claims_by_id(sms_client) == expected_claims


def test_failed_reminder_is_sent_once_to_corrected_number(
    sms_client, booking_with_failed_reminder, context, text_gateway
):
    correct_customer_phone(sms_client, booking_with_failed_reminder)

    run_sms_scans(context)
    run_sms_scans(context)

    recipients = [message.customer_phone for message in text_gateway.messages]
    assert recipients == [CORRECTED_PHONE]


def test_sent_reminder_is_not_repeated_to_corrected_number(
    sms_client, reminded_booking, context, text_gateway
):
    correct_customer_phone(sms_client, reminded_booking)

    run_sms_scans(context)

    assert len(text_gateway.messages) == 1


def test_retry_of_reminder_to_previous_number_fails(
    sms_client, booking_with_failed_reminder, context
):
    [message] = list_reminder_messages(sms_client)
    correct_customer_phone(sms_client, booking_with_failed_reminder)

    commit_mutation(sms_client, build_mutation("smsMessage.retry", message.id))
    run_sms_scans(context)

    assert pull_record(sms_client, message.id).failure_reason == "reminder_outdated"
