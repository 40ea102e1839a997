"""Publishes events from a background thread, so that no write waits for the broker."""

import asyncio
import logging
from contextlib import suppress
from threading import Thread

import aiomqtt

from hoistbook.adapters.mqtt_client import MqttSettings, create_mqtt_client

MAX_QUEUED_EVENT_COUNT = 10_000
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class MqttEventPublisher:
    """Delivers at most once: devices recover a lost event with their next pull."""

    def __init__(self, settings: MqttSettings):
        self._settings = settings
        self._queue = asyncio.Queue[tuple[str, bytes]](MAX_QUEUED_EVENT_COUNT)
        self._loop = asyncio.SelectorEventLoop()
        self._task = self._loop.create_task(self._maintain_connection())
        self._thread = Thread(target=self._run_loop, daemon=True)
        self._thread.start()

    def publish_event(self, topic: str, payload: bytes) -> None:
        self._loop.call_soon_threadsafe(self._enqueue_event, topic, payload)

    def close(self) -> None:
        self._loop.call_soon_threadsafe(self._task.cancel)
        self._thread.join()
        self._loop.close()

    def _run_loop(self) -> None:
        with suppress(asyncio.CancelledError):
            self._loop.run_until_complete(self._task)

    def _enqueue_event(self, topic: str, payload: bytes) -> None:
        with suppress(asyncio.QueueFull):
            self._queue.put_nowait((topic, payload))

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._publish_until_disconnected()
            except* aiomqtt.MqttError as errors:
                logger.warning("MQTT connection failed: %s", errors.exceptions[0])
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _publish_until_disconnected(self) -> None:
        client = create_mqtt_client(self._settings)
        async with client, asyncio.TaskGroup() as tasks:
            tasks.create_task(self._publish_queued_events(client))
            # There is no subscription: this only raises as soon as the socket closes.
            await anext(client.messages)

    async def _publish_queued_events(self, client: aiomqtt.Client) -> None:
        while True:
            topic, payload = await self._queue.get()
            await client.publish(topic, payload)
