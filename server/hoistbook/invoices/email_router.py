from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.invoices.emails import build_pdf_attachment, queue_invoice_email
from hoistbook.invoices.schemas import InvoiceEmailRecord
from hoistbook.mail.addresses import MailboxAddress
from hoistbook.members.transactions import open_member_transaction

FILE_NAME_PATTERN = r"^[\w-]{1,40}\.pdf$"

router = APIRouter(tags=["invoices"], form_limits={"max_files": 1})


@router.post("/invoices/{invoice_id}/send", status_code=HTTPStatus.ACCEPTED)
def send_invoice(
    context: Context,
    member: CurrentMember,
    invoice_id: UUID,
    *,
    email_id: Annotated[UUID, Form(alias="emailId")],
    recipient: Annotated[MailboxAddress, Form()],
    file_name: Annotated[str, Form(alias="fileName", pattern=FILE_NAME_PATTERN)],
    file: UploadFile,
) -> InvoiceEmailRecord:
    """Queue a mail with the PDF `file` attached. `emailId` is the idempotency key."""
    attachment = build_pdf_attachment(file_name=file_name, content=file.file.read())
    with open_member_transaction(context, member) as transaction:
        email = queue_invoice_email(
            transaction,
            invoice_id=invoice_id,
            email_id=email_id,
            recipient=recipient,
            attachment=attachment,
        )
    return InvoiceEmailRecord.model_validate(email)
