"""Threads that push and pull without pause, and resend as devices do."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from functools import partial
from threading import Event
from uuid import UUID

from httpx2 import Client, Response, TransportError

from hoistbook.sync.schemas import PullResponse
from tests.support.api_process import STARTUP_TIMEOUT_SECONDS
from tests.support.builders.parts import build_create_part_line
from tests.support.polling import wait_until
from tests.support.sync import get_error_codes, push_mutations

WRITER_COUNT = 4
BATCH_SIZE = 3
PROGRESS_LINE_COUNT = 60


def retry_request(send_request: Callable[[], Response]) -> Response:
    """Resend after a connection failure or a 503, and return any other response."""
    responses = []

    def attempt_request() -> bool:
        with suppress(TransportError):
            responses.append(send_request())
        return bool(responses) and responses[-1].status_code != 503

    wait_until(attempt_request, STARTUP_TIMEOUT_SECONDS)
    return responses[-1].raise_for_status()


class SyncWorkload:
    """Adds part lines to one job, while a reader follows the shop with one cursor."""

    def __init__(self, job_id: UUID):
        self.acknowledged_line_ids: list[UUID] = []
        self.pulled_line_ids: list[UUID] = []
        self._job_id = job_id
        self._cursor: str | None = None
        self._stop_requested = Event()

    @contextmanager
    def run_threads(self, clients: Sequence[Client]) -> Iterator[None]:
        """Write through `clients` before, during and after the `with` block."""
        with ThreadPoolExecutor(WRITER_COUNT + 1) as executor:
            futures = [executor.submit(self._read_until_stopped, clients[0])]
            for index in range(WRITER_COUNT):
                client = clients[index % len(clients)]
                futures.append(executor.submit(self._write_until_stopped, client))
            try:
                self.wait_for_progress()
                yield
                self.wait_for_progress()
            finally:
                self._stop_requested.set()
                for future in futures:
                    future.result()
        wait_until(lambda: self._pull_page(clients[0]).remaining_count == 0)

    def wait_for_progress(self) -> None:
        expected_count = len(self.acknowledged_line_ids) + PROGRESS_LINE_COUNT
        wait_until(lambda: len(self.acknowledged_line_ids) >= expected_count)

    def _write_until_stopped(self, client: Client) -> None:
        while not self._stop_requested.is_set():
            batch = [
                build_create_part_line(job_id=self._job_id) for _ in range(BATCH_SIZE)
            ]
            response = retry_request(partial(push_mutations, client, batch))
            assert get_error_codes(response) == [None] * BATCH_SIZE
            self.acknowledged_line_ids.extend([line["recordId"] for line in batch])

    def _read_until_stopped(self, client: Client) -> None:
        while not self._stop_requested.is_set():
            self._pull_page(client)

    def _pull_page(self, client: Client) -> PullResponse:
        query = {"since": self._cursor}
        response = retry_request(partial(client.get, "/sync/pull", params=query))
        page = PullResponse.model_validate(response.json())
        self.pulled_line_ids.extend(line.id for line in page.changes.part_lines)
        self._cursor = page.cursor
        return page
