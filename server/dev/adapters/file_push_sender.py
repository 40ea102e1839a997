from pydantic import TypeAdapter

from dev.adapters.directory_object_store import get_object_directory
from hoistbook.adapters.push_sender import PushMessage
from hoistbook.settings import DatabaseSettings

MESSAGE_ADAPTER = TypeAdapter(PushMessage)


class FilePushSender:
    """Appends each message to a JSON Lines file that is deleted with the database."""

    def __init__(self, settings: DatabaseSettings):
        self._path = get_object_directory(settings) / "notifications.jsonl"

    def send_message(self, message: PushMessage) -> None:
        self._path.parent.mkdir(parents=True, exist_ok=True)
        with self._path.open("ab") as file:
            file.write(MESSAGE_ADAPTER.dump_json(message) + b"\n")

    def list_messages(self) -> list[PushMessage]:
        if not self._path.exists():
            return []
        # The last element is empty, or a line that the worker is still writing.
        lines = self._path.read_bytes().split(b"\n")[:-1]
        return [MESSAGE_ADAPTER.validate_json(line) for line in lines]
