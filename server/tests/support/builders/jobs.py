from hoistbook.vehicles.schemas import VehicleRecord
from tests.support.builders.mutations import build_mutation


def build_create_job(*, vehicle: VehicleRecord, **overrides) -> dict:
    defaults = {
        "vehicle_id": vehicle.id,
        "customer_id": vehicle.customer_id,
        "assigned_member_id": None,
        "description": "Replace front brake pads",
        "odometer": None,
    }
    return build_mutation("job.create", **(defaults | overrides))
