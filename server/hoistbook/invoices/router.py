from uuid import UUID

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.invoices.schemas import (
    InvoiceRecord,
    IssueInvoiceRequest,
    ReopenInvoicedJobRequest,
)
from hoistbook.invoices.service import issue_invoice, supersede_invoice
from hoistbook.members.transactions import open_member_transaction

router = APIRouter(tags=["invoices"])


@router.post("/jobs/{job_id}/invoice")
def invoice_job(
    context: Context, member: CurrentMember, job_id: UUID, body: IssueInvoiceRequest
) -> InvoiceRecord:
    """Issue the next invoice number and lock the job. A retry returns that invoice."""
    with open_member_transaction(context, member) as transaction:
        invoice = issue_invoice(transaction, job_id=job_id, request=body)
    return InvoiceRecord.model_validate(invoice)


@router.post("/jobs/{job_id}/reopen")
def reopen_invoiced_job(
    context: Context,
    member: CurrentMember,
    job_id: UUID,
    body: ReopenInvoicedJobRequest,
) -> InvoiceRecord:
    """Unlock an invoiced job, and return its superseded invoice."""
    with open_member_transaction(context, member) as transaction:
        invoice = supersede_invoice(
            transaction, job_id=job_id, invoice_id=body.invoice_id
        )
    return InvoiceRecord.model_validate(invoice)
