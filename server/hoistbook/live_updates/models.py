from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base


class BrokerGrant(Base):
    """A client that may exist on the broker, until the broker confirms its deletion.

    It has no foreign keys, because it must outlive its session, member and shop.
    """

    __tablename__ = "broker_grants"

    device_session_id: Mapped[UUID] = mapped_column(primary_key=True)
    shop_id: Mapped[UUID] = mapped_column(index=True)
    member_id: Mapped[UUID]
