"""The production worker and beat, on a Redis server that each test starts."""

import pytest

from hoistbook.adapters.scan_queue import CeleryScanQueue
from hoistbook.clock import get_system_time
from hoistbook.worker.celery_app import create_celery_app
from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import wait_until
from tests.support.processes import run_process
from tests.support.scan_queue import FakeScanQueue
from tests.support.server_process import CELERY_COMMAND
from tests.support.sync import pull_record


@pytest.fixture
def clock():
    """The worker uses the system clock, so the API must too."""
    return get_system_time


@pytest.fixture
def scan_queue(redis_url):
    return CeleryScanQueue(create_celery_app(redis_url))


@pytest.fixture
def worker(redis_server, monkeypatch, smtp_listener):
    monkeypatch.setenv("SMTP_PORT", str(smtp_listener.settings.smtp_port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    with run_process([*CELERY_COMMAND, "worker"], cwd=SERVER_DIRECTORY):
        yield


@pytest.fixture
def beat(worker, tmp_path):
    pid_path = tmp_path / "beat.pid"
    command = [*CELERY_COMMAND, "beat", f"--pidfile={pid_path}"]
    with run_process(command, cwd=SERVER_DIRECTORY):
        wait_until(pid_path.exists)
        yield


def test_worker_runs_requested_scan(worker, invite, smtp_listener):
    wait_until(lambda: smtp_listener.messages)

    assert smtp_listener.messages[0]["To"] == invite.email


@pytest.mark.parametrize("scan_queue", [FakeScanQueue()])
def test_beat_recovers_lost_request(beat, invite, smtp_listener):
    wait_until(lambda: smtp_listener.messages)

    assert smtp_listener.messages[0]["To"] == invite.email


def test_route_succeeds_with_redis_down(admin_client, invite):
    assert pull_record(admin_client, invite.id).mail_status == "queued"
