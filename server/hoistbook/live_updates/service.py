from collections.abc import Collection
from uuid import UUID

from pydantic_core import to_json

from hoistbook.adapters.broker import EventPublisher
from hoistbook.jobs.models import Job, JobLine
from hoistbook.live_updates.schemas import ChangeEvent, JobEvent
from hoistbook.live_updates.topics import get_changes_topic, get_jobs_topic
from hoistbook.sync.models import SyncedModel


def publish_changes(
    publisher: EventPublisher,
    *,
    shop_id: UUID,
    sync_version: int,
    records: Collection[SyncedModel],
) -> None:
    """Publish one event per changed job, and one for all records outside jobs."""
    for record in records:
        if isinstance(record, Job):
            job_event = JobEvent(
                job_id=record.id, version=record.version, sync_version=sync_version
            )
            publisher.publish_event(get_jobs_topic(shop_id), to_json(job_event))
    if not all(isinstance(record, Job | JobLine) for record in records):
        change_event = ChangeEvent(sync_version=sync_version)
        publisher.publish_event(get_changes_topic(shop_id), to_json(change_event))
