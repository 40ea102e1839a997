from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hoistbook.sync.models import SyncedModel


class Customer(SyncedModel):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "shop_id", "phone"),)

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
