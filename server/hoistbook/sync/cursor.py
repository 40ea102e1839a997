from dataclasses import dataclass
from uuid import UUID

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role

# With a sync version, the position after every change of that version.
MAX_RECORD_ID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """A device's position in the change log, valid for one epoch and one role."""

    epoch: UUID
    role: Role
    sync_version: int
    record_id: UUID
    # A lower bound on the number of changes after this position.
    remaining_count: int = 0

    def is_at_end_of(self, sync_version: int) -> bool:
        return self.sync_version == sync_version and self.record_id == MAX_RECORD_ID


def encode_cursor(cursor: Cursor) -> str:
    position = f"{cursor.sync_version}.{cursor.record_id}"
    return f"{cursor.epoch}.{cursor.role}.{position}.{cursor.remaining_count}"


def decode_cursor(text: str) -> Cursor:
    try:
        epoch, role, sync_version, record_id, remaining_count = text.split(".")
        return Cursor(
            UUID(epoch),
            Role(role),
            int(sync_version),
            UUID(record_id),
            int(remaining_count),
        )
    except ValueError as error:
        message = "since is not a cursor that this server issued"
        raise ApiError(ErrorCode.SYNC_RESET_REQUIRED, message) from error


def resolve_cursor(
    since: str | None, *, epoch: UUID, sync_version: int, role: Role
) -> Cursor:
    """Decode `since`, and require a reset unless it fits the shop's committed state."""
    if not since:
        return Cursor(epoch, role, sync_version=0, record_id=UUID(int=0))
    cursor = decode_cursor(since)
    is_known_version = 0 <= cursor.sync_version <= sync_version
    if cursor.epoch != epoch or cursor.role != role or not is_known_version:
        message = "since has another epoch or role, or is ahead of the server"
        raise ApiError(ErrorCode.SYNC_RESET_REQUIRED, message)
    return cursor
