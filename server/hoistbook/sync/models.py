from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.database import Base
from hoistbook.errors import ErrorCode


class SyncCounter(Base):
    """A shop's sync version. Deleting it cascades to all of the shop's rows."""

    __tablename__ = "sync_counters"

    shop_id: Mapped[UUID] = mapped_column(primary_key=True)
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)


class ShopScopedModel(Base):
    """Ids are unique within a shop, so no id can collide with another shop's."""

    __abstract__ = True

    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("sync_counters.shop_id", ondelete="CASCADE"),
        primary_key=True,
        sort_order=-2,
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SyncedModel(ShopScopedModel):
    """A record that devices pull. Write it only through a `ShopTransaction`."""

    __abstract__ = True

    created_at: Mapped[datetime]
    created_by: Mapped[UUID | None]
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID | None]
    deleted_at: Mapped[datetime | None]
    # The timestamp of each field's last edit. A field never edited has no entry.
    field_timestamps: Mapped[dict[str, str]] = mapped_column(JSONB)


class Change(ShopScopedModel):
    """The change log: the latest sync version of the record with this `id`."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "shop_id", "sync_version", "id"),)

    table_name: Mapped[str]
    sync_version: Mapped[int] = mapped_column(BigInteger)


class MutationReceipt(ShopScopedModel):
    """The outcome of the mutation with this `id`."""

    __tablename__ = "mutation_receipts"
    __table_args__ = (Index(None, "shop_id", "job_id", "changed_at", "sequence_no"),)

    sync_version: Mapped[int] = mapped_column(BigInteger)
    error_code: Mapped[ErrorCode | None]
    error_message: Mapped[str | None]
    # Orders receipts that have the same `changed_at`.
    sequence_no: Mapped[int] = mapped_column(BigInteger, Identity())

    # The activity columns, which are null unless the mutation changed a job card.
    job_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None]
    action: Mapped[str | None]
    changed_at: Mapped[datetime | None]
    details: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))


def create_shop_reference(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Create a foreign key that cannot cross shops, checked at commit."""
    return ForeignKeyConstraint(
        ["shop_id", column_name],
        [f"{table_name}.shop_id", f"{table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )
