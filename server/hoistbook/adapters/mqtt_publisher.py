"""Publishes events from paho's own thread, so that no write waits for the broker."""

import logging
import socket
import ssl
from collections import deque
from threading import Lock
from typing import Any

from paho.mqtt.client import Client
from paho.mqtt.enums import CallbackAPIVersion
from paho.mqtt.reasoncodes import ReasonCode

from hoistbook.adapters.mqtt_client import TIMEOUT_SECONDS, MqttSettings

MAX_QUEUED_EVENT_COUNT = 10_000
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def set_tcp_nodelay(_client: Client, _userdata: object, tcp_socket: Any) -> None:
    """Nagle's algorithm would delay a small event by about 40 ms."""
    tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)


def log_disconnection(
    _client: Client, _userdata: object, _flags: object, reason: ReasonCode, _: object
) -> None:
    if reason.is_failure:
        logger.warning("MQTT connection failed: %s", reason)


def create_publishing_client(settings: MqttSettings) -> Client:
    client = Client(CallbackAPIVersion.VERSION2)
    client.username_pw_set(
        settings.mqtt_username, settings.mqtt_password.get_secret_value()
    )
    if settings.mqtt_tls:
        client.tls_set_context(ssl.create_default_context())
    client.connect_timeout = TIMEOUT_SECONDS
    client.reconnect_delay_set(RECONNECT_DELAY_SECONDS, RECONNECT_DELAY_SECONDS)
    client.on_socket_open = set_tcp_nodelay
    client.on_connect_fail = lambda *_: logger.warning("MQTT broker is unreachable")
    client.on_disconnect = log_disconnection
    return client


class MqttEventPublisher:
    """Delivers at most once: devices recover a lost event with their next pull."""

    def __init__(self, settings: MqttSettings):
        # paho would discard an event that is published while it is disconnected.
        self._queue = deque[tuple[str, bytes]](maxlen=MAX_QUEUED_EVENT_COUNT)
        self._queue_lock = Lock()
        self._client = create_publishing_client(settings)
        self._client.on_connect = lambda *_: self._publish_queued_events()
        self._client.connect_async(settings.mqtt_host, settings.mqtt_port)
        self._client.loop_start()

    def publish_event(self, topic: str, payload: bytes) -> None:
        self._queue.append((topic, payload))
        self._publish_queued_events()

    def close(self) -> None:
        self._client.disconnect()
        self._client.loop_stop()

    def _publish_queued_events(self) -> None:
        with self._queue_lock:
            while self._queue and self._client.is_connected():
                self._client.publish(*self._queue.popleft())
