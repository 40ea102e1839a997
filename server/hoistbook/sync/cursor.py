from dataclasses import dataclass
from uuid import UUID

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role


@dataclass(frozen=True)
class Cursor:
    """A device's position in the change log, valid for one epoch and one role."""

    epoch: UUID
    role: Role
    sync_version: int
    record_id: UUID
    # A lower bound on the number of changes after this position.
    remaining_count: int = 0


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
