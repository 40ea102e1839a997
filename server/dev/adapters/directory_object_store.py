import shutil
from pathlib import Path

from sqlalchemy import make_url

from hoistbook.settings import DatabaseSettings

OBJECTS_DIRECTORY = Path(__file__).parents[3] / "dev" / ".data" / "objects"


def get_object_directory(settings: DatabaseSettings) -> Path:
    """Each database has its own directory, which is deleted with it."""
    url = make_url(settings.database_url.get_secret_value())
    return OBJECTS_DIRECTORY / str(url.database)


def delete_object_directory(settings: DatabaseSettings) -> None:
    shutil.rmtree(get_object_directory(settings), ignore_errors=True)


class DirectoryObjectStore:
    """Stores each object as a file whose relative path is its key."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def put_object(self, key: str, content: bytes, *, content_type: str) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def find_object(self, key: str) -> bytes | None:
        path = self.directory / key
        return path.read_bytes() if path.is_file() else None

    def delete_objects(self, prefix: str) -> None:
        shutil.rmtree(self.directory / prefix, ignore_errors=True)
