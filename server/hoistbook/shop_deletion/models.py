from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base


class DeletedShop(Base):
    """A shop whose rows and stored objects are waiting to be purged."""

    __tablename__ = "deleted_shops"

    shop_id: Mapped[UUID] = mapped_column(primary_key=True)
