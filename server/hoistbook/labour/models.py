from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hoistbook.jobs.models import JobLine
from hoistbook.sync.models import create_shop_reference


class LabourSource(StrEnum):
    """A `corrected` entry began as a timer, and a person then set its time."""

    TIMER = auto()
    MANUAL = auto()
    CORRECTED = auto()


class LabourEntry(JobLine):
    __tablename__ = "labour_entries"
    __table_args__ = (
        create_shop_reference("job_id", "jobs"),
        create_shop_reference("member_id", "members"),
        Index(None, "shop_id", "member_id", "started_at", "id"),
    )

    member_id: Mapped[UUID]
    source: Mapped[LabourSource]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    minutes: Mapped[int]
    note: Mapped[str | None]
