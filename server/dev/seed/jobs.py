from datetime import timedelta
from typing import NamedTuple

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.members.models import Member
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


class JobSeed(NamedTuple):
    key: str
    registration: str
    description: str
    member_key: str | None
    age: timedelta
    completion_age: timedelta | None = None


JOBS = [
    JobSeed(
        key="brakes",
        registration="KTR482",
        description=(
            "Front brakes grinding. Check rotors, and ring before going over $600."
        ),
        member_key="mechanic",
        age=timedelta(minutes=100),
    ),
    JobSeed(
        key="tune",
        registration="AB12CD",
        description="Tune and dyno. New intake fitted; wants a safe tune on 98.",
        member_key="secondMechanic",
        age=timedelta(minutes=130),
    ),
    JobSeed(
        key="service",
        registration="1QX7PL",
        description="90,000 km service",
        member_key="thirdMechanic",
        age=timedelta(minutes=170),
    ),
    JobSeed(
        key="clutch",
        registration="ZRW915",
        description="Clutch slipping. Worse when loaded, in third and fourth.",
        member_key="mechanic",
        age=timedelta(hours=24),
    ),
    JobSeed(
        key="roadworthy",
        registration="1MV4RD",
        description="Roadworthy inspection before sale",
        member_key=None,
        age=timedelta(hours=25),
    ),
    JobSeed(
        key="coolant",
        registration="BXN204",
        description="Losing coolant. Tops it up about once a week.",
        member_key="secondMechanic",
        age=timedelta(hours=48),
    ),
    JobSeed(
        key="suspension",
        registration="WFH058",
        description="Knock over bumps, front left",
        member_key="thirdMechanic",
        age=timedelta(hours=72),
    ),
    JobSeed(
        key="regas",
        registration="YTB660",
        description="Air-con regas",
        member_key="secondMechanic",
        age=timedelta(minutes=210),
        completion_age=timedelta(minutes=140),
    ),
    JobSeed(
        key="alternator",
        registration="CLM731",
        description="Battery light. Comes on at idle with the headlights on.",
        member_key="thirdMechanic",
        age=timedelta(hours=26),
        completion_age=timedelta(hours=22),
    ),
]


def seed_jobs(transaction: ShopTransaction) -> None:
    for seed in JOBS:
        add_job(transaction, seed)


def add_job(transaction: ShopTransaction, seed: JobSeed) -> None:
    shop_id = transaction.shop_id
    vehicle_id = derive_record_id(shop_id, Vehicle, seed.registration)
    vehicle = transaction.get_record(Vehicle, vehicle_id)
    job = Job(
        id=derive_record_id(shop_id, Job, seed.key),
        vehicle_id=vehicle.id,
        customer_id=vehicle.customer_id,
        description=seed.description,
        odometer=vehicle.odometer,
        status=JobStatus.OPEN,
        version=0,
    )
    if seed.member_key:
        job.assigned_member_id = derive_record_id(shop_id, Member, seed.member_key)
    if seed.completion_age:
        job.status = JobStatus.COMPLETE
        job.completed_at = transaction.now - seed.completion_age
    add_backdated_record(transaction, job, member_key="frontDesk", age=seed.age)
    job.updated_at = job.completed_at or job.created_at
