from uuid import uuid4

from hoistbook.activity.schemas import ActivityPage
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.builders.parts import build_create_part_line
from tests.support.clock import START_TIME, get_time
from tests.support.errors import get_error
from tests.support.invoices import request_reopen
from tests.support.sync import commit_mutations, push_mutations


def fetch_activity(client, job, **query) -> ActivityPage:
    response = client.get(f"/jobs/{job.id}/activity", params=query).raise_for_status()
    return ActivityPage.model_validate(response.json())


def fetch_actions(client, job) -> list[str]:
    return [entry.action for entry in fetch_activity(client, job).entries]


def test_entry_has_its_actor_action_and_time(mechanic_client, job, part_line):
    entry = fetch_activity(mechanic_client, job).entries[0]

    assert entry.actor_id == mechanic_client.member_id
    assert entry.action == "partLine.create"
    assert entry.changed_at == START_TIME


def test_entry_keeps_its_details_after_later_edits(admin_client, job, part_line):
    mutation = build_mutation("partLine.update", part_line.id, qty="4")

    commit_mutations(admin_client, [mutation])

    entries = fetch_activity(admin_client, job, limit=2).entries
    assert [entry.details.qty for entry in entries] == [4, 1]


def test_pricing_has_its_own_action(admin_client, job, part_line):
    mutation = build_mutation("partLine.update", part_line.id, unit_price="89")

    commit_mutations(admin_client, [mutation])

    assert fetch_actions(admin_client, job)[0] == "partLine.price"


def test_assigning_has_its_own_action(admin_client, job):
    mutation = build_mutation(
        "job.update", job.id, assigned_member_id=admin_client.member_id
    )

    commit_mutations(admin_client, [mutation])

    assert fetch_actions(admin_client, job)[0] == "job.assign"


def test_invoicing_is_listed_with_its_number(admin_client, job, invoice):
    entry = fetch_activity(admin_client, job).entries[0]

    assert entry.action == "job.invoice"
    assert entry.details.invoice_no == invoice.invoice_no


def test_reopening_is_listed_with_the_superseded_number(admin_client, job, invoice):
    request_reopen(admin_client, invoice)

    entry = fetch_activity(admin_client, job).entries[0]
    assert entry.action == "job.reopen"
    assert entry.details.invoice_no == invoice.invoice_no


def test_offline_change_is_ordered_by_when_it_was_made(admin_client, job):
    mutation = build_create_note(job_id=job.id, updated_at=get_time(minutes=-5))

    commit_mutations(admin_client, [mutation])

    assert fetch_actions(admin_client, job) == ["job.create", "note.create"]


def test_resent_mutation_is_listed_once(admin_client, job):
    mutation = build_create_note(job_id=job.id)

    commit_mutations(admin_client, [mutation])
    commit_mutations(admin_client, [mutation])

    assert fetch_actions(admin_client, job) == ["note.create", "job.create"]


def test_rejected_mutation_is_not_listed(mechanic_client, job):
    mutation = build_create_part_line(job_id=job.id, unit_price="89")

    push_mutations(mechanic_client, [mutation])

    assert fetch_actions(mechanic_client, job) == ["job.create"]


def test_edit_that_loses_to_a_later_one_is_not_listed(admin_client, job):
    later_edit = build_mutation("job.update", job.id, description="Later")
    earlier_edit = build_mutation(
        "job.update", job.id, description="Earlier", updated_at=get_time(minutes=-5)
    )

    commit_mutations(admin_client, [later_edit, earlier_edit])

    assert fetch_actions(admin_client, job) == ["job.update", "job.create"]


def test_pages_list_simultaneous_entries_once_each(admin_client, job):
    mutations = [build_create_note(job_id=job.id) for _ in range(4)]
    commit_mutations(admin_client, mutations)

    page = fetch_activity(admin_client, job, limit=2)
    next_page = fetch_activity(admin_client, job, limit=2, before=page.next_cursor)

    entry_ids = [entry.id for entry in page.entries + next_page.entries]
    assert entry_ids == [mutation["id"] for mutation in reversed(mutations)]


def test_last_page_has_no_cursor(admin_client, job):
    assert fetch_activity(admin_client, job, limit=1).next_cursor is None


def test_unknown_cursor_is_rejected(admin_client, job):
    response = admin_client.get(f"/jobs/{job.id}/activity?before={uuid4()}")

    assert get_error(response) == (422, "invalid_request")


def test_other_shop_cannot_read_activity(other_shop_client, job):
    response = other_shop_client.get(f"/jobs/{job.id}/activity")

    assert get_error(response) == (404, "not_found")
