from uuid import UUID

from tests.support.builders.mutations import build_mutation


def build_create_part_line(*, job_id: UUID, **overrides) -> dict:
    defaults = {
        "job_id": job_id,
        "description": "Brake pad set",
        "part_no": None,
        "qty": "1",
        "unit_price": None,
    }
    return build_mutation("partLine.create", **(defaults | overrides))
