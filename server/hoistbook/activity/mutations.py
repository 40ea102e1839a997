"""Decides how a pushed mutation appears in its job's activity."""

from uuid import UUID

from hoistbook.activity.recording import build_activity_columns
from hoistbook.jobs.models import Job, JobLine
from hoistbook.jobs.schemas import UpdateJob
from hoistbook.parts.schemas import UpdatePartLine
from hoistbook.sync.bulk_statements import Row
from hoistbook.sync.models import SyncedModel
from hoistbook.sync.mutations import Mutation
from hoistbook.sync.transaction import ShopTransaction


def find_job_version(transaction: ShopTransaction, record_id: UUID) -> int | None:
    """Return the job version of the preloaded `record_id`, if it is a job or line."""
    record = transaction.cache.find_record(SyncedModel, record_id)
    if isinstance(record, JobLine):
        record = transaction.cache.find_record(Job, record.job_id)
    return record.version if isinstance(record, Job) else None


def build_mutation_activity(transaction: ShopTransaction, mutation: Mutation) -> Row:
    record = transaction.get_record(
        SyncedModel, mutation.record_id, include_deleted=True
    )
    return build_activity_columns(transaction, record, get_activity_action(mutation))


def get_activity_action(mutation: Mutation) -> str:
    match mutation:
        case UpdateJob() if mutation.fields.model_fields_set == {"assigned_member_id"}:
            return "job.assign"
        case UpdatePartLine() if mutation.fields.model_fields_set == {"unit_price"}:
            return "partLine.price"
        case _:
            return mutation.type
