from datetime import datetime
from enum import StrEnum, auto
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.sync.models import SyncedModel, create_shop_reference


class JobStatus(StrEnum):
    OPEN = auto()
    COMPLETE = auto()
    INVOICED = auto()


class Job(SyncedModel):
    __tablename__ = "jobs"
    __table_args__ = (
        create_shop_reference("vehicle_id", "vehicles"),
        create_shop_reference("customer_id", "customers"),
        create_shop_reference("assigned_member_id", "members"),
        Index(None, "shop_id", "status"),
    )

    vehicle_id: Mapped[UUID] = mapped_column(index=True)
    customer_id: Mapped[UUID] = mapped_column(index=True)
    assigned_member_id: Mapped[UUID | None]
    description: Mapped[str]
    odometer: Mapped[int | None]
    status: Mapped[JobStatus]
    completed_at: Mapped[datetime | None]
    invoice_no: Mapped[str | None]
    invoiced_at: Mapped[datetime | None]
    locked_totals: Mapped[dict[str, str] | None] = mapped_column(
        JSONB(none_as_null=True)
    )
    version: Mapped[int]


class JobLine(SyncedModel):
    """A record on a job card, which the job's lock covers."""

    __abstract__ = True

    job_id: Mapped[UUID] = mapped_column(index=True)


LineT = TypeVar("LineT", bound=JobLine)
