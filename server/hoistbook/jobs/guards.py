"""The checks that precede every write to a job card."""

from uuid import UUID

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.models import Job, JobStatus, LineT
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.sync.models import SyncedModel
from hoistbook.sync.transaction import ShopTransaction


def get_editable_job(transaction: ShopTransaction, job_id: UUID) -> Job:
    job = transaction.get_record(Job, job_id)
    if job.status == JobStatus.INVOICED:
        raise ApiError(ErrorCode.JOB_INVOICED, f"job_id={job_id} is invoiced")
    return job


def get_editable_line(
    transaction: ShopTransaction,
    model: type[LineT],
    line_id: UUID,
    *,
    include_deleted: bool = False,
) -> LineT:
    line = transaction.get_record(model, line_id, include_deleted=include_deleted)
    get_editable_job(transaction, line.job_id)
    return line


def require_author_or_role(
    transaction: ShopTransaction, record: SyncedModel, required_role: Role
) -> None:
    actor = transaction.get_actor()
    if record.created_by != actor.id:
        require_role(actor.role, required_role)
