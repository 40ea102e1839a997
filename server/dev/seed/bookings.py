"""A busy fortnight from this week's Monday, and three series."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import cycle
from typing import NamedTuple
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.records import add_backdated_record, derive_record_id
from dev.seed.vehicles import VEHICLES
from hoistbook.bookings.models import Booking
from hoistbook.members.models import Member
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle

BOOKING_AGE = timedelta(days=10)
SEEDED_DAY_COUNT = 14
FLEET_REGISTRATION = "ZRW915"


class BookingSeed(NamedTuple):
    local_time: time
    duration_min: int
    member_key: str | None
    notes: str
    recurrence_rule: str | None = None


BOOKINGS_BY_WEEKDAY = [
    [
        BookingSeed(time(8), 120, "mechanic", "Logbook service"),
        BookingSeed(time(9), 90, "thirdMechanic", "Coolant leak"),
        BookingSeed(time(11), 150, "secondMechanic", "Clutch shudder"),
        BookingSeed(time(14), 60, "mechanic", "Roadworthy check"),
    ],
    [
        BookingSeed(time(8), 90, "mechanic", "Front brakes"),
        BookingSeed(time(10), 150, "secondMechanic", "Tune and dyno"),
        BookingSeed(time(13, 30), 90, "thirdMechanic", "Major service"),
        BookingSeed(time(15, 30), 45, None, "Puncture repair"),
    ],
    [
        BookingSeed(time(8, 30), 120, "thirdMechanic", "Timing belt"),
        BookingSeed(time(14), 60, "secondMechanic", "Air-con regas"),
        BookingSeed(time(15), 90, "mechanic", "Wheel bearing"),
    ],
    [
        BookingSeed(time(8), 60, "secondMechanic", "Battery light"),
        BookingSeed(time(9, 15), 90, "mechanic", "Rear shocks"),
        BookingSeed(time(13), 180, "thirdMechanic", "Radiator and hoses"),
    ],
    [
        BookingSeed(time(8), 120, "mechanic", "Minor service"),
        BookingSeed(time(8), 90, "secondMechanic", "Engine light"),
        BookingSeed(time(10, 30), 120, "thirdMechanic", "Four tyres"),
        BookingSeed(time(13), 60, "secondMechanic", "Wheel alignment"),
    ],
    [
        BookingSeed(time(8, 30), 90, "mechanic", "Pre-purchase check"),
        BookingSeed(time(10), 60, "secondMechanic", "Oil and filter"),
        BookingSeed(time(11, 15), 75, "thirdMechanic", "Tow bar wiring"),
    ],
    [],
]

# The days after Monday, the registration and the booking of each series.
SERIES = [
    (
        2,
        FLEET_REGISTRATION,
        BookingSeed(time(11), 90, "mechanic", "Fleet check", "FREQ=WEEKLY;INTERVAL=1"),
    ),
    (
        4,
        "AB12CD",
        BookingSeed(
            time(15),
            90,
            "secondMechanic",
            "Track day prep",
            "FREQ=WEEKLY;INTERVAL=2;COUNT=6",
        ),
    ),
    (
        7,
        "BXN204",
        BookingSeed(
            time(15, 30),
            60,
            "thirdMechanic",
            "Site safety check",
            "FREQ=MONTHLY;INTERVAL=1",
        ),
    ),
]


def add_booking(
    transaction: ShopTransaction, seed: BookingSeed, local_date: date, registration: str
) -> None:
    shop = transaction.get_shop()
    vehicle_id = derive_record_id(shop.id, Vehicle, registration)
    start = datetime.combine(local_date, seed.local_time, ZoneInfo(shop.time_zone))
    booking = Booking(
        id=uuid4(),
        vehicle_id=vehicle_id,
        customer_id=transaction.get_record(Vehicle, vehicle_id).customer_id,
        member_id=seed.member_key
        and derive_record_id(shop.id, Member, seed.member_key),
        start=start.astimezone(UTC),
        duration_min=seed.duration_min,
        notes=seed.notes,
        recurrence_rule=seed.recurrence_rule,
    )
    add_backdated_record(transaction, booking, member_key="frontDesk", age=BOOKING_AGE)


def seed_bookings(transaction: ShopTransaction) -> None:
    time_zone = ZoneInfo(transaction.get_shop().time_zone)
    today = transaction.now.astimezone(time_zone).date()
    monday = today - timedelta(days=today.weekday())
    registrations = cycle(
        vehicle.registration
        for vehicle in VEHICLES
        if vehicle.registration != FLEET_REGISTRATION
    )
    for day_offset in range(SEEDED_DAY_COUNT):
        local_date = monday + timedelta(days=day_offset)
        for seed in BOOKINGS_BY_WEEKDAY[local_date.weekday()]:
            add_booking(transaction, seed, local_date, next(registrations))
    for day_offset, registration, seed in SERIES:
        add_booking(
            transaction, seed, monday + timedelta(days=day_offset), registration
        )
