"""Invoices and reopens jobs as a device does."""

from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from httpx2 import Response
from pydantic_core import to_jsonable_python

from hoistbook.invoices.schemas import InvoiceRecord
from hoistbook.jobs.schemas import JobRecord
from tests.support.builders.mutations import convert_keys_to_camel_case
from tests.support.sync import pull_record


def request_invoice(client: TestClient, job: JobRecord, **overrides) -> Response:
    """The default `expected_total` is that of the `priced_job` fixture."""
    defaults = {
        "invoice_id": uuid4(),
        "expected_job_version": job.version,
        "expected_total": "198.00",
    }
    body = to_jsonable_python(convert_keys_to_camel_case(defaults | overrides))
    return client.post(f"/jobs/{job.id}/invoice", json=body)


def commit_invoice(client: TestClient, job_id: UUID, **overrides) -> InvoiceRecord:
    """Invoice the job's latest version, and fail the test unless that succeeds."""
    response = request_invoice(client, pull_record(client, job_id), **overrides)
    assert response.status_code == 200, response.text
    return InvoiceRecord.model_validate(response.json())


def request_reopen(client: TestClient, invoice: InvoiceRecord) -> Response:
    body = {"invoiceId": str(invoice.id)}
    return client.post(f"/jobs/{invoice.job_id}/reopen", json=body)
