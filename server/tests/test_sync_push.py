from dataclasses import replace
from uuid import uuid4

import pytest

from hoistbook.jobs.models import Job, JobStatus
from hoistbook.sync.cursor import decode_cursor, encode_cursor
from tests.support.builders.customers import build_create_customer
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.errors import get_error
from tests.support.shops import set_record_fields
from tests.support.sync import (
    commit_mutation,
    commit_mutations,
    get_error_codes,
    pull_page,
    pull_record,
    push_mutations,
)


def test_mutations_apply_in_order(admin_client):
    customer_id = uuid4()
    mutations = [
        build_create_customer(record_id=customer_id),
        build_mutation("customer.update", customer_id, name="Sam"),
    ]

    commit_mutations(admin_client, mutations)

    assert pull_record(admin_client, customer_id).name == "Sam"


def test_resend_returns_original_receipt(admin_client):
    mutations = [build_create_customer()]
    first_response = push_mutations(admin_client, mutations)

    assert push_mutations(admin_client, mutations).json() == first_response.json()


def test_resend_is_not_applied_again(mechanic_client, note):
    deletion = build_mutation("note.delete", note.id)
    commit_mutations(
        mechanic_client, [deletion, build_mutation("note.restore", note.id)]
    )

    assert commit_mutation(mechanic_client, deletion).deleted_at is None


def test_receipt_precedes_business_checks(admin_client, job):
    mutation = build_create_note(job_id=job.id)
    commit_mutation(admin_client, mutation)
    set_record_fields(admin_client, Job, job.id, status=JobStatus.INVOICED)

    assert get_error_codes(push_mutations(admin_client, [mutation])) == [None]


def test_rejected_mutation_stays_rejected(admin_client, invoiced_job):
    mutations = [build_create_note(job_id=invoiced_job.id)]
    push_mutations(admin_client, mutations)
    set_record_fields(admin_client, Job, invoiced_job.id, status=JobStatus.OPEN)

    assert get_error_codes(push_mutations(admin_client, mutations)) == ["job_invoiced"]


def test_duplicate_within_one_push_is_applied_once(admin_client):
    response = push_mutations(admin_client, [build_create_customer()] * 2)

    assert get_error_codes(response) == [None, None]


def test_record_id_cannot_be_reused_by_another_type(admin_client, job):
    response = push_mutations(admin_client, [build_create_customer(record_id=job.id)])

    assert get_error_codes(response) == ["already_exists"]


@pytest.mark.parametrize(
    "invalid_mutation",
    [None, "text", {}, {"type": []}, {"type": "shop.unknown"}],
    ids=str,
)
def test_invalid_mutation_is_rejected_alone(admin_client, invalid_mutation):
    response = push_mutations(admin_client, [invalid_mutation, build_create_customer()])

    assert response.status_code == 200
    assert get_error_codes(response) == ["invalid_request", None]


def test_mutation_after_rejection_is_committed(mechanic_client, job):
    push_mutations(
        mechanic_client, [build_create_customer(), build_create_note(job_id=job.id)]
    )

    assert len(pull_page(mechanic_client).changes.notes) == 1


def test_status_is_403_when_any_result_is_forbidden(mechanic_client, job):
    mutations = [build_create_note(job_id=job.id), build_create_customer()]

    response = push_mutations(mechanic_client, mutations)

    assert response.status_code == 403
    assert get_error_codes(response) == [None, "forbidden"]


def test_status_409_takes_precedence_over_403(mechanic_client, invoiced_job):
    mutations = [build_create_customer(), build_create_note(job_id=invoiced_job.id)]

    response = push_mutations(mechanic_client, mutations)

    assert response.status_code == 409
    assert get_error_codes(response) == ["forbidden", "job_invoiced"]


def test_cursor_one_version_ahead_requires_reset(admin_client):
    cursor = decode_cursor(pull_page(admin_client).cursor)
    since = encode_cursor(replace(cursor, sync_version=cursor.sync_version + 1))

    response = admin_client.post(
        "/sync/push", params={"since": since}, json={"mutations": []}
    )

    assert get_error(response) == (410, "sync_reset_required")
