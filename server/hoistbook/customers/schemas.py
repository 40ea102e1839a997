from typing import Literal

from pydantic import MISSING

from hoistbook.schemas import ApiModel, EmailAddress, LongText, PhoneNumber, ShortText
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord


class CustomerRecord(SyncedRecord):
    name: str
    phone: str | None
    email: str | None
    address: str | None


class CustomerFields(ApiModel):
    name: ShortText
    phone: PhoneNumber | None
    email: EmailAddress | None
    address: LongText | None


class CustomerPatch(ApiModel):
    name: ShortText | MISSING = MISSING
    phone: PhoneNumber | MISSING | None = MISSING
    email: EmailAddress | MISSING | None = MISSING
    address: LongText | MISSING | None = MISSING


class CreateCustomer(BaseMutation):
    type: Literal["customer.create"]
    fields: CustomerFields


class UpdateCustomer(BaseMutation):
    type: Literal["customer.update"]
    fields: CustomerPatch


CustomerMutation = CreateCustomer | UpdateCustomer
