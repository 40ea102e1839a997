import pytest

from hoistbook.shops.models import Plan
from hoistbook.shops.plan_limits import FREE_JOB_LIMIT
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.clock import START_TIME, get_time
from tests.support.errors import get_error
from tests.support.invoices import commit_invoice, request_reopen
from tests.support.shops import set_shop_fields
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    pull_record,
    push_mutations,
)


@pytest.fixture
def superseded_invoice(admin_client, invoice):
    request_reopen(admin_client, invoice).raise_for_status()
    return pull_record(admin_client, invoice.id)


def test_reopening_marks_invoice_superseded(superseded_invoice):
    assert superseded_invoice.superseded_at == START_TIME


def test_reopening_clears_lock(admin_client, superseded_invoice):
    job = pull_record(admin_client, superseded_invoice.job_id)

    assert (job.status, job.invoice_no, job.locked_totals) == ("open", None, None)


def test_earlier_edit_is_accepted_after_reopening(admin_client, superseded_invoice):
    mutation = build_create_note(
        job_id=superseded_invoice.job_id, updated_at=get_time(minutes=-30)
    )

    assert get_error_codes(push_mutations(admin_client, [mutation])) == [None]


def test_replacement_names_superseded_invoice(admin_client, superseded_invoice):
    invoice = commit_invoice(admin_client, superseded_invoice.job_id)

    assert (invoice.invoice_no, invoice.replaced_invoice_no) == ("INV-2", "INV-1")


def test_retried_reopen_succeeds(admin_client, superseded_invoice):
    assert request_reopen(admin_client, superseded_invoice).status_code == 200


def test_delayed_reopen_cannot_supersede_replacement(admin_client, superseded_invoice):
    commit_invoice(admin_client, superseded_invoice.job_id)

    response = request_reopen(admin_client, superseded_invoice)

    assert get_error(response) == (409, "invoice_superseded")


def test_reopen_rejects_invoice_of_other_job(admin_client, vehicle, invoice):
    other_job = commit_mutation(admin_client, build_create_job(vehicle=vehicle))
    mismatched_invoice = invoice.model_copy(update={"job_id": other_job.id})

    response = request_reopen(admin_client, mismatched_invoice)

    assert get_error(response) == (404, "not_found")


def test_mechanic_cannot_reopen(mechanic_client, invoice):
    assert get_error(request_reopen(mechanic_client, invoice)) == (403, "forbidden")


def test_reopening_counts_towards_free_job_limit(admin_client, vehicle, invoice):
    set_shop_fields(admin_client, plan=Plan.FREE)
    commit_mutations(
        admin_client, [build_create_job(vehicle=vehicle) for _ in range(FREE_JOB_LIMIT)]
    )

    response = request_reopen(admin_client, invoice)

    assert get_error(response) == (402, "job_limit_reached")


def test_deleting_reopened_job_keeps_invoice(admin_client, superseded_invoice):
    mutation = build_mutation("job.delete", superseded_invoice.job_id)

    commit_mutation(admin_client, mutation)

    assert pull_record(admin_client, superseded_invoice.id) == superseded_invoice
