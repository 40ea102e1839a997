"""Runs real Kannel from the deployment template, with its fake carrier."""

import secrets
import socket
import subprocess
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from string import Template
from urllib.parse import quote_from_bytes, unquote_to_bytes

from dev.adapters.logging_text_gateway import SENDER_NUMBERS, WEBHOOK_SECRET
from hoistbook.adapters.kannel import KannelSettings
from tests.support.database import SERVER_DIRECTORY
from tests.support.network import find_free_port
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.sms import CUSTOMER_PHONE

TEMPLATE_PATH = SERVER_DIRECTORY / "deploy" / "kannel" / "kannel.conf"
FAKE_CARRIER_GROUP = """
group = smsc
smsc = fake
smsc-id = fake
port = ${CARRIER_PORT}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1
"""


def build_kannel_settings(*, webhook_url: str) -> KannelSettings:
    return KannelSettings(
        kannel_username="hoistbook",
        kannel_password=secrets.token_hex(),
        kannel_sender_numbers=SENDER_NUMBERS[0],
        kannel_webhook_url=webhook_url,
        kannel_webhook_secret=WEBHOOK_SECRET,
    )


def decode_field(field: str) -> bytes:
    return unquote_to_bytes(field.replace("+", " "))


class FakeCarrier:
    """The customer's end of Kannel's fake SMSC, which has one line per segment."""

    def __init__(self, connection: socket.socket):
        self._stream = connection.makefile("rw", encoding="utf-8")

    def close(self) -> None:
        self._stream.close()

    def send_text(self, text: str) -> None:
        self._send_segment(f"text {text}")

    def send_ucs2_text(self, text: str) -> None:
        self._send_segment(f"ucs2 {quote_from_bytes(text.encode('utf-16-be'))}")

    def receive_payload(self, *, segment_count: int) -> bytes:
        return b"".join(self._receive_segment() for _ in range(segment_count))

    def _send_segment(self, content: str) -> None:
        self._stream.write(f"{CUSTOMER_PHONE} {SENDER_NUMBERS[0]} {content}\n")
        self._stream.flush()

    def _receive_segment(self) -> bytes:
        _, _, kind, content = self._stream.readline().rstrip("\n").split(" ", 3)
        if kind == "text":
            return content.encode()
        return decode_field(content.split(" ")[-1])


class KannelInstance:
    def __init__(self, directory: Path, *, api_port: int):
        self._directory = directory
        self._api_address = f"127.0.0.1:{api_port}"
        self._carrier_port = find_free_port()
        self._sendsms_port = find_free_port()
        self.url = f"http://127.0.0.1:{self._sendsms_port}"
        self.settings = build_kannel_settings(webhook_url=f"http://{self._api_address}")

    @contextmanager
    def run_processes(self) -> Iterator[FakeCarrier]:
        config_path = self._write_config()
        with ExitStack() as stack:
            stack.enter_context(run_box("bearerbox", config_path, "Start-up done"))
            stack.enter_context(
                run_box("smsbox", config_path, "Connected to bearerbox")
            )
            address = ("127.0.0.1", self._carrier_port)
            connection = socket.create_connection(address, TIMEOUT_SECONDS)
            carrier = FakeCarrier(stack.enter_context(connection))
            stack.callback(carrier.close)
            yield carrier

    def _write_config(self) -> Path:
        (self._directory / "messages").mkdir()
        (self._directory / "reports").mkdir()
        api_url = f"http://kannel:{WEBHOOK_SECRET}@{self._api_address}"
        config = Template(TEMPLATE_PATH.read_text() + FAKE_CARRIER_GROUP).substitute(
            CARRIER_PORT=self._carrier_port,
            KANNEL_ADMIN_PASSWORD=secrets.token_hex(),
            KANNEL_ADMIN_PORT=find_free_port(),
            KANNEL_INBOUND_URL=f"{api_url}/webhooks/kannel/inbound",
            KANNEL_PASSWORD=self.settings.kannel_password.get_secret_value(),
            KANNEL_SENDSMS_PORT=self._sendsms_port,
            KANNEL_SMSBOX_PORT=find_free_port(),
            KANNEL_SPOOL_DIRECTORY=self._directory,
            KANNEL_USERNAME=self.settings.kannel_username,
        )
        config_path = self._directory / "kannel.conf"
        config_path.write_text(config)
        return config_path


@contextmanager
def run_box(program: str, config_path: Path, ready_message: str) -> Iterator[None]:
    log_path = config_path.with_name(f"{program}.log")
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen([program, config_path], stderr=log_file) as process,
    ):
        try:
            wait_until(lambda: ready_message.encode() in log_path.read_bytes())
            yield
        finally:
            process.kill()
