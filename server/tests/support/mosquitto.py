"""A real Mosquitto process, set up as docs/deployment.md describes."""

import getpass
import os
import secrets
import shutil
import subprocess
from pathlib import Path

from hoistbook.adapters.mqtt_client import MqttSettings
from tests.support.network import find_free_port
from tests.support.polling import TIMEOUT_SECONDS, wait_until

SHIPPED_CONFIG_PATH = Path(__file__).parents[2] / "deploy/mosquitto/mosquitto.conf"
HOST = "127.0.0.1"
SERVER_USERNAME = "hoistbook-server"


def find_executable(name: str) -> str:
    search_path = os.pathsep.join([*os.get_exec_path(), "/usr/sbin"])
    path = shutil.which(name, path=search_path)
    if path is None:
        raise FileNotFoundError(f"{name} is not on PATH; install Mosquitto 2")
    return path


def run_mosquitto_ctrl(arguments: list[str]) -> None:
    command = [find_executable("mosquitto_ctrl"), *arguments]
    subprocess.run(command, check=True, timeout=TIMEOUT_SECONDS)


class MosquittoProcess:
    """Keeps its ports and credentials across `stop` and `start`, for fault tests."""

    def __init__(self, data_directory: Path):
        self._config_path = data_directory / "mosquitto.conf"
        self._security_path = data_directory / "dynamic-security.json"
        self._log_path = data_directory / "mosquitto.log"
        self._password = secrets.token_hex()
        self._mqtt_port = find_free_port()
        self._websocket_port = find_free_port()
        self._process: subprocess.Popen | None = None
        self.websocket_url = f"ws://{HOST}:{self._websocket_port}"
        self.settings = MqttSettings(
            mqtt_host=HOST,
            mqtt_port=self._mqtt_port,
            mqtt_tls=False,
            mqtt_username=SERVER_USERNAME,
            mqtt_password=self._password,
        )

    def initialise_and_start(self) -> None:
        self._write_config()
        run_mosquitto_ctrl(
            [
                "dynsec",
                "init",
                str(self._security_path),
                SERVER_USERNAME,
                self._password,
            ]
        )
        self.start()
        address = ["-h", HOST, "-p", str(self._mqtt_port)]
        credentials = ["-u", SERVER_USERNAME, "-P", self._password]
        acl = ["admin", "publishClientSend", "shop/#", "allow"]
        # Changing its own role disconnects mosquitto_ctrl, which exits after 10 s.
        run_mosquitto_ctrl([*address, *credentials, "dynsec", "addRoleACL", *acl])

    def start(self) -> None:
        command = [find_executable("mosquitto"), "-c", self._config_path]
        with self._log_path.open("w") as log_file:
            self._process = subprocess.Popen(command, stderr=log_file)
        wait_until(self._is_ready)

    def stop(self) -> None:
        if self._process:
            self._process.terminate()
            self._process.wait(TIMEOUT_SECONDS)
            self._process = None

    def is_running(self) -> bool:
        return self._process is not None

    def _is_ready(self) -> bool:
        log = self._log_path.read_text()
        if self._process.poll() is not None:
            raise RuntimeError(f"mosquitto exited during start-up:\n{log}")
        return " running\n" in log

    def _write_config(self) -> None:
        config = SHIPPED_CONFIG_PATH.read_text()
        replacements = {
            "listener 1883 ": f"listener {self._mqtt_port} ",
            "listener 9001 ": f"listener {self._websocket_port} ",
            "/var/lib/mosquitto/dynamic-security.json": str(self._security_path),
        }
        for shipped_text, test_text in replacements.items():
            assert shipped_text in config
            config = config.replace(shipped_text, test_text)
        # Started as root, Mosquitto would switch to a user that cannot write its data.
        self._config_path.write_text(f"user {getpass.getuser()}\n{config}")
