from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field

from hoistbook.schemas import ApiModel, Odometer, ShortText
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord
from hoistbook.vehicles.registration import normalise_registration

MAX_REGISTRATION_LENGTH = 20


def validate_registration(text: str) -> str:
    registration = normalise_registration(text)
    if not 1 <= len(registration) <= MAX_REGISTRATION_LENGTH:
        raise ValueError(f"expected 1 to {MAX_REGISTRATION_LENGTH} characters")
    return registration


Registration = Annotated[ShortText, AfterValidator(validate_registration)]
ModelYear = Annotated[int, Field(ge=1886, le=2200)]


class VehicleRecord(SyncedRecord):
    customer_id: UUID
    registration: str
    make: str | None
    model: str | None
    year: int | None
    odometer: int | None


class VehicleFields(ApiModel):
    customer_id: UUID
    registration: Registration
    make: ShortText | None
    model: ShortText | None
    year: ModelYear | None
    odometer: Odometer | None


class VehiclePatch(ApiModel):
    customer_id: UUID | MISSING = MISSING
    registration: Registration | MISSING = MISSING
    make: ShortText | MISSING | None = MISSING
    model: ShortText | MISSING | None = MISSING
    year: ModelYear | MISSING | None = MISSING
    odometer: Odometer | MISSING | None = MISSING


class CreateVehicle(BaseMutation):
    type: Literal["vehicle.create"]
    fields: VehicleFields


class UpdateVehicle(BaseMutation):
    type: Literal["vehicle.update"]
    fields: VehiclePatch


VehicleMutation = CreateVehicle | UpdateVehicle
