from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from hoistbook.schemas import ApiModel, DecimalText, Money, ShortText
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

Quantity = Annotated[DecimalText, Field(gt=0, lt=100_000, decimal_places=3)]


class PartLineRecord(SyncedRecord):
    job_id: UUID
    description: str
    part_no: str | None
    qty: DecimalText
    unit_price: DecimalText | None
    added_by: UUID


class PartLineFields(ApiModel):
    job_id: UUID
    description: ShortText
    part_no: ShortText | None
    qty: Quantity
    unit_price: Money | None


class PartLinePatch(ApiModel):
    description: ShortText | MISSING = MISSING
    part_no: ShortText | MISSING | None = MISSING
    qty: Quantity | MISSING = MISSING
    unit_price: Money | MISSING | None = MISSING


class CreatePartLine(BaseMutation):
    type: Literal["partLine.create"]
    fields: PartLineFields


class UpdatePartLine(BaseMutation):
    type: Literal["partLine.update"]
    fields: PartLinePatch


class DeletePartLine(BaseMutation):
    type: Literal["partLine.delete"]


class RestorePartLine(BaseMutation):
    type: Literal["partLine.restore"]


PartLineMutation = CreatePartLine | UpdatePartLine | DeletePartLine | RestorePartLine
