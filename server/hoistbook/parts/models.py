from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped

from hoistbook.jobs.models import JobLine
from hoistbook.sync.models import create_shop_reference


class PartLine(JobLine):
    __tablename__ = "part_lines"
    __table_args__ = (create_shop_reference("job_id", "jobs"),)

    description: Mapped[str]
    part_no: Mapped[str | None]
    qty: Mapped[Decimal]
    unit_price: Mapped[Decimal | None]
    added_by: Mapped[UUID]
