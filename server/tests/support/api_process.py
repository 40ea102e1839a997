"""The production entry point, in a process that a test may kill."""

import os
import subprocess

import httpx2

from tests.support.database import SERVER_DIRECTORY
from tests.support.network import find_free_port
from tests.support.polling import wait_until
from tests.support.server_process import API_COMMAND, HOST

STARTUP_TIMEOUT_SECONDS = 90


class ApiProcess:
    """Keeps its port across `kill` and `start`."""

    def __init__(self, environment: dict[str, str]):
        self._environment = os.environ | environment
        self._port = find_free_port()
        self._process: subprocess.Popen | None = None
        self.base_url = f"http://{HOST}:{self._port}"

    def start(self) -> None:
        self._process = subprocess.Popen(
            [*API_COMMAND, f"--host={HOST}", f"--port={self._port}"],
            cwd=SERVER_DIRECTORY,
            env=self._environment,
        )
        with httpx2.Client(base_url=self.base_url) as client:
            wait_until(lambda: self._is_ready(client), STARTUP_TIMEOUT_SECONDS)

    def kill(self) -> None:
        if self._process:
            self._process.kill()
            self._process.wait()

    def _is_ready(self, client: httpx2.Client) -> bool:
        if (exit_code := self._process.poll()) is not None:
            raise RuntimeError(f"uvicorn exited during start-up: exit_code={exit_code}")
        try:
            return client.get("/health").is_success
        except httpx2.TransportError:
            return False
