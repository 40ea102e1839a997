from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.jobs.models import Job
from hoistbook.members.models import Member
from hoistbook.notes.models import Note
from hoistbook.sync.transaction import ShopTransaction


class NoteSeed(NamedTuple):
    job_key: str
    member_key: str
    body: str
    age: timedelta


NOTES = [
    NoteSeed(
        job_key="brakes",
        member_key="mechanic",
        body="Pads are down to the metal and both rotors are under minimum.",
        age=timedelta(minutes=50),
    ),
    NoteSeed(
        job_key="brakes",
        member_key="frontDesk",
        body="Rang Dana. Go ahead with the rotors; she will collect after 4.",
        age=timedelta(minutes=29),
    ),
    NoteSeed(
        job_key="tune",
        member_key="secondMechanic",
        body="Small leak at the intercooler clamp. Tightened, and it holds 20 psi.",
        age=timedelta(minutes=78),
    ),
    NoteSeed(
        job_key="clutch",
        member_key="frontDesk",
        body="Clutch kit is on the next parts run. They need the van back this week.",
        age=timedelta(hours=22),
    ),
    NoteSeed(
        job_key="alternator",
        member_key="thirdMechanic",
        body="Now charging at 14.3 V under load. The battery tested fine.",
        age=timedelta(hours=22, minutes=2),
    ),
]


def seed_notes(transaction: ShopTransaction) -> None:
    for seed in NOTES:
        note = Note(
            id=uuid4(),
            job_id=derive_record_id(transaction.shop_id, Job, seed.job_key),
            member_id=derive_record_id(transaction.shop_id, Member, seed.member_key),
            body=seed.body,
        )
        add_backdated_record(
            transaction, note, member_key=seed.member_key, age=seed.age
        )
