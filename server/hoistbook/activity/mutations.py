"""Decides how a pushed mutation appears in its job's activity."""

from uuid import UUID

from hoistbook.activity.recording import set_activity_columns
from hoistbook.jobs.models import Job, JobLine
from hoistbook.jobs.schemas import UpdateJob
from hoistbook.parts.schemas import UpdatePartLine
from hoistbook.sync.models import MutationReceipt, SyncedModel
from hoistbook.sync.mutations import Mutation
from hoistbook.sync.transaction import ShopTransaction


def find_job_version(transaction: ShopTransaction, record_id: UUID) -> int | None:
    """Return the job version of the preloaded `record_id`, if it is a job or line."""
    record = transaction.cache.find_record(SyncedModel, record_id)
    if isinstance(record, JobLine):
        record = transaction.cache.find_record(Job, record.job_id)
    return record.version if isinstance(record, Job) else None


def set_mutation_activity(
    transaction: ShopTransaction, receipt: MutationReceipt, mutation: Mutation
) -> None:
    record = transaction.get_record(
        SyncedModel, mutation.record_id, include_deleted=True
    )
    action = get_activity_action(mutation)
    set_activity_columns(transaction, receipt, record=record, action=action)


def get_activity_action(mutation: Mutation) -> str:
    match mutation:
        case UpdateJob() if mutation.fields.model_fields_set == {"assigned_member_id"}:
            return "job.assign"
        case UpdatePartLine() if mutation.fields.model_fields_set == {"unit_price"}:
            return "partLine.price"
        case _:
            return mutation.type
