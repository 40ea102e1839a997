"""Queues the mail that carries a device's PDF. The server renders no PDF itself."""

from uuid import UUID

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.invoices.models import Invoice, InvoiceEmail
from hoistbook.invoices.schemas import InvoiceSnapshot
from hoistbook.invoices.service import require_current_invoice
from hoistbook.mail.message import Mail, MailAttachment
from hoistbook.mail.outbox import queue_mail
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.shops.models import Plan
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sync.transaction import ShopTransaction

MAX_PDF_BYTE_COUNT = 5 * 1024 * 1024
PDF_SIGNATURE = b"%PDF-"


def build_pdf_attachment(*, file_name: str, content: bytes) -> MailAttachment:
    if len(content) > MAX_PDF_BYTE_COUNT:
        message = f"file has byte_count={len(content)}; limit={MAX_PDF_BYTE_COUNT}"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    if not content.startswith(PDF_SIGNATURE):
        raise ApiError(ErrorCode.INVALID_REQUEST, "file is not a PDF")
    return MailAttachment(
        filename=file_name, content_type="application/pdf", content=content
    )


def queue_invoice_email(
    transaction: ShopTransaction,
    *,
    invoice_id: UUID,
    email_id: UUID,
    recipient: str,
    attachment: MailAttachment,
) -> InvoiceEmail:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    existing_email = transaction.cache.find_record(InvoiceEmail, email_id)
    if existing_email and existing_email.invoice_id == invoice_id:
        return existing_email
    shop = transaction.get_shop()
    invoice = transaction.get_record(Invoice, invoice_id)
    require_current_invoice(invoice)
    snapshot = InvoiceSnapshot.model_validate(invoice.snapshot)
    if snapshot.shop.plan != Plan.PRO:
        require_pro_plan(shop)

    email = InvoiceEmail(id=email_id, invoice_id=invoice_id, recipient=recipient)
    transaction.add_record(email)
    mail = Mail(
        to_address=recipient,
        subject=f"Invoice {invoice.invoice_no} from {snapshot.shop.name}",
        text=build_mail_text(invoice.invoice_no, snapshot),
        reply_to_address=shop.email,
        attachments=[attachment],
    )
    queue_mail(transaction, mail, owner=email)
    return email


def build_mail_text(invoice_no: str, snapshot: InvoiceSnapshot) -> str:
    shop = snapshot.shop
    paragraphs = [
        f"Hello {snapshot.customer.name},",
        f"Your invoice {invoice_no} for {snapshot.vehicle.registration} is attached. "
        f"The total is {shop.currency} {snapshot.totals.total:,f}.",
        shop.payment_instructions,
        f"Thank you,\n{shop.name}",
    ]
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
