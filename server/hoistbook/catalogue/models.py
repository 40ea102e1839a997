from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base


class CatalogueKey(Base):
    """The encrypted API key for a shop's `catalogue_url`. It is never synced."""

    __tablename__ = "catalogue_keys"

    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("sync_counters.shop_id", ondelete="CASCADE"), primary_key=True
    )
    ciphertext: Mapped[bytes]
