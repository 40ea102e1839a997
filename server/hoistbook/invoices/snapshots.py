from collections.abc import Sequence

from hoistbook.customers.models import Customer
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.invoices.schemas import (
    CustomerSnapshot,
    InvoiceSnapshot,
    JobSnapshot,
    LabourSnapshot,
    PartLineSnapshot,
    ShopSnapshot,
    VehicleSnapshot,
)
from hoistbook.invoices.totals import calculate_line_amount, calculate_totals
from hoistbook.jobs.models import Job
from hoistbook.labour.models import LabourEntry
from hoistbook.parts.models import PartLine
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


def build_invoice_snapshot(
    transaction: ShopTransaction,
    job: Job,
    *,
    part_lines: Sequence[PartLine],
    labour_entries: Sequence[LabourEntry],
) -> InvoiceSnapshot:
    """Copy the job card. Raise if a part is unpriced or a timer is running."""
    shop = transaction.get_shop()
    customer = transaction.get_record(Customer, job.customer_id, include_deleted=True)
    vehicle = transaction.get_record(Vehicle, job.vehicle_id, include_deleted=True)
    lines = [build_line_snapshot(line, shop.currency_digits) for line in part_lines]
    labour = build_labour_snapshot(labour_entries)
    return InvoiceSnapshot(
        shop=ShopSnapshot.model_validate(shop),
        customer=CustomerSnapshot.model_validate(customer),
        vehicle=VehicleSnapshot.model_validate(vehicle),
        job=JobSnapshot.model_validate(job),
        part_lines=lines,
        labour=labour,
        totals=calculate_totals(
            line_amounts=[line.amount for line in lines],
            labour_minutes=labour.minutes,
            labour_rate=shop.labour_rate,
            tax_rate=shop.tax_rate,
            currency_digits=shop.currency_digits,
        ),
    )


def build_line_snapshot(line: PartLine, currency_digits: int) -> PartLineSnapshot:
    if line.unit_price is None:
        message = f"PartLine id={line.id} has no unit_price"
        raise ApiError(ErrorCode.PARTS_UNPRICED, message)
    return PartLineSnapshot(
        description=line.description,
        part_no=line.part_no,
        qty=line.qty,
        unit_price=line.unit_price,
        amount=calculate_line_amount(
            qty=line.qty, unit_price=line.unit_price, currency_digits=currency_digits
        ),
    )


def build_labour_snapshot(entries: Sequence[LabourEntry]) -> LabourSnapshot:
    for entry in entries:
        if entry.ended_at is None:
            message = f"LabourEntry id={entry.id} has no ended_at"
            raise ApiError(ErrorCode.TIMER_RUNNING, message)
    distinct_notes = dict.fromkeys(entry.note for entry in entries if entry.note)
    return LabourSnapshot(
        minutes=sum(entry.minutes for entry in entries),
        descriptions=list(distinct_notes),
    )
