from uuid import UUID

from tests.support.builders.mutations import build_mutation


def build_create_note(*, job_id: UUID, **overrides) -> dict:
    defaults = {"job_id": job_id, "body": "Rear tyres are worn"}
    return build_mutation("note.create", **(defaults | overrides))
