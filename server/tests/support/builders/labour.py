from uuid import UUID

from tests.support.builders.mutations import build_mutation
from tests.support.clock import get_time


def build_create_labour_entry(*, job_id: UUID, member_id: UUID, **overrides) -> dict:
    defaults = {
        "job_id": job_id,
        "member_id": member_id,
        "started_at": get_time(minutes=-60),
        "minutes": 30,
        "note": None,
    }
    return build_mutation("labourEntry.create", **(defaults | overrides))


def build_start_timer(*, job_id: UUID, **overrides) -> dict:
    defaults = {"job_id": job_id, "started_at": get_time(minutes=-60)}
    return build_mutation("labourEntry.start", **(defaults | overrides))


def build_stop_timer(entry_id: UUID, **overrides) -> dict:
    defaults = {"ended_at": get_time(minutes=0)}
    return build_mutation("labourEntry.stop", entry_id, **(defaults | overrides))
