"""The server's own connection settings for the MQTT broker."""

import socket
import ssl

import aiomqtt
from pydantic import SecretStr

from hoistbook.settings import EnvironmentSettings

TIMEOUT_SECONDS = 5


class MqttSettings(EnvironmentSettings):
    mqtt_host: str
    mqtt_port: int = 1883
    mqtt_tls: bool = False
    mqtt_username: str
    mqtt_password: SecretStr


def create_mqtt_client(settings: MqttSettings) -> aiomqtt.Client:
    return aiomqtt.Client(
        settings.mqtt_host,
        settings.mqtt_port,
        username=settings.mqtt_username,
        password=settings.mqtt_password.get_secret_value(),
        tls_context=ssl.create_default_context() if settings.mqtt_tls else None,
        timeout=TIMEOUT_SECONDS,
        # Nagle's algorithm would delay a small event by about 40 ms.
        socket_options=[(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)],
    )
