from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from hoistbook.customers.models import Customer
from hoistbook.shops.models import Plan
from tests.support.builders.jobs import build_create_job
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.builders.parts import build_create_part_line
from tests.support.clock import START_TIME
from tests.support.errors import get_error
from tests.support.invoices import commit_invoice, request_invoice
from tests.support.shops import set_record_fields, set_shop_fields
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    pull_page,
    pull_record,
    push_mutations,
)


def create_empty_jobs(client, vehicle, job_count):
    set_shop_fields(client, plan=Plan.PRO)
    commit_mutations(
        client, [build_create_job(vehicle=vehicle) for _ in range(job_count)]
    )
    return pull_page(client).changes.jobs


def test_invoice_number_is_prefix_and_next_number(admin_client, priced_job):
    set_shop_fields(admin_client, invoice_prefix="HM/", next_invoice_no=1042)

    assert commit_invoice(admin_client, priced_job.id).invoice_no == "HM/1042"


def test_invoicing_stores_locked_totals(admin_client, invoice):
    job = pull_record(admin_client, invoice.job_id)

    assert (job.status, job.invoice_no) == ("invoiced", "INV-1")
    assert job.locked_totals.total == Decimal("198.00")


def test_invoicing_locks_job(admin_client, invoice):
    response = push_mutations(admin_client, [build_create_note(job_id=invoice.job_id)])

    assert (response.status_code, get_error_codes(response)) == (409, ["job_invoiced"])


def test_invoicing_locks_job_after_clock_moves_back(admin_client, priced_job, clock):
    commit_mutation(admin_client, build_mutation("job.complete", priced_job.id))
    clock.advance_time(timedelta(seconds=-1))

    commit_invoice(admin_client, priced_job.id)

    assert pull_record(admin_client, priced_job.id).status == "invoiced"


def test_mechanic_cannot_invoice(mechanic_client, priced_job):
    assert get_error(request_invoice(mechanic_client, priced_job)) == (403, "forbidden")


def test_other_shop_cannot_invoice(other_shop_client, priced_job):
    response = request_invoice(other_shop_client, priced_job)

    assert get_error(response) == (404, "not_found")


def test_unpriced_part_blocks_invoice(admin_client, job, part_line):
    assert get_error(request_invoice(admin_client, job)) == (409, "parts_unpriced")


def test_running_timer_blocks_invoice(admin_client, job, timer):
    assert get_error(request_invoice(admin_client, job)) == (409, "timer_running")


def test_invoice_omits_deleted_line(admin_client, priced_job, part_line):
    commit_mutation(admin_client, build_mutation("partLine.delete", part_line.id))

    assert len(commit_invoice(admin_client, priced_job.id).snapshot.part_lines) == 1


def test_invoice_omits_notes(note, invoice):
    assert note.body not in invoice.model_dump_json()


def test_stale_job_version_is_refused(admin_client, priced_job):
    commit_mutation(admin_client, build_create_note(job_id=priced_job.id))

    assert get_error(request_invoice(admin_client, priced_job)) == (409, "job_changed")


def test_total_from_previous_rate_is_refused(admin_client, priced_job):
    set_shop_fields(admin_client, labour_rate=Decimal(90))

    assert get_error(request_invoice(admin_client, priced_job)) == (409, "job_changed")


def test_refused_request_uses_no_number(admin_client, priced_job):
    request_invoice(admin_client, priced_job, expected_total="1.00")

    assert commit_invoice(admin_client, priced_job.id).invoice_no == "INV-1"


def test_retried_request_returns_same_invoice(admin_client, priced_job, invoice):
    response = request_invoice(admin_client, priced_job, invoice_id=invoice.id)

    assert response.json() == invoice.model_dump(mode="json")


def test_job_cannot_be_invoiced_twice(admin_client, priced_job, invoice):
    assert get_error(request_invoice(admin_client, priced_job)) == (409, "job_invoiced")


def test_invoice_ignores_later_changes(admin_client, customer, invoice):
    set_record_fields(admin_client, Customer, customer.id, name="Priya Smith")
    set_shop_fields(
        admin_client,
        tax_rate=Decimal("0.2"),
        labour_rate=Decimal(150),
        logo_key="new-logo",
        address="1 New Street",
    )

    assert pull_record(admin_client, invoice.id) == invoice


def test_issue_date_uses_shop_time_zone(admin_client, priced_job, clock):
    set_shop_fields(admin_client, time_zone="Pacific/Auckland")
    clock.advance_time(datetime(2027, 3, 31, 20, tzinfo=UTC) - START_TIME)

    assert commit_invoice(admin_client, priced_job.id).issue_date == date(2027, 4, 1)


def test_concurrent_invoices_get_consecutive_numbers(admin_client, vehicle):
    jobs = create_empty_jobs(admin_client, vehicle, job_count=20)

    with ThreadPoolExecutor(len(jobs)) as executor:
        futures = [
            executor.submit(request_invoice, admin_client, job, expected_total="0")
            for job in jobs
        ]

    invoice_numbers = {future.result().json()["invoiceNo"] for future in futures}
    assert invoice_numbers == {f"INV-{number}" for number in range(1, 21)}


def test_line_and_concurrent_invoice_never_both_succeed(admin_client, vehicle):
    for job in create_empty_jobs(admin_client, vehicle, job_count=10):
        mutation = build_create_part_line(job_id=job.id, unit_price="10")

        with ThreadPoolExecutor() as executor:
            push = executor.submit(push_mutations, admin_client, [mutation])
            issue = executor.submit(
                request_invoice, admin_client, job, expected_total="0"
            )

        [line_error] = get_error_codes(push.result())
        _, invoice_error = get_error(issue.result())
        assert (line_error, invoice_error) in [
            (None, "job_changed"),
            ("job_invoiced", None),
        ]
