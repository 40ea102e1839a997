import json
from queue import Queue
from threading import Event
from urllib.parse import urlsplit

from paho.mqtt.client import CallbackAPIVersion, Client, MQTTv5
from paho.mqtt.reasoncodes import ReasonCode

from hoistbook.live_updates.schemas import BrokerCredentials
from tests.support.broker import PublishedEvent
from tests.support.polling import TIMEOUT_SECONDS


class MqttDevice:
    """A device's WebSocket connection. Each call returns the broker's response."""

    def __init__(self, credentials: BrokerCredentials):
        self.credentials = credentials
        self.disconnected = Event()
        self._reason_codes = Queue()
        self._messages = Queue()
        # MQTT 5 reports a refused publish, which 3.1.1 drops silently.
        self._client = Client(
            CallbackAPIVersion.VERSION2,
            client_id="test-device",
            protocol=MQTTv5,
            transport="websockets",
            reconnect_on_failure=False,
        )
        self._client.username_pw_set(credentials.username, credentials.password)
        self._client.on_connect = self._handle_acknowledgement
        self._client.on_publish = self._handle_acknowledgement
        self._client.on_subscribe = self._handle_acknowledgement
        self._client.on_message = self._handle_message
        self._client.on_disconnect = lambda *_: self.disconnected.set()

    def connect(self) -> ReasonCode:
        url = urlsplit(self.credentials.url)
        self._client.connect(url.hostname, url.port)
        self._client.loop_start()
        return self._reason_codes.get(timeout=TIMEOUT_SECONDS)

    def subscribe(self, topic: str) -> ReasonCode:
        self._client.subscribe(topic)
        [reason_code] = self._reason_codes.get(timeout=TIMEOUT_SECONDS)
        return reason_code

    def publish(self, topic: str) -> ReasonCode:
        self._client.publish(topic, "{}", qos=1)
        return self._reason_codes.get(timeout=TIMEOUT_SECONDS)

    def receive_event(self) -> PublishedEvent:
        message = self._messages.get(timeout=TIMEOUT_SECONDS)
        return PublishedEvent(message.topic, json.loads(message.payload))

    def close(self) -> None:
        self._client.disconnect()
        self._client.loop_stop()

    def _handle_acknowledgement(self, _client, _userdata, _packet, reason, _properties):
        self._reason_codes.put(reason)

    def _handle_message(self, _client, _userdata, message):
        self._messages.put(message)
