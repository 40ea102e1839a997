"""The production API and worker on PostgreSQL, Mosquitto, MinIO, Redis and SMTP."""

import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID, uuid4

import httpx2
import pytest
from pydantic import SecretStr
from sqlalchemy import text

from hoistbook.auth.models import User
from hoistbook.auth.service import create_device_session
from hoistbook.body_limits import MAX_BODY_BYTE_COUNT
from hoistbook.clock import get_system_time
from hoistbook.live_updates.schemas import BrokerCredentials
from hoistbook.settings import Settings
from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.transaction import increment_sync_version
from tests.support.builders.customers import build_create_customer
from tests.support.builders.photos import build_image
from tests.support.builders.shops import build_shop_request
from tests.support.errors import get_error
from tests.support.network import find_free_port
from tests.support.photos import download_image, get_storage_key, post_logo
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.server_process import (
    API_COMMAND,
    CELERY_COMMAND,
    HOST,
    is_port_listening,
    run_server_process,
)
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_record,
    push_mutations,
)
from tests.support.team import generate_email, post_invite

WORKER_COMMAND = [*CELERY_COMMAND, "worker"]
SECRET_NAMES = [
    "ENCRYPTION_KEY",
    "MQTT_PASSWORD",
    "S3_SECRET_ACCESS_KEY",
    "SESSION_SECRET",
]


@pytest.fixture
def services(
    monkeypatch, redis_server, mosquitto, minio_settings, smtp_listener, empty_outbox
):
    monkeypatch.setenv("MQTT_PUBLIC_URL", mosquitto.websocket_url)
    for name, value in [*mosquitto.settings, *minio_settings, *smtp_listener.settings]:
        if isinstance(value, SecretStr):
            monkeypatch.setenv(name.upper(), value.get_secret_value())
        elif value is not None:
            monkeypatch.setenv(name.upper(), str(value))


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def api(services, api_port, tmp_path):
    command = [*API_COMMAND, f"--port={api_port}"]
    with run_server_process(command, tmp_path / "api.log") as process:
        wait_until(lambda: is_port_listening(api_port))
        yield process


@pytest.fixture
def worker(services, tmp_path):
    with run_server_process(WORKER_COMMAND, tmp_path / "worker.log") as process:
        process.wait_for_log_text("Worker started")
        yield process


@pytest.fixture
def session_token(services, session_factory):
    """Inserted directly, because the production sign-in would contact Apple."""
    now = get_system_time()
    user = User(id=uuid4(), apple_subject=uuid4().hex, created_at=now)
    with session_factory.begin() as session:
        session.add(user)
        session.flush()
        return create_device_session(
            session, user_id=user.id, secret=Settings().session_secret, now=now
        ).session_token


@pytest.fixture
def client(api, api_port, session_token):
    with httpx2.Client(
        base_url=f"http://{HOST}:{api_port}",
        headers={"Authorization": f"Bearer {session_token}"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture(autouse=True)
def shop_id(client, session_factory):
    """Makes `client` the admin of a Pro shop."""
    response = client.post("/shops", json=build_shop_request()).raise_for_status()
    shop_id = UUID(response.json()["membership"]["shopId"])
    with session_factory.begin() as session:
        session.get_one(Shop, (shop_id, shop_id)).plan = Plan.PRO
    return shop_id


@contextmanager
def lock_shop_row(session_factory, shop_id):
    with session_factory() as session:
        increment_sync_version(session, shop_id)
        yield session


def count_blocked_queries(session_factory):
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with session_factory() as session:
        return session.scalar(query)


def test_write_reaches_subscribed_device(client, shop_id, connect_device):
    response = client.post("/live-updates/credentials")
    device = connect_device(BrokerCredentials.model_validate(response.json()))

    commit_mutation(client, build_create_customer())

    assert device.receive_event().topic == f"shop/{shop_id}/changes"


def test_uploaded_image_can_be_downloaded(client):
    storage_key = get_storage_key(post_logo(client, build_image(size=(40, 30))))

    assert download_image(client, storage_key).size == (40, 30)


def test_worker_sends_mail_that_api_queued(client, worker, smtp_listener):
    email = generate_email()

    post_invite(client, email)

    wait_until(lambda: smtp_listener.messages)
    assert smtp_listener.messages[0]["To"] == email


def test_api_refuses_oversized_chunked_body(client):
    chunks = iter([bytes(MAX_BODY_BYTE_COUNT // 8)] * 9)

    response = client.post("/sync/push", content=chunks)

    assert get_error(response) == (413, "payload_too_large")


def test_logs_omit_private_values(client, api, worker, session_token, smtp_listener):
    email = generate_email()
    smtp_listener.recipient_reply = f"550 {email} is unknown"

    commit_mutation(client, build_create_customer(name="Priya"))
    client.get("/catalogue/parts", params={"query": "Priya"})
    post_invite(client, email)

    worker.wait_for_log_text("was rejected")
    log = str(api.list_log_entries() + worker.list_log_entries())
    private_values = ["Priya", email, session_token, *map(os.getenv, SECRET_NAMES)]
    assert [value for value in private_values if value in log] == []


def test_api_finishes_request_after_sigterm(
    client, api, api_port, session_factory, shop_id
):
    with ThreadPoolExecutor() as executor, lock_shop_row(session_factory, shop_id):
        push = executor.submit(push_mutations, client, [build_create_customer()])
        wait_until(lambda: count_blocked_queries(session_factory))
        api.send_sigterm()
        wait_until(lambda: not is_port_listening(api_port))

    api.wait_for_exit()
    assert get_error_codes(push.result()) == [None]
    assert api.list_log_entries()[-1]["message"] == "API stopped"


def test_worker_finishes_scan_after_sigterm(client, session_factory, shop_id, tmp_path):
    invite_id = UUID(post_invite(client, generate_email()).json()["id"])

    with (
        lock_shop_row(session_factory, shop_id) as locking_session,
        run_server_process(WORKER_COMMAND, tmp_path / "worker.log") as worker,
    ):
        wait_until(lambda: count_blocked_queries(session_factory))
        worker.send_sigterm()
        locking_session.rollback()
        worker.wait_for_exit()

    assert pull_record(client, invite_id).mail_status == "sent"
    assert "Worker stopped" in worker.read_log()
