"""The base model and the field types that every feature's schemas share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store U+0000 in text.
NO_NUL_PATTERN = r"^[^\x00]*$"
MAX_DECIMAL_EXPONENT = 30


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
    )

    def dump_fields(self, exclude: set[str] | None = None) -> dict[str, object]:
        """Return the fields that are present, keyed by their ORM attribute names."""
        return self.model_dump(by_alias=False, exclude=exclude)


def convert_to_utc(value: datetime) -> datetime:
    """PostgreSQL cannot parse a UTC offset of 16 hours or more."""
    return value.astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    """Format as JavaScript's toISOString does, so that timestamps sort as text."""
    text = value.astimezone(UTC).isoformat(timespec="milliseconds")
    return text.replace("+00:00", "Z")


def format_decimal(value: Decimal) -> str:
    """Format without an exponent."""
    return format(value, "f")


def validate_decimal_exponent(value: Decimal) -> Decimal:
    """`decimal_places` ignores trailing zeros, which can overflow a numeric column."""
    exponent = value.as_tuple().exponent
    if isinstance(exponent, int) and abs(exponent) > MAX_DECIMAL_EXPONENT:
        raise ValueError(f"expected abs(exponent) <= {MAX_DECIMAL_EXPONENT}")
    return value


Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
TimestampInput = Annotated[
    Timestamp,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]

DecimalText = Annotated[
    Decimal,
    AfterValidator(validate_decimal_exponent),
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal"}),
]
Money = Annotated[DecimalText, Field(ge=0, lt=1_000_000_000, decimal_places=3)]

Text = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=NO_NUL_PATTERN)
]
ShortText = Annotated[Text, Field(max_length=200)]
LongText = Annotated[Text, Field(max_length=5000)]

EmailAddress = Annotated[
    Text, Field(max_length=254, pattern=r"^[^@\s\x00]+@[^@\s\x00]+\.[^@\s\x00]+$")
]
PhoneNumber = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{3,17}$")]
Odometer = Annotated[int, Field(ge=0, le=5_000_000)]
