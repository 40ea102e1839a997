import pytest

from tests.support.builders.mutations import build_mutation
from tests.support.clock import get_time
from tests.support.invoices import commit_invoice
from tests.support.sync import get_error_codes, pull_record, push_mutations


def push_shop_update(client, **fields) -> str | None:
    """Return the error code, or None if the update is accepted."""
    mutation = build_mutation("shop.update", client.shop_id, **fields)
    [error_code] = get_error_codes(push_mutations(client, [mutation]))
    return error_code


@pytest.fixture
def invoice_a15(admin_client, priced_job):
    push_shop_update(admin_client, invoice_prefix="A1", next_invoice_no=5)
    return commit_invoice(admin_client, priced_job.id)


def test_currency_can_change_before_first_invoice(admin_client):
    assert push_shop_update(admin_client, currency="NZD") is None


def test_currency_is_locked_after_first_invoice(admin_client, invoice):
    assert push_shop_update(admin_client, currency="NZD") == "currency_locked"


def test_unchanged_currency_is_accepted(admin_client, invoice):
    assert push_shop_update(admin_client, currency="AUD") is None


def test_next_number_cannot_be_lowered(admin_client, invoice):
    assert push_shop_update(admin_client, next_invoice_no=1) == "invoice_number_too_low"


def test_higher_next_number_wins_over_later_edit(admin_client):
    push_shop_update(admin_client, next_invoice_no=10)

    push_shop_update(admin_client, next_invoice_no=50, updated_at=get_time(minutes=-5))

    assert pull_record(admin_client, admin_client.shop_id).next_invoice_no == 50


def test_prefix_that_would_later_repeat_number_is_refused(admin_client, invoice_a15):
    assert push_shop_update(admin_client, invoice_prefix="A") == "invoice_number_used"


@pytest.mark.parametrize(("prefix", "next_no"), [("A", 16), ("", 6), ("_", 6)])
def test_unused_numbering_is_accepted(admin_client, invoice_a15, prefix, next_no):
    error_code = push_shop_update(
        admin_client, invoice_prefix=prefix, next_invoice_no=next_no
    )

    assert error_code is None
