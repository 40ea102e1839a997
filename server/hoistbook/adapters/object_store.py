"""What the server needs from the store that holds photos and logos."""

from typing import Protocol


class ObjectStore(Protocol):
    """Every method raises `ApiError` (`service_unavailable`) if the store fails."""

    def put_object(self, key: str, content: bytes, *, content_type: str) -> None: ...

    def find_object(self, key: str) -> bytes | None:
        """Return the content of `key`, or None if no such object exists."""

    def delete_objects(self, prefix: str) -> None:
        """Delete every object under `prefix`, which ends with a slash."""
