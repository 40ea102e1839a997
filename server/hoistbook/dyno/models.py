from decimal import Decimal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from hoistbook.jobs.models import JobLine
from hoistbook.sync.models import create_shop_reference


class DynoRun(JobLine):
    __tablename__ = "dyno_runs"
    __table_args__ = (
        create_shop_reference("job_id", "jobs"),
        UniqueConstraint("shop_id", "job_id", "run_no"),
    )

    run_no: Mapped[int]
    peak_power_kw: Mapped[Decimal]
    peak_torque_nm: Mapped[Decimal]
    at_rpm: Mapped[int | None]
    note: Mapped[str | None]
    photo_id: Mapped[UUID | None]
