from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.sync.models import SyncedModel, create_shop_reference


class Booking(SyncedModel):
    """A single booking, a series (`recurrence_rule`) or a detached occurrence.

    A detached occurrence replaces the one that `series_id` generates on
    `original_date`. Its tombstone cancels that occurrence.
    """

    __tablename__ = "bookings"
    __table_args__ = (
        create_shop_reference("vehicle_id", "vehicles"),
        create_shop_reference("customer_id", "customers"),
        create_shop_reference("member_id", "members"),
        create_shop_reference("series_id", "bookings"),
        create_shop_reference("job_id", "jobs"),
        Index(None, "shop_id", "start"),
        Index(
            "ix_bookings_series",
            "shop_id",
            postgresql_where=text("recurrence_rule IS NOT NULL"),
        ),
    )

    vehicle_id: Mapped[UUID | None] = mapped_column(index=True)
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    member_id: Mapped[UUID | None]
    start: Mapped[datetime]
    duration_min: Mapped[int]
    notes: Mapped[str | None]
    recurrence_rule: Mapped[str | None]
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    original_date: Mapped[date | None]
    job_id: Mapped[UUID | None] = mapped_column(index=True)
    reminder_sent_at: Mapped[datetime | None]
