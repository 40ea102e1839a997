from datetime import timedelta
from uuid import uuid4

import pytest

from hoistbook.adapters.smtp import SmtpMailSender
from hoistbook.invoices.emails import MAX_PDF_BYTE_COUNT
from hoistbook.mail.tasks import send_queued_mail
from hoistbook.shops.models import Plan
from tests.support.errors import get_error
from tests.support.invoices import commit_invoice, request_reopen
from tests.support.shops import set_shop_fields
from tests.support.sync import pull_page

PDF_CONTENT = b"%PDF-1.7\n\xff\x00\n%%EOF"
SHOP_EMAIL = "service@harbour.example"


@pytest.fixture
def mail_sender(smtp_listener):
    return SmtpMailSender(smtp_listener.settings)


@pytest.fixture
def invoice(admin_client, priced_job):
    set_shop_fields(admin_client, plan=Plan.PRO, email=SHOP_EMAIL)
    return commit_invoice(admin_client, priced_job.id)


def request_send(client, invoice, content=PDF_CONTENT, **overrides):
    defaults = {
        "emailId": str(uuid4()),
        "recipient": "priya@example.com",
        "fileName": "INV-1.pdf",
    }
    return client.post(
        f"/invoices/{invoice.id}/send",
        data=defaults | overrides,
        files={"file": content},
    )


def list_mail_statuses(client):
    return [email.mail_status for email in pull_page(client).changes.invoice_emails]


def test_mail_carries_uploaded_pdf(admin_client, invoice, context, smtp_listener):
    request_send(admin_client, invoice)

    send_queued_mail(context)

    [attachment] = smtp_listener.messages[0].iter_attachments()
    assert attachment.get_filename() == "INV-1.pdf"
    assert attachment.get_content() == PDF_CONTENT


def test_send_requests_mail_scan(admin_client, invoice, scan_queue):
    request_send(admin_client, invoice)

    assert scan_queue.scan_names == ["send_queued_mail"]


def test_replies_go_to_shop(admin_client, invoice, context, smtp_listener):
    request_send(admin_client, invoice)

    send_queued_mail(context)

    assert smtp_listener.messages[0]["Reply-To"] == SHOP_EMAIL


@pytest.fixture
def deferred_mail(admin_client, invoice, context, smtp_listener):
    smtp_listener.stop()
    request_send(admin_client, invoice)
    send_queued_mail(context)


@pytest.mark.usefixtures("deferred_mail")
def test_mail_stays_queued_during_smtp_outage(admin_client):
    assert list_mail_statuses(admin_client) == ["queued"]


@pytest.mark.usefixtures("deferred_mail")
def test_pdf_is_delivered_after_smtp_outage(
    admin_client, context, smtp_listener, clock
):
    smtp_listener.start()
    clock.advance_time(timedelta(minutes=1))

    send_queued_mail(context)

    [attachment] = smtp_listener.messages[0].iter_attachments()
    assert attachment.get_content() == PDF_CONTENT
    assert list_mail_statuses(admin_client) == ["sent"]


def test_refused_recipient_fails(admin_client, invoice, context, smtp_listener):
    smtp_listener.recipient_reply = "550 No such user"
    request_send(admin_client, invoice)

    send_queued_mail(context)

    assert list_mail_statuses(admin_client) == ["failed"]


def test_retried_request_sends_one_mail(admin_client, invoice, context, smtp_listener):
    email_id = str(uuid4())
    request_send(admin_client, invoice, emailId=email_id)
    request_send(admin_client, invoice, emailId=email_id).raise_for_status()

    send_queued_mail(context)

    assert len(smtp_listener.messages) == 1


def test_shop_name_cannot_add_header(admin_client, priced_job, context, smtp_listener):
    set_shop_fields(admin_client, plan=Plan.PRO, name="Motors\r\nX-Extra: 1")
    request_send(admin_client, commit_invoice(admin_client, priced_job.id))

    send_queued_mail(context)

    assert "X-Extra" not in smtp_listener.messages[0]


@pytest.mark.parametrize(
    "fields",
    [
        {"recipient": ""},
        {"recipient": "priya@example.com\r\nBcc: other@example.com"},
        {"fileName": "INV-1.exe"},
        {"content": b"<html>"},
    ],
    ids=repr,
)
def test_send_rejects_invalid_field(admin_client, invoice, fields):
    response = request_send(admin_client, invoice, **fields)

    assert get_error(response) == (422, "invalid_request")


def test_send_rejects_oversized_pdf(admin_client, invoice):
    content = PDF_CONTENT.ljust(MAX_PDF_BYTE_COUNT + 1)

    assert request_send(admin_client, invoice, content).status_code == 413


def test_mechanic_cannot_send(mechanic_client, invoice):
    assert get_error(request_send(mechanic_client, invoice)) == (403, "forbidden")


def test_other_shop_cannot_send(other_shop_client, invoice):
    assert get_error(request_send(other_shop_client, invoice)) == (404, "not_found")


def test_superseded_invoice_cannot_be_sent(admin_client, invoice):
    request_reopen(admin_client, invoice)

    assert get_error(request_send(admin_client, invoice)) == (409, "invoice_superseded")


def test_invoice_issued_on_free_plan_cannot_be_sent(admin_client, priced_job):
    set_shop_fields(admin_client, plan=Plan.FREE)

    response = request_send(admin_client, commit_invoice(admin_client, priced_job.id))

    assert get_error(response) == (402, "pro_plan_required")


def test_invoice_issued_on_pro_is_sent_after_downgrade(admin_client, invoice, context):
    set_shop_fields(admin_client, plan=Plan.FREE)
    request_send(admin_client, invoice)

    send_queued_mail(context)

    assert list_mail_statuses(admin_client) == ["sent"]
