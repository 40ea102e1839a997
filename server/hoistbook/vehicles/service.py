from uuid import UUID

from pydantic import MISSING

from hoistbook.customers.models import Customer
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle
from hoistbook.vehicles.schemas import CreateVehicle, UpdateVehicle, VehicleMutation


def apply_vehicle_mutation(
    transaction: ShopTransaction, mutation: VehicleMutation
) -> None:
    require_role(transaction.get_actor().role, Role.FRONT_DESK)
    if mutation.fields.customer_id is not MISSING:
        transaction.get_record(Customer, mutation.fields.customer_id)
    fields = mutation.fields.dump_fields()
    match mutation:
        case CreateVehicle():
            transaction.add_record(Vehicle(id=mutation.record_id, **fields))
        case UpdateVehicle():
            vehicle = transaction.get_record(Vehicle, mutation.record_id)
            transaction.patch_record(vehicle, fields)


def record_odometer_reading(
    transaction: ShopTransaction,
    *,
    vehicle_id: UUID,
    reading: int,
    replaced_reading: int | None,
) -> None:
    """Adopt a job's reading if it is higher, or corrects the vehicle's current one."""
    vehicle = transaction.get_record(Vehicle, vehicle_id)
    if (
        vehicle.odometer is None
        or vehicle.odometer < reading
        or vehicle.odometer == replaced_reading
    ):
        transaction.patch_record(vehicle, {"odometer": reading})
