"""Expands a series in the shop's wall-clock time, as the app does."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime
from itertools import count, islice
from typing import Literal, NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

# A subset of the RFC 5545 RRULE syntax.
RULE_PATTERN = re.compile(
    r"FREQ=(?P<frequency>WEEKLY|MONTHLY);INTERVAL=(?P<interval>[1-9][0-9]?)"
    r"(;COUNT=(?P<count>[1-9][0-9]{0,3})|;UNTIL=(?P<until>[0-9]{8}))?"
)


@dataclass(frozen=True)
class Recurrence:
    frequency: Literal["weekly", "monthly"]
    interval: int
    occurrence_count: int | None
    end_date: date | None


class SeriesOccurrence(NamedTuple):
    original_date: date
    start: datetime


def parse_recurrence_rule(rule: str) -> Recurrence:
    match = RULE_PATTERN.fullmatch(rule)
    if match is None:
        raise ValueError("expected a rule such as FREQ=WEEKLY;INTERVAL=2;COUNT=6")
    return Recurrence(
        frequency="weekly" if match["frequency"] == "WEEKLY" else "monthly",
        interval=int(match["interval"]),
        occurrence_count=int(match["count"]) if match["count"] else None,
        end_date=date.fromisoformat(match["until"]) if match["until"] else None,
    )


def derive_occurrence_id(series_id: UUID, original_date: date) -> UUID:
    """Return the booking id that the occurrence has once it is detached."""
    return uuid5(series_id, original_date.isoformat())


def expand_recurrence(
    recurrence: Recurrence,
    *,
    series_start: datetime,
    time_zone: str,
    window_start: datetime,
    window_end: datetime,
) -> list[SeriesOccurrence]:
    """List the occurrences with `window_start <= start < window_end`."""
    first_local_start = series_start.astimezone(ZoneInfo(time_zone))
    step = (
        relativedelta(weeks=recurrence.interval)
        if recurrence.frequency == "weekly"
        else relativedelta(months=recurrence.interval)
    )
    occurrences = []
    for index in islice(count(), recurrence.occurrence_count):
        # fold=0 moves a nonexistent time forward and takes a repeated time's first.
        local_start = (first_local_start + step * index).replace(fold=0)
        start = local_start.astimezone(UTC)
        is_after_end_date = local_start.date() > (recurrence.end_date or date.max)
        if start >= window_end or is_after_end_date:
            break
        if start >= window_start:
            occurrences.append(SeriesOccurrence(local_start.date(), start))
    return occurrences
