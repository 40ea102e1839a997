from datetime import date
from uuid import UUID

from hoistbook.bookings.recurrence import derive_occurrence_id
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME

WEEKLY_RULE = "FREQ=WEEKLY;INTERVAL=1"
OCCURRENCE_FIELDS = {
    "vehicle_id": None,
    "customer_id": None,
    "member_id": None,
    "start": START_TIME,
    "duration_min": 60,
    "notes": "Fleet check",
}


def build_create_booking(**overrides) -> dict:
    defaults = OCCURRENCE_FIELDS | {"recurrence_rule": None}
    return build_mutation("booking.create", **(defaults | overrides))


def build_detach_booking(*, series_id: UUID, original_date: date, **overrides) -> dict:
    return build_mutation(
        "booking.detach",
        derive_occurrence_id(series_id, original_date),
        series_id=series_id,
        original_date=original_date,
        **(OCCURRENCE_FIELDS | overrides),
    )
