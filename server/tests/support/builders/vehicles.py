from uuid import UUID

from tests.support.builders.mutations import build_mutation


def build_create_vehicle(*, customer_id: UUID, **overrides) -> dict:
    defaults = {
        "customer_id": customer_id,
        "registration": "AB12CD",
        "make": "Toyota",
        "model": "Hilux",
        "year": 2019,
        "odometer": None,
    }
    return build_mutation("vehicle.create", **(defaults | overrides))
