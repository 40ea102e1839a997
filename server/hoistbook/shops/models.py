from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from hoistbook.sync.models import SyncedModel


class Plan(StrEnum):
    FREE = auto()
    PRO = auto()


class DistanceUnit(StrEnum):
    KM = auto()
    MI = auto()


class PowerUnit(StrEnum):
    KW = auto()
    HP = auto()


class Shop(SyncedModel):
    """Its `id` equals its `shop_id`, so that it syncs like any other record."""

    __tablename__ = "shops"

    name: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    currency_digits: Mapped[int]
    time_zone: Mapped[str]
    distance_unit: Mapped[DistanceUnit]
    power_unit: Mapped[PowerUnit]
    tax_name: Mapped[str]
    tax_rate: Mapped[Decimal]
    tax_number: Mapped[str | None]
    labour_rate: Mapped[Decimal]
    address: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    payment_instructions: Mapped[str | None]
    brand_color: Mapped[str] = mapped_column(default="#0077B6")
    logo_key: Mapped[str | None]
    invoice_prefix: Mapped[str] = mapped_column(default="INV-")
    next_invoice_no: Mapped[int] = mapped_column(default=1)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    sms_addon: Mapped[bool] = mapped_column(default=False)
    reminder_hours: Mapped[int] = mapped_column(default=24)
    catalogue_url: Mapped[str | None]
