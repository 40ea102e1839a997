"""Issues and supersedes invoices. The shop's lock keeps their numbers consecutive."""

from collections.abc import Mapping, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from hoistbook.activity.recording import record_activity
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.invoices.models import Invoice
from hoistbook.invoices.schemas import InvoiceSnapshot, IssueInvoiceRequest
from hoistbook.invoices.snapshots import build_invoice_snapshot
from hoistbook.jobs.guards import get_editable_job
from hoistbook.jobs.models import Job, JobStatus, LineT
from hoistbook.labour.models import LabourEntry
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.parts.models import PartLine
from hoistbook.shops.plan_limits import require_job_capacity
from hoistbook.sync.transaction import ShopTransaction


def issue_invoice(
    transaction: ShopTransaction, *, job_id: UUID, request: IssueInvoiceRequest
) -> Invoice:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    existing_invoice = transaction.cache.find_record(Invoice, request.invoice_id)
    if existing_invoice and existing_invoice.job_id == job_id:
        return existing_invoice
    job = get_editable_job(transaction, job_id)
    snapshot = build_invoice_snapshot(
        transaction,
        job,
        part_lines=list_job_lines(transaction, PartLine, job_id),
        labour_entries=list_job_lines(transaction, LabourEntry, job_id),
    )
    # A new labour or tax rate changes the total without changing the job's version.
    total = snapshot.totals.total
    if job.version != request.expected_job_version or total != request.expected_total:
        message = f"job_id={job_id} now has version={job.version} and total={total}"
        raise ApiError(ErrorCode.JOB_CHANGED, message)
    return add_invoice(
        transaction,
        job,
        invoice_id=request.invoice_id,
        snapshot=snapshot,
        replaced_invoice_no=find_latest_invoice_no(transaction, job_id),
    )


def add_invoice(
    transaction: ShopTransaction,
    job: Job,
    *,
    invoice_id: UUID,
    snapshot: InvoiceSnapshot,
    replaced_invoice_no: str | None,
) -> Invoice:
    """Insert an invoice with the shop's next number, and lock `job`."""
    shop = transaction.get_shop()
    issued_at = transaction.changed_at
    invoice = Invoice(
        id=invoice_id,
        job_id=job.id,
        invoice_no=f"{shop.invoice_prefix}{shop.next_invoice_no}",
        sequence_no=shop.next_invoice_no,
        issue_date=issued_at.astimezone(ZoneInfo(shop.time_zone)).date(),
        replaced_invoice_no=replaced_invoice_no,
        snapshot=snapshot.model_dump(mode="json"),
    )
    transaction.add_record(invoice)
    shop.next_invoice_no += 1
    transaction.mark_changed(shop)
    overwrite_job_fields(
        transaction,
        job,
        {
            "status": JobStatus.INVOICED,
            "completed_at": job.completed_at or issued_at,
            "invoice_no": invoice.invoice_no,
            "invoiced_at": issued_at,
            "locked_totals": snapshot.totals.model_dump(mode="json"),
        },
    )
    record_activity(transaction, job, "job.invoice")
    return invoice


def supersede_invoice(
    transaction: ShopTransaction, *, job_id: UUID, invoice_id: UUID
) -> Invoice:
    """Unlock the job. A repeated request cannot supersede a later invoice."""
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    job = transaction.get_record(Job, job_id)
    invoice = transaction.get_record(Invoice, invoice_id)
    if invoice.job_id != job_id:
        message = f"invoice_id={invoice_id} does not belong to job_id={job_id}"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    if job.status != JobStatus.INVOICED:
        return invoice
    require_current_invoice(invoice)
    require_job_capacity(transaction)
    record_activity(transaction, job, "job.reopen")
    transaction.patch_record(invoice, {"superseded_at": transaction.now})
    overwrite_job_fields(
        transaction,
        job,
        {
            "status": JobStatus.OPEN,
            "completed_at": None,
            "invoice_no": None,
            "invoiced_at": None,
            "locked_totals": None,
        },
    )
    return invoice


def require_current_invoice(invoice: Invoice) -> None:
    if invoice.superseded_at:
        message = f"invoice_id={invoice.id} is superseded"
        raise ApiError(ErrorCode.INVOICE_SUPERSEDED, message)


def overwrite_job_fields(
    transaction: ShopTransaction, job: Job, fields: Mapping[str, object]
) -> None:
    """Set `fields` even if a server with a faster clock timestamped them later."""
    job.field_timestamps = {
        name: timestamp
        for name, timestamp in job.field_timestamps.items()
        if name not in fields
    }
    transaction.patch_record(job, fields)


def list_job_lines(
    transaction: ShopTransaction, model: type[LineT], job_id: UUID
) -> Sequence[LineT]:
    return transaction.session.scalars(
        select(model)
        .where(
            model.shop_id == transaction.shop_id,
            model.job_id == job_id,
            model.deleted_at.is_(None),
        )
        .order_by(model.created_at, model.id)
    ).all()


def find_latest_invoice_no(transaction: ShopTransaction, job_id: UUID) -> str | None:
    return transaction.session.scalar(
        select(Invoice.invoice_no)
        .where(Invoice.shop_id == transaction.shop_id, Invoice.job_id == job_id)
        .order_by(Invoice.sequence_no.desc())
        .limit(1)
    )
