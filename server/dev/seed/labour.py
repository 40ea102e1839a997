from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.jobs.models import Job
from hoistbook.labour.models import LabourEntry, LabourSource
from hoistbook.members.models import Member
from hoistbook.sync.transaction import ShopTransaction


class LabourEntrySeed(NamedTuple):
    """`minutes` is None for a timer that is still running."""

    job_key: str
    member_key: str
    note: str | None
    age_minutes: int
    minutes: int | None


LABOUR_ENTRIES = [
    LabourEntrySeed("brakes", "mechanic", "Road test and inspection", 81, 25),
    LabourEntrySeed("brakes", "mechanic", None, 42, None),
    LabourEntrySeed("tune", "secondMechanic", "Boost leak test", 115, 35),
    LabourEntrySeed("tune", "secondMechanic", None, 68, None),
    LabourEntrySeed("service", "thirdMechanic", "Oil, filters and fluids", 150, 65),
    LabourEntrySeed("clutch", "mechanic", "Road test and diagnosis", 1400, 40),
    LabourEntrySeed("coolant", "secondMechanic", "Pressure test", 2830, 30),
    LabourEntrySeed("regas", "secondMechanic", "Evacuate and regas", 190, 45),
    LabourEntrySeed("alternator", "thirdMechanic", "Charging system test", 1500, 20),
    LabourEntrySeed("alternator", "thirdMechanic", "Replace alternator", 1393, 70),
]


def seed_labour_entries(transaction: ShopTransaction) -> None:
    for seed in LABOUR_ENTRIES:
        add_labour_entry(transaction, seed)


def add_labour_entry(transaction: ShopTransaction, seed: LabourEntrySeed) -> None:
    age = timedelta(minutes=seed.age_minutes)
    entry = LabourEntry(
        id=uuid4(),
        job_id=derive_record_id(transaction.shop_id, Job, seed.job_key),
        member_id=derive_record_id(transaction.shop_id, Member, seed.member_key),
        source=LabourSource.TIMER,
        started_at=transaction.now - age,
        minutes=seed.minutes or 0,
        note=seed.note,
    )
    if seed.minutes is not None:
        entry.ended_at = entry.started_at + timedelta(minutes=seed.minutes)
    add_backdated_record(transaction, entry, member_key=seed.member_key, age=age)
