from uuid import UUID

from pydantic import Field

from hoistbook.schemas import ApiModel, DecimalText, Timestamp


class ActivityDetails(ApiModel):
    """The changed record's values just after the change, where they apply."""

    assigned_member_id: UUID | None = None
    description: str | None = None
    invoice_no: str | None = None
    minutes: int | None = None
    qty: DecimalText | None = None
    run_no: int | None = None
    unit_price: DecimalText | None = None


class ActivityEntry(ApiModel):
    id: UUID
    actor_id: UUID | None
    action: str = Field(
        description=(
            "A mutation type, or `job.assign`, `job.invoice` or `partLine.price`."
        )
    )
    changed_at: Timestamp
    details: ActivityDetails


class ActivityPage(ApiModel):
    entries: list[ActivityEntry] = Field(description="Newest first.")
    next_cursor: UUID | None = Field(
        description="Send it as `before` for the next page. Null on the last page."
    )
