from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.dyno.models import DynoRun
from hoistbook.jobs.models import Job
from hoistbook.sync.transaction import ShopTransaction


class DynoRunSeed(NamedTuple):
    peak_power_kw: int
    peak_torque_nm: int
    at_rpm: int
    note: str
    age_minutes: int


DYNO_RUNS = [
    DynoRunSeed(168, 342, 5600, "Baseline", 64),
    DynoRunSeed(187, 378, 5800, "New plugs", 41),
    DynoRunSeed(204, 405, 5900, "Final map", 12),
]


def seed_dyno_runs(transaction: ShopTransaction) -> None:
    for run_no, seed in enumerate(DYNO_RUNS, start=1):
        run = DynoRun(
            id=derive_record_id(transaction.shop_id, DynoRun, f"tune/{run_no}"),
            job_id=derive_record_id(transaction.shop_id, Job, "tune"),
            run_no=run_no,
            peak_power_kw=Decimal(seed.peak_power_kw),
            peak_torque_nm=Decimal(seed.peak_torque_nm),
            at_rpm=seed.at_rpm,
            note=seed.note,
        )
        age = timedelta(minutes=seed.age_minutes)
        add_backdated_record(transaction, run, member_key="secondMechanic", age=age)
