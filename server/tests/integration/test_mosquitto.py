"""The production broker adapters, on Mosquitto with the shipped configuration."""

from threading import Thread

import pytest

from hoistbook.adapters.mosquitto import MosquittoAccessControl
from hoistbook.adapters.mqtt_publisher import MqttEventPublisher
from hoistbook.live_updates.schemas import BrokerCredentials
from tests.support.builders.customers import build_create_customer
from tests.support.builders.notes import build_create_note
from tests.support.builders.parts import build_create_part_line
from tests.support.errors import get_error
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_page,
    push_mutations,
)


@pytest.fixture
def settings(settings, mosquitto):
    return settings.model_copy(update={"mqtt_public_url": mosquitto.websocket_url})


@pytest.fixture
def event_publisher(mosquitto):
    return MqttEventPublisher(mosquitto.settings)


@pytest.fixture
def broker_access_control(mosquitto):
    return MosquittoAccessControl(mosquitto.settings)


@pytest.fixture
def device(connect_device, admin_client):
    return connect_device(request_credentials(admin_client))


def request_credentials(client):
    response = client.post("/live-updates/credentials").raise_for_status()
    return BrokerCredentials.model_validate(response.json())


def receive_latest_event(device, client):
    """Return the event of the shop's latest write, skipping those of fixtures."""
    sync_version = pull_page(client).sync_version
    event = device.receive_event()
    while event.payload["syncVersion"] < sync_version:
        event = device.receive_event()
    return event


def test_device_receives_job_event_after_push(mechanic_client, job, device):
    commit_mutation(mechanic_client, build_create_part_line(job_id=job.id))

    event = receive_latest_event(device, mechanic_client)

    assert event.topic == f"shop/{job.shop_id}/jobs"
    assert event.payload["jobId"] == str(job.id)


def test_another_shops_topic_is_refused(device, other_shop_client):
    other_topic = request_credentials(other_shop_client).topics[0]

    assert device.subscribe(other_topic) == "Not authorized"


@pytest.mark.parametrize(
    "topic", ["#", "shop/#", "shop/+/jobs", "$SYS/#", "$CONTROL/#"]
)
def test_wildcard_subscription_is_refused(device, topic):
    assert device.subscribe(topic) == "Not authorized"


def test_device_cannot_publish_to_own_shop(device):
    assert device.publish(device.credentials.topics[0]) == "Not authorized"


def test_device_cannot_publish_control_commands(device):
    assert device.publish("$CONTROL/dynamic-security/v1") == "Not authorized"


def test_reused_client_id_does_not_disconnect_device(
    device, connect_device, mechanic_client
):
    # Every MqttDevice sends the same client id.
    connect_device(request_credentials(mechanic_client))

    assert device.subscribe(device.credentials.topics[0]) == "Granted QoS 0"


def test_sign_out_disconnects_device(admin_client, device):
    admin_client.delete("/auth/session")

    assert device.disconnected.wait(TIMEOUT_SECONDS)


def test_new_credentials_disconnect_previous_connection(admin_client, device):
    request_credentials(admin_client)

    assert device.disconnected.wait(TIMEOUT_SECONDS)


def test_publisher_reconnects_after_broker_restart(
    admin_client, job, device, mosquitto, connect_device
):
    commit_mutation(admin_client, build_create_customer())
    receive_latest_event(device, admin_client)
    mosquitto.stop()
    mosquitto.start()
    reconnected_device = connect_device(device.credentials)

    commit_mutation(admin_client, build_create_note(job_id=job.id))

    event = receive_latest_event(reconnected_device, admin_client)
    assert event.payload["jobId"] == str(job.id)


def test_push_succeeds_with_broker_down(admin_client, mosquitto):
    mosquitto.stop()

    response = push_mutations(admin_client, [build_create_customer()])

    assert get_error_codes(response) == [None]


def test_credentials_return_503_with_broker_down(admin_client, mosquitto):
    mosquitto.stop()

    response = admin_client.post("/live-updates/credentials")

    assert get_error(response) == (503, "service_unavailable")


def test_publisher_closes_while_publishing(mosquitto, device):
    publisher = MqttEventPublisher(mosquitto.settings)
    for _ in range(10_000):
        publisher.publish_event(device.credentials.topics[0], b"{}")
    wait_until(lambda: device.receive_event().payload == {})
    close_thread = Thread(target=publisher.close, daemon=True)

    close_thread.start()
    close_thread.join(TIMEOUT_SECONDS)

    assert not close_thread.is_alive()
