"""Manages device credentials on the dev broker (`dev/backend/broker.mts`)."""

import asyncio
import json
import secrets
from uuid import UUID

import aiomqtt

from hoistbook.adapters.mqtt_client import MqttSettings, create_mqtt_client
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.live_updates.topics import list_shop_topics

CONTROL_TOPIC = "control/access"


class FakeBrokerAccessControl:
    def __init__(self, settings: MqttSettings):
        self._settings = settings

    def grant_access(self, *, username: str, shop_id: UUID) -> str:
        password = secrets.token_urlsafe(24)
        grant = {"password": password, "topics": list_shop_topics(shop_id)}
        self._send_command(json.dumps({"username": username, "grant": grant}))
        return password

    def revoke_access(self, *, username: str) -> None:
        self._send_command(json.dumps({"username": username, "grant": None}))

    def _send_command(self, payload: str) -> None:
        try:
            asyncio.run(self._publish_command(payload))
        except aiomqtt.MqttError as error:
            message = f"Publishing to topic={CONTROL_TOPIC} failed"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error

    async def _publish_command(self, payload: str) -> None:
        # The broker applies the command before it acknowledges a QoS 1 message.
        async with create_mqtt_client(self._settings) as client:
            await client.publish(CONTROL_TOPIC, payload, qos=1)
