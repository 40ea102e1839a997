"""Lists what a shop's calendar shows, with each series expanded."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.bookings.models import Booking
from hoistbook.bookings.recurrence import (
    derive_occurrence_id,
    expand_recurrence,
    parse_recurrence_rule,
)
from hoistbook.shops.models import Shop


@dataclass(frozen=True)
class Occurrence:
    # Unchanged when the occurrence is detached or moved.
    id: UUID
    start: datetime
    original_date: date | None
    # The series, for an occurrence that has no row of its own.
    booking: Booking


def list_occurrences(
    session: Session, *, shop: Shop, window_start: datetime, window_end: datetime
) -> list[Occurrence]:
    """List, in order, the occurrences with `window_start <= start < window_end`."""
    bookings = session.scalars(
        select(Booking).where(
            Booking.shop_id == shop.id,
            Booking.deleted_at.is_(None),
            Booking.recurrence_rule.is_(None),
            Booking.start >= window_start,
            Booking.start < window_end,
        )
    )
    occurrences = [
        Occurrence(booking.id, booking.start, booking.original_date, booking)
        for booking in bookings
    ]
    occurrences += list_generated_occurrences(
        session, shop=shop, window_start=window_start, window_end=window_end
    )
    return sorted(occurrences, key=lambda occurrence: occurrence.start)


def list_generated_occurrences(
    session: Session, *, shop: Shop, window_start: datetime, window_end: datetime
) -> list[Occurrence]:
    all_series = session.scalars(
        select(Booking).where(
            Booking.shop_id == shop.id,
            Booking.deleted_at.is_(None),
            Booking.recurrence_rule.is_not(None),
        )
    )
    occurrences = [
        Occurrence(
            derive_occurrence_id(series.id, original_date), start, original_date, series
        )
        for series in all_series
        if series.recurrence_rule
        for original_date, start in expand_recurrence(
            parse_recurrence_rule(series.recurrence_rule),
            series_start=series.start,
            time_zone=shop.time_zone,
            window_start=window_start,
            window_end=window_end,
        )
    ]
    detached_ids = set(
        session.scalars(
            select(Booking.id).where(
                Booking.shop_id == shop.id,
                Booking.id.in_([occurrence.id for occurrence in occurrences]),
            )
        )
    )
    return [
        occurrence for occurrence in occurrences if occurrence.id not in detached_ids
    ]
