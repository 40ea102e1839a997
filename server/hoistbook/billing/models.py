from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.adapters.purchase_verifier import Store, SubscriptionStatus
from hoistbook.database import Base
from hoistbook.sync.models import SyncCounter


class Subscription(Base):
    """The primary key excludes `shop_id`, so a purchase can belong to one shop only."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey(SyncCounter.shop_id, ondelete="CASCADE"), index=True
    )
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime | None]
    is_auto_renewing: Mapped[bool]
    is_sandbox: Mapped[bool]
    observed_at: Mapped[datetime]
    # None once the subscription has ended.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
