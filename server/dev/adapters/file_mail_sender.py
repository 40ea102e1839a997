import time
from email.message import EmailMessage
from pathlib import Path


class FileMailSender:
    """Writes each message to an `.eml` file, named so that files sort by time."""

    def __init__(self, directory: Path):
        self._directory = directory
        self.from_address = "mail@hoistbook.example"

    def send_message(self, message: EmailMessage) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so that a reader never sees a partial message.
        temporary_path = self._directory / f"{time.time_ns()}.tmp"
        temporary_path.write_bytes(message.as_bytes())
        temporary_path.rename(temporary_path.with_suffix(".eml"))
