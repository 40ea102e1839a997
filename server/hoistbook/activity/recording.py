"""Writes the activity columns of a receipt: who changed what on a job card."""

from uuid import uuid4

from hoistbook.activity.schemas import ActivityDetails
from hoistbook.dyno.models import DynoRun
from hoistbook.jobs.models import Job, JobLine
from hoistbook.labour.models import LabourEntry
from hoistbook.parts.models import PartLine
from hoistbook.sync.bulk_statements import Row
from hoistbook.sync.models import MutationReceipt, SyncedModel
from hoistbook.sync.transaction import ShopTransaction


def record_activity(
    transaction: ShopTransaction, record: SyncedModel, action: str
) -> None:
    """Add a change that is not a mutation to the activity of a job or its line.

    For `job.invoice` and `job.reopen`, call it while the job's `invoice_no` is set.
    """
    receipt = MutationReceipt(
        shop_id=transaction.shop_id,
        id=uuid4(),
        sync_version=transaction.sync_version,
        **build_activity_columns(transaction, record, action),
    )
    transaction.session.add(receipt)


def build_activity_columns(
    transaction: ShopTransaction, record: SyncedModel, action: str
) -> Row:
    return {
        "job_id": record.job_id if isinstance(record, JobLine) else record.id,
        "actor_id": transaction.actor_id,
        "action": action,
        "changed_at": transaction.changed_at,
        "details": build_details(record).model_dump(mode="json", exclude_none=True),
    }


def build_details(record: SyncedModel) -> ActivityDetails:
    match record:
        case Job():
            return ActivityDetails(
                assigned_member_id=record.assigned_member_id,
                invoice_no=record.invoice_no,
            )
        case PartLine():
            return ActivityDetails(
                description=record.description,
                qty=record.qty,
                unit_price=record.unit_price,
            )
        case LabourEntry():
            return ActivityDetails(minutes=record.minutes)
        case DynoRun():
            return ActivityDetails(run_no=record.run_no)
        case _:
            return ActivityDetails()
