from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.mail.models import MailOwner
from hoistbook.sync.models import SyncedModel, create_shop_reference


class Invoice(SyncedModel):
    """Only `superseded_at` changes after the insert."""

    __tablename__ = "invoices"
    __table_args__ = (
        create_shop_reference("job_id", "jobs"),
        UniqueConstraint("shop_id", "invoice_no"),
        Index(None, "shop_id", "job_id"),
    )

    job_id: Mapped[UUID]
    invoice_no: Mapped[str]
    # `invoice_no` without its prefix. It rises with each of the shop's invoices.
    sequence_no: Mapped[int]
    issue_date: Mapped[date]
    replaced_invoice_no: Mapped[str | None]
    superseded_at: Mapped[datetime | None]
    # An `InvoiceSnapshot`, as JSON.
    snapshot: Mapped[dict[str, object]] = mapped_column(JSONB)


class InvoiceEmail(MailOwner):
    """One request to e-mail an invoice, and its outcome."""

    __tablename__ = "invoice_emails"
    __table_args__ = (create_shop_reference("invoice_id", "invoices"),)

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    recipient: Mapped[str]
