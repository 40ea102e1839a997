from typing import Annotated, Literal
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import is_currency
from pydantic import MISSING, AfterValidator, Field

from hoistbook.schemas import (
    ApiModel,
    DecimalText,
    EmailAddress,
    LongText,
    Money,
    PhoneNumber,
    ShortText,
)
from hoistbook.shops.models import DistanceUnit, Plan, PowerUnit
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord

# CLDR also lists these groupings and placeholders as territories.
NON_COUNTRY_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}
TERRITORY_CODES = {code for code in Locale("en").territories if str(code).isalpha()}
COUNTRY_CODES = TERRITORY_CODES - NON_COUNTRY_CODES
TIME_ZONE_NAMES = available_timezones()


def validate_country(code: str) -> str:
    if code not in COUNTRY_CODES:
        raise ValueError("expected an ISO 3166-1 alpha-2 country code")
    return code


def validate_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("expected an ISO 4217 currency code")
    return code


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return name


CountryCode = Annotated[str, AfterValidator(validate_country)]
CurrencyCode = Annotated[str, AfterValidator(validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
TaxRate = Annotated[DecimalText, Field(ge=0, le=1, decimal_places=5)]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
InvoicePrefix = Annotated[str, Field(max_length=12, pattern=r"^[\w#./ -]*$")]
InvoiceSequenceNumber = Annotated[int, Field(ge=1, le=999_999_999)]
ReminderHours = Annotated[int, Field(ge=1, le=168)]


class ShopRecord(SyncedRecord):
    name: str
    country: str
    currency: str
    currency_digits: int = Field(
        description="Digits in the minor unit. Stored, so all devices round alike."
    )
    time_zone: str
    distance_unit: DistanceUnit
    power_unit: PowerUnit
    tax_name: str
    tax_rate: DecimalText = Field(description="A fraction: 0.1 is 10%.")
    tax_number: str | None
    labour_rate: DecimalText = Field(description="Per hour, before tax.")
    address: str | None
    phone: str | None
    email: str | None
    payment_instructions: str | None
    brand_color: str
    logo_key: str | None
    invoice_prefix: str
    next_invoice_no: int
    plan: Plan
    sms_addon: bool
    reminder_hours: int
    catalogue_url: str | None = Field(description="Set through `/catalogue`.")


class CreateShopRequest(ApiModel):
    name: ShortText
    admin_name: ShortText = Field(description="The name of the user creating it.")
    country: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneName
    distance_unit: DistanceUnit
    power_unit: PowerUnit
    tax_name: ShortText
    tax_rate: TaxRate
    labour_rate: Money


class ShopPatch(ApiModel):
    name: ShortText | MISSING = MISSING
    country: CountryCode | MISSING = MISSING
    currency: CurrencyCode | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    distance_unit: DistanceUnit | MISSING = MISSING
    power_unit: PowerUnit | MISSING = MISSING
    tax_name: ShortText | MISSING = MISSING
    tax_rate: TaxRate | MISSING = MISSING
    tax_number: ShortText | MISSING | None = MISSING
    labour_rate: Money | MISSING = MISSING
    address: LongText | MISSING | None = MISSING
    phone: PhoneNumber | MISSING | None = MISSING
    email: EmailAddress | MISSING | None = MISSING
    payment_instructions: LongText | MISSING | None = MISSING
    brand_color: HexColor | MISSING = MISSING
    logo_key: ShortText | MISSING | None = MISSING
    invoice_prefix: InvoicePrefix | MISSING = MISSING
    next_invoice_no: InvoiceSequenceNumber | MISSING = MISSING
    sms_addon: bool | MISSING = MISSING
    reminder_hours: ReminderHours | MISSING = MISSING


class UpdateShop(BaseMutation):
    type: Literal["shop.update"]
    fields: ShopPatch
