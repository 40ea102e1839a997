from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from hoistbook.schemas import ApiModel, DecimalText, Money, ShortText
from hoistbook.shops.models import DistanceUnit, Plan, PowerUnit
from hoistbook.sync.base_schemas import SyncedRecord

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
