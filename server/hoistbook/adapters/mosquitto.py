"""Manages device credentials through Mosquitto's dynamic security plugin."""

import asyncio
import json
import secrets
from uuid import UUID, uuid4

import aiomqtt
from pydantic import BaseModel, Field

from hoistbook.adapters.mqtt_client import (
    TIMEOUT_SECONDS,
    MqttSettings,
    create_mqtt_client,
)
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.live_updates.topics import list_shop_topics

CONTROL_TOPIC = "$CONTROL/dynamic-security/v1"
# These mean that the broker is already in the requested state.
IDEMPOTENT_ERRORS = {"Role already exists", "Client not found"}

Command = dict[str, object]


class CommandResponse(BaseModel):
    command: str
    error: str | None = None
    correlation_id: str | None = Field(default=None, alias="correlationData")


class ResponseMessage(BaseModel):
    responses: list[CommandResponse]


class MosquittoAccessControl:
    def __init__(self, settings: MqttSettings):
        self._settings = settings

    def grant_access(self, *, username: str, shop_id: UUID) -> str:
        password = secrets.token_urlsafe(32)
        role_name = f"shop-{shop_id}"
        acls = [
            {"acltype": "subscribeLiteral", "topic": topic, "allow": True}
            for topic in list_shop_topics(shop_id)
        ]
        self._run_commands(
            {"command": "createRole", "rolename": role_name, "acls": acls},
            {"command": "deleteClient", "username": username},
            {
                "command": "createClient",
                "username": username,
                "password": password,
                "roles": [{"rolename": role_name}],
            },
        )
        return password

    def revoke_access(self, *, username: str) -> None:
        self._run_commands({"command": "deleteClient", "username": username})

    def _run_commands(self, *commands: Command) -> None:
        try:
            responses = asyncio.run(self._send_commands(commands))
        except (aiomqtt.MqttError, TimeoutError) as error:
            message = "The MQTT broker did not respond"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        for response in responses:
            if response.error and response.error not in IDEMPOTENT_ERRORS:
                message = f"Broker command {response.command} failed: {response.error}"
                raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message)

    async def _send_commands(
        self, commands: tuple[Command, ...]
    ) -> list[CommandResponse]:
        correlation_id = str(uuid4())
        tagged = [
            {**command, "correlationData": correlation_id} for command in commands
        ]
        client = create_mqtt_client(self._settings)
        async with asyncio.timeout(TIMEOUT_SECONDS), client:
            await client.subscribe(f"{CONTROL_TOPIC}/response")
            await client.publish(CONTROL_TOPIC, json.dumps({"commands": tagged}))
            # The topic also carries the responses to other processes' commands.
            while True:
                message = await anext(client.messages)
                body = ResponseMessage.model_validate_json(message.payload)
                if body.responses[0].correlation_id == correlation_id:
                    return body.responses
