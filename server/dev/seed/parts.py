from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import uuid4

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.jobs.models import Job
from hoistbook.members.models import Member
from hoistbook.parts.models import PartLine
from hoistbook.sync.transaction import ShopTransaction


class PartLineSeed(NamedTuple):
    description: str
    part_no: str
    qty: str
    unit_price: str | None
    age_minutes: int


# Keyed by job key and member key.
PART_LINES = {
    ("brakes", "mechanic"): [
        PartLineSeed("Front brake pad set", "BP-1739", "1", "89.00", 38),
        PartLineSeed("Front brake rotor", "RT-2714", "2", None, 21),
    ],
    ("tune", "secondMechanic"): [
        PartLineSeed("Iridium spark plug", "SP-6510", "4", "27.50", 60),
    ],
    ("service", "thirdMechanic"): [
        PartLineSeed("Engine oil 5W-30, per litre", "EO-0530", "4.5", "14.00", 120),
        PartLineSeed("Oil filter", "OF-1182", "1", "19.50", 118),
        PartLineSeed("Cabin filter", "CF-3307", "1", "34.00", 105),
        PartLineSeed("Brake fluid DOT 4, 1 L", "BF-4100", "1", "18.50", 95),
    ],
    ("clutch", "mechanic"): [
        PartLineSeed("Clutch kit", "CK-8841", "1", "612.00", 1350),
        PartLineSeed("Brake flexible hose, front", "BH-0932", "1", "46.00", 1345),
    ],
    ("coolant", "secondMechanic"): [
        PartLineSeed("Water pump", "WP-5126", "1", None, 2790),
        PartLineSeed("Coolant concentrate, 5 L", "CL-2205", "1", None, 2788),
    ],
    ("regas", "secondMechanic"): [
        PartLineSeed("Refrigerant R134a, 500 g", "RG-0134", "1", "85.00", 160),
        PartLineSeed("Compressor oil with dye", "CO-0046", "1", "20.00", 158),
    ],
    ("alternator", "thirdMechanic"): [
        PartLineSeed("Alternator, 140 A", "AL-7740", "1", "399.00", 1400),
        PartLineSeed("Drive belt", "DB-6105", "1", "48.00", 1395),
    ],
}


def seed_part_lines(transaction: ShopTransaction) -> None:
    for (job_key, member_key), seeds in PART_LINES.items():
        for seed in seeds:
            add_part_line(transaction, seed, job_key=job_key, member_key=member_key)


def add_part_line(
    transaction: ShopTransaction, seed: PartLineSeed, *, job_key: str, member_key: str
) -> None:
    part_line = PartLine(
        id=uuid4(),
        job_id=derive_record_id(transaction.shop_id, Job, job_key),
        added_by=derive_record_id(transaction.shop_id, Member, member_key),
        description=seed.description,
        part_no=seed.part_no,
        qty=Decimal(seed.qty),
        unit_price=Decimal(seed.unit_price) if seed.unit_price else None,
    )
    age = timedelta(minutes=seed.age_minutes)
    add_backdated_record(transaction, part_line, member_key=member_key, age=age)
