from concurrent.futures import ThreadPoolExecutor
from itertools import cycle

import pytest

from tests.support.builders.jobs import build_create_job
from tests.support.builders.labour import build_start_timer
from tests.support.builders.parts import build_create_part_line
from tests.support.clock import get_time
from tests.support.invoices import commit_invoice
from tests.support.sync import commit_mutation, commit_mutations, pull_page, pull_record


@pytest.fixture
def clients(client, connect_admin, start_api):
    return [client, connect_admin(start_api())]


def map_concurrently(function, clients, arguments):
    """Call `function(client, argument)` for all `arguments`, alternating clients."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, cycle(clients), arguments))


def test_cursor_misses_no_write_of_either_process(workload, clients):
    with workload.run_threads(clients):
        workload.wait_for_progress()

    assert sorted(workload.pulled_line_ids) == sorted(workload.acknowledged_line_ids)


def test_batch_sent_to_both_processes_is_applied_once(clients, job):
    batch = [build_create_part_line(job_id=job.id) for _ in range(50)]

    map_concurrently(commit_mutations, clients, [batch] * 4)

    assert pull_record(clients[0], job.id).version == job.version + len(batch)


def test_concurrent_invoices_get_consecutive_numbers(clients, vehicle):
    jobs = [
        commit_mutation(clients[0], build_create_job(vehicle=vehicle)) for _ in range(5)
    ]

    invoices = map_concurrently(
        lambda client, job: commit_invoice(client, job.id, expected_total="0.00"),
        clients,
        jobs,
    )

    assert sorted(invoice.sequence_no for invoice in invoices) == [1, 2, 3, 4, 5]


def test_concurrent_starts_leave_one_timer_running(clients, job):
    starts = [
        build_start_timer(job_id=job.id, started_at=get_time(minutes=-index))
        for index in range(8)
    ]

    map_concurrently(commit_mutation, clients, starts)

    entries = pull_page(clients[0]).changes.labour_entries
    assert [entry.ended_at for entry in entries].count(None) == 1
