from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.sync.models import SyncedModel, create_shop_reference


class Vehicle(SyncedModel):
    """`registration` is not unique: two offline devices can create the same one."""

    __tablename__ = "vehicles"
    __table_args__ = (create_shop_reference("customer_id", "customers"),)

    customer_id: Mapped[UUID] = mapped_column(index=True)
    registration: Mapped[str]
    make: Mapped[str | None]
    model: Mapped[str | None]
    year: Mapped[int | None]
    odometer: Mapped[int | None]
