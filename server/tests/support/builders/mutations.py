from datetime import datetime
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel

from tests.support.clock import START_TIME


def convert_keys_to_camel_case(fields: dict) -> dict:
    return {to_camel(name): value for name, value in fields.items()}


def build_mutation(
    mutation_type: str,
    record_id: UUID | None = None,
    *,
    updated_at: datetime = START_TIME,
    **fields,
) -> dict:
    """Build a mutation without validating it, so that tests can send invalid ones."""
    mutation = {
        "id": uuid4(),
        "type": mutation_type,
        "recordId": record_id or uuid4(),
        "updatedAt": updated_at,
    }
    if fields:
        mutation["fields"] = convert_keys_to_camel_case(fields)
    return mutation
