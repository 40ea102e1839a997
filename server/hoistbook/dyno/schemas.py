from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from hoistbook.schemas import ApiModel, DecimalText, ShortText
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

PowerKw = Annotated[DecimalText, Field(gt=0, le=3000, decimal_places=3)]
TorqueNm = Annotated[DecimalText, Field(gt=0, le=10_000, decimal_places=3)]
Rpm = Annotated[int, Field(ge=100, le=25_000)]


class DynoRunRecord(SyncedRecord):
    job_id: UUID
    run_no: int = Field(description="Assigned by the server, from 1 on each job.")
    peak_power_kw: DecimalText
    peak_torque_nm: DecimalText
    at_rpm: int | None
    note: str | None
    photo_id: UUID | None


class DynoRunFields(ApiModel):
    job_id: UUID
    peak_power_kw: PowerKw
    peak_torque_nm: TorqueNm
    at_rpm: Rpm | None
    note: ShortText | None
    photo_id: UUID | None


class DynoRunPatch(ApiModel):
    peak_power_kw: PowerKw | MISSING = MISSING
    peak_torque_nm: TorqueNm | MISSING = MISSING
    at_rpm: Rpm | MISSING | None = MISSING
    note: ShortText | MISSING | None = MISSING
    photo_id: UUID | MISSING | None = MISSING


class CreateDynoRun(BaseMutation):
    type: Literal["dynoRun.create"]
    fields: DynoRunFields


class UpdateDynoRun(BaseMutation):
    type: Literal["dynoRun.update"]
    fields: DynoRunPatch


class DeleteDynoRun(BaseMutation):
    type: Literal["dynoRun.delete"]


class RestoreDynoRun(BaseMutation):
    type: Literal["dynoRun.restore"]


DynoRunMutation = CreateDynoRun | UpdateDynoRun | DeleteDynoRun | RestoreDynoRun
