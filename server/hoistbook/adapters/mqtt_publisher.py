"""Publishes from a background thread, so that the broker cannot stall a write."""

import asyncio
import logging
import threading
from collections import deque
from contextlib import suppress

import aiomqtt
import uvloop

from hoistbook.adapters.mqtt_client import MqttSettings, create_mqtt_client

FLUSH_TIMEOUT_SECONDS = 0.002
MAX_QUEUED_EVENT_COUNT = 10_000
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class MqttEventPublisher:
    """Delivers at most once: devices recover a lost event with their next pull.

    It never cancels a connect or a publish. aiomqtt awaits both with
    `asyncio.wait_for`, which can swallow a cancellation on Python 3.11.
    """

    def __init__(self, settings: MqttSettings):
        self._settings = settings
        self._queue = deque[tuple[str, bytes]](maxlen=MAX_QUEUED_EVENT_COUNT)
        self._close_requested = asyncio.Event()
        # Set by a queued event, a disconnection or a close request.
        self._state_changed = asyncio.Event()
        self._queue_flushed = threading.Event()
        self._loop = uvloop.new_event_loop()
        self._thread = threading.Thread(target=self._run_loop, daemon=True)
        self._thread.start()

    def publish_event(self, topic: str, payload: bytes) -> None:
        """Pause briefly, or the caller would keep the GIL and delay the event.

        A backlog or a lost connection causes no pause after the first.
        """
        was_idle = self._queue_flushed.is_set()
        self._queue_flushed.clear()
        self._loop.call_soon_threadsafe(self._enqueue_event, topic, payload)
        if was_idle:
            self._queue_flushed.wait(FLUSH_TIMEOUT_SECONDS)

    def close(self) -> None:
        self._loop.call_soon_threadsafe(self._request_close)
        self._thread.join()

    def _run_loop(self) -> None:
        with asyncio.Runner(loop_factory=lambda: self._loop) as runner:
            runner.run(self._maintain_connection())

    def _enqueue_event(self, topic: str, payload: bytes) -> None:
        self._queue.append((topic, payload))
        self._state_changed.set()

    def _request_close(self) -> None:
        self._close_requested.set()
        self._state_changed.set()

    async def _maintain_connection(self) -> None:
        while not self._close_requested.is_set():
            try:
                async with create_mqtt_client(self._settings) as client:
                    await self._publish_until_disconnected(client)
            except aiomqtt.MqttError as error:
                logger.warning("MQTT connection failed: %s", error)
            with suppress(TimeoutError):
                async with asyncio.timeout(RECONNECT_DELAY_SECONDS):
                    await self._close_requested.wait()

    async def _publish_until_disconnected(self, client: aiomqtt.Client) -> None:
        # There is no subscription: this only raises as soon as the socket closes.
        disconnection = asyncio.create_task(anext(client.messages))
        disconnection.add_done_callback(lambda _: self._state_changed.set())
        try:
            while not (disconnection.done() or self._close_requested.is_set()):
                if self._queue:
                    topic, payload = self._queue.popleft()
                    await client.publish(topic, payload)
                else:
                    self._queue_flushed.set()
                    self._state_changed.clear()
                    await self._state_changed.wait()
        finally:
            disconnection.cancel()
            with suppress(asyncio.CancelledError):
                await disconnection
