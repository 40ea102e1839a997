"""A year of invoiced jobs."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dev.seed.invoice_history import PAST_JOBS, PastJobSeed
from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.invoices.service import add_invoice
from hoistbook.invoices.snapshots import build_invoice_snapshot
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.labour.models import LabourEntry, LabourSource
from hoistbook.members.models import Member
from hoistbook.parts.models import PartLine
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle

NEXT_INVOICE_NO = 1042
DISTANCE_PER_DAY = 43
JOB_START_HOUR = 9
INVOICE_DELAY = timedelta(minutes=25)


class PastJobCard(NamedTuple):
    member_key: str
    job: Job
    part_lines: list[PartLine]
    labour_entry: LabourEntry
    invoice_id: UUID


def seed_invoiced_jobs(transaction: ShopTransaction) -> None:
    transaction.get_shop().next_invoice_no = NEXT_INVOICE_NO - len(PAST_JOBS)
    cards = [build_job_card(transaction, seed) for seed in PAST_JOBS]
    # Without this, each insert costs a flush and a query for its id.
    transaction.cache.preload_records(
        [record_id for card in cards for record_id in list_record_ids(card)]
    )
    with transaction.session.no_autoflush:
        for card in cards:
            add_invoiced_job(transaction, card)


def list_record_ids(card: PastJobCard) -> list[UUID]:
    line_ids = [line.id for line in card.part_lines]
    return [card.job.id, card.labour_entry.id, card.invoice_id, *line_ids]


def build_job_card(transaction: ShopTransaction, seed: PastJobSeed) -> PastJobCard:
    shop = transaction.get_shop()
    vehicle_id = derive_record_id(shop.id, Vehicle, seed.registration)
    vehicle = transaction.get_record(Vehicle, vehicle_id)
    member_id = derive_record_id(shop.id, Member, seed.member_key)
    local_now = transaction.now.astimezone(ZoneInfo(shop.time_zone))
    day = local_now - timedelta(days=seed.age_days)
    started_at = day.replace(hour=JOB_START_HOUR, minute=0, second=0, microsecond=0)
    job = Job(
        id=uuid4(),
        vehicle_id=vehicle.id,
        customer_id=vehicle.customer_id,
        assigned_member_id=member_id,
        description=seed.work.description,
        odometer=(vehicle.odometer or 0) - seed.age_days * DISTANCE_PER_DAY,
        status=JobStatus.OPEN,
        version=0,
    )
    part_lines = [
        PartLine(
            id=uuid4(),
            job_id=job.id,
            added_by=member_id,
            description=part.description,
            part_no=part.part_no,
            qty=Decimal(part.qty),
            unit_price=Decimal(part.unit_price),
        )
        for part in seed.work.parts
    ]
    labour_entry = LabourEntry(
        id=uuid4(),
        job_id=job.id,
        member_id=member_id,
        source=LabourSource.TIMER,
        started_at=started_at,
        ended_at=started_at + timedelta(minutes=seed.work.minutes),
        minutes=seed.work.minutes,
        note=seed.work.labour_note,
    )
    return PastJobCard(seed.member_key, job, part_lines, labour_entry, uuid4())


def add_invoiced_job(transaction: ShopTransaction, card: PastJobCard) -> None:
    entry = card.labour_entry
    age = transaction.now - entry.started_at
    add_backdated_record(transaction, card.job, member_key="frontDesk", age=age)
    for index, line in enumerate([entry, *card.part_lines]):
        line_age = age - timedelta(minutes=index)
        add_backdated_record(
            transaction, line, member_key=card.member_key, age=line_age
        )
    transaction.actor_id = card.job.created_by
    transaction.changed_at = (
        entry.started_at + timedelta(minutes=entry.minutes) + INVOICE_DELAY
    )
    add_invoice(
        transaction,
        card.job,
        invoice_id=card.invoice_id,
        snapshot=build_invoice_snapshot(
            transaction, card.job, part_lines=card.part_lines, labour_entries=[entry]
        ),
        replaced_invoice_no=None,
    )
