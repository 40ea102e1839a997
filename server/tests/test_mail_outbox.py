"""The outbox and the SMTP adapter, against a real SMTP listener."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from hoistbook.adapters.smtp import SmtpMailSender
from hoistbook.errors import ApiError
from hoistbook.mail.message import Mail, MailAttachment
from hoistbook.mail.outbox import queue_mail
from hoistbook.mail.tasks import CLAIM_DURATION, claim_next_mail, send_queued_mail
from hoistbook.members.models import Member
from tests.support.shops import (
    open_server_transaction,
    set_shop_fields,
)
from tests.support.sync import pull_record


@pytest.fixture
def mail_sender(smtp_listener):
    return SmtpMailSender(smtp_listener.settings)


def queue_test_mail(client, **overrides):
    """Queue a mail whose owner is the member of `client`."""
    fields = {"to_address": "dana@example.com", "subject": "Hello", "text": "Grüße"}
    with open_server_transaction(client) as transaction:
        owner = transaction.get_record(Member, client.member_id)
        queue_mail(transaction, Mail(**fields | overrides), owner=owner)


def get_mail_status(client):
    return pull_record(client, client.member_id).mail_status


def test_owner_shows_sent_status(admin_client, context):
    queue_test_mail(admin_client)

    send_queued_mail(context)

    assert get_mail_status(admin_client) == "sent"


def test_attachment_arrives_unchanged(admin_client, context, smtp_listener):
    pdf = MailAttachment(
        filename="INV-1.pdf", content_type="application/pdf", content=bytes(range(256))
    )
    queue_test_mail(admin_client, attachments=[pdf])

    send_queued_mail(context)

    (part,) = smtp_listener.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == (pdf.filename, pdf.content)


def test_message_has_reply_to(admin_client, context, smtp_listener):
    queue_test_mail(admin_client, reply_to_address="shop@example.com")

    send_queued_mail(context)

    assert smtp_listener.messages[0]["Reply-To"] == "shop@example.com"


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\u2028", "=?utf-8?q?=0D=0A?="])
def test_line_break_adds_no_header(admin_client, context, smtp_listener, line_break):
    text = f"Hello {line_break}X-Extra: 1"
    set_shop_fields(admin_client, name=text)
    queue_test_mail(admin_client, subject=text, reply_to_address=text)

    send_queued_mail(context)

    (message,) = smtp_listener.messages
    assert "X-Extra" not in message
    assert all(len(value.splitlines()) == 1 for value in message.values())


def test_recipient_with_line_break_is_refused(admin_client):
    with pytest.raises(ApiError, match="to_address"):
        queue_test_mail(admin_client, to_address="dana@example.com\n")


def test_mail_is_sent_after_outage(admin_client, context, smtp_listener, clock):
    smtp_listener.stop()
    queue_test_mail(admin_client)
    send_queued_mail(context)
    smtp_listener.start()

    clock.advance_time(timedelta(seconds=5))
    send_queued_mail(context)

    assert len(smtp_listener.messages) == 1


def test_retry_waits_for_backoff(admin_client, context, smtp_listener):
    smtp_listener.recipient_reply = "451 Try again later"
    queue_test_mail(admin_client)
    send_queued_mail(context)
    smtp_listener.recipient_reply = "250 OK"

    send_queued_mail(context)

    assert get_mail_status(admin_client) == "queued"


def test_rejected_recipient_fails(admin_client, context, smtp_listener):
    smtp_listener.recipient_reply = "550 No such user"
    queue_test_mail(admin_client)

    send_queued_mail(context)

    assert get_mail_status(admin_client) == "failed"


def test_mail_fails_after_5_days(admin_client, context, smtp_listener, clock):
    smtp_listener.stop()
    queue_test_mail(admin_client)
    clock.advance_time(timedelta(days=5))

    send_queued_mail(context)

    assert get_mail_status(admin_client) == "failed"


def test_claim_of_killed_worker_expires(admin_client, context, clock):
    queue_test_mail(admin_client)
    claim_next_mail(context)

    clock.advance_time(CLAIM_DURATION)
    send_queued_mail(context)

    assert get_mail_status(admin_client) == "sent"


def test_concurrent_scans_send_each_mail_once(admin_client, context, smtp_listener):
    for _ in range(6):
        queue_test_mail(admin_client)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_queued_mail, [context] * 3))

    assert len(smtp_listener.messages) == 6


def test_revoked_invite_is_not_mailed(admin_client, context, smtp_listener, invite):
    admin_client.delete(f"/invites/{invite.id}")

    send_queued_mail(context)

    assert smtp_listener.messages == []
