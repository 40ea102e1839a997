"""Runs the production entry points with the commands in docs/deployment.md."""

import json
import socket
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import TIMEOUT_SECONDS, wait_until

HOST = "127.0.0.1"
API_COMMAND = [
    *[sys.executable, "-m", "uvicorn"],
    *["--factory", "hoistbook.main:create_production_app"],
    "--timeout-graceful-shutdown=25",
]
CELERY_COMMAND = [
    *[sys.executable, "-m", "celery"],
    *["--quiet", "--app", "hoistbook.worker.main"],
]


def is_port_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    log_path: Path

    def send_sigterm(self) -> None:
        self.process.terminate()

    def wait_for_exit(self) -> None:
        self.process.wait(TIMEOUT_SECONDS)

    def wait_for_log_text(self, text: str) -> None:
        wait_until(lambda: text in self.read_log())

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_log_entries(self) -> list[dict]:
        return [json.loads(line) for line in self.read_log().splitlines()]


@contextmanager
def run_server_process(
    command: Sequence[str], log_path: Path
) -> Iterator[ServerProcess]:
    """Capture stdout and stderr in `log_path`, and print them for a failure report."""
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            yield ServerProcess(process, log_path)
        finally:
            process.kill()
            print(log_path.read_text())
