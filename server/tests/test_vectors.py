"""The rules that the app also implements, pinned by the shared vector files."""

import json
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from babel.numbers import get_currency_precision

from hoistbook.bookings.recurrence import (
    Recurrence,
    derive_occurrence_id,
    expand_recurrence,
)
from hoistbook.invoices.totals import calculate_line_amount, calculate_totals
from hoistbook.labour.minutes import calculate_labour_minutes
from hoistbook.photos.storage_keys import get_photo_key, get_thumbnail_key
from hoistbook.sms.consent import parse_consent_change
from hoistbook.sms.reminders import format_reminder
from hoistbook.vehicles.registration import normalise_registration

VECTOR_DIRECTORY = Path(__file__).parents[2] / "test" / "vectors"


def load_vectors(name: str) -> list:
    vectors = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_bytes())
    return [pytest.param(vector, id=vector["name"]) for vector in vectors]


@pytest.mark.parametrize("vector", load_vectors("registration"))
def test_normalise_registration(vector):
    assert normalise_registration(vector["input"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("storage-keys"))
def test_get_storage_keys(vector):
    ids = UUID(vector["input"]["shopId"]), UUID(vector["input"]["photoId"])

    assert get_photo_key(*ids) == vector["expected"]["photoKey"]
    assert get_thumbnail_key(*ids) == vector["expected"]["thumbnailKey"]


@pytest.mark.parametrize("vector", load_vectors("totals"))
def test_calculate_totals(vector):
    job = vector["input"]
    currency_digits = get_currency_precision(job["currency"])
    line_amounts = [
        calculate_line_amount(
            qty=Decimal(part["qty"]),
            unit_price=Decimal(part["unitPrice"]),
            currency_digits=currency_digits,
        )
        for part in job["parts"]
    ]

    totals = calculate_totals(
        line_amounts=line_amounts,
        labour_minutes=sum(job["labourMinutes"]),
        labour_rate=Decimal(job["labourRate"]),
        tax_rate=Decimal(job["taxRate"]),
        currency_digits=currency_digits,
    )

    assert totals.model_dump(mode="json") == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("labour-minutes"))
def test_calculate_labour_minutes(vector):
    started_at = datetime.fromisoformat(vector["input"]["startedAt"])
    ended_at = datetime.fromisoformat(vector["input"]["endedAt"])

    assert calculate_labour_minutes(started_at, ended_at) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("recurrence"))
def test_expand_recurrence(vector):
    fields = vector["input"]
    recurrence = Recurrence(
        frequency=fields["frequency"],
        interval=fields["interval"],
        occurrence_count=fields["occurrenceCount"],
        end_date=fields["endDate"] and date.fromisoformat(fields["endDate"]),
    )
    local_start = datetime.fromisoformat(fields["localStart"])

    occurrences = expand_recurrence(
        recurrence,
        series_start=local_start.replace(tzinfo=ZoneInfo(fields["timeZone"])),
        time_zone=fields["timeZone"],
        window_start=datetime.fromisoformat(fields["windowStart"]),
        window_end=datetime.fromisoformat(fields["windowEnd"]),
    )

    expected_starts = [datetime.fromisoformat(text) for text in vector["expected"]]
    assert [occurrence.start for occurrence in occurrences] == expected_starts


@pytest.mark.parametrize("vector", load_vectors("occurrence-id"))
def test_derive_occurrence_id(vector):
    series_id = UUID(vector["input"]["seriesId"])
    original_date = date.fromisoformat(vector["input"]["originalDate"])

    assert str(derive_occurrence_id(series_id, original_date)) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("opt-out"))
def test_parse_consent_change(vector):
    assert parse_consent_change(vector["input"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("reminder-text"))
def test_format_reminder(vector):
    fields = vector["input"]

    body = format_reminder(
        shop_name=fields["shopName"],
        registration=fields["registration"],
        start=datetime.fromisoformat(fields["start"]),
        time_zone=fields["timeZone"],
    )

    assert body == vector["expected"]
