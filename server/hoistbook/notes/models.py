from uuid import UUID

from sqlalchemy.orm import Mapped

from hoistbook.jobs.models import JobLine
from hoistbook.sync.models import create_shop_reference


class Note(JobLine):
    __tablename__ = "notes"
    __table_args__ = (create_shop_reference("job_id", "jobs"),)

    member_id: Mapped[UUID]
    body: Mapped[str]
