from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from hoistbook.activity.schemas import ActivityEntry, ActivityPage
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.models import Job
from hoistbook.sync.models import MutationReceipt


def read_activity_page(
    session: Session, *, shop_id: UUID, job_id: UUID, before: UUID | None, limit: int
) -> ActivityPage:
    if session.get(Job, (shop_id, job_id)) is None:
        message = f"job_id={job_id} does not exist in this shop"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    query = (
        select(MutationReceipt)
        .where(MutationReceipt.shop_id == shop_id, MutationReceipt.job_id == job_id)
        .order_by(MutationReceipt.changed_at.desc(), MutationReceipt.sequence_no.desc())
    )
    if before:
        cursor_receipt = session.scalar(query.where(MutationReceipt.id == before))
        if cursor_receipt is None:
            message = f"before={before} is not an activity entry of job_id={job_id}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        query = query.where(
            tuple_(MutationReceipt.changed_at, MutationReceipt.sequence_no)
            < (cursor_receipt.changed_at, cursor_receipt.sequence_no)
        )
    receipts = session.scalars(query.limit(limit + 1)).all()
    entries = [ActivityEntry.model_validate(receipt) for receipt in receipts[:limit]]
    next_cursor = entries[-1].id if len(receipts) > limit else None
    return ActivityPage(entries=entries, next_cursor=next_cursor)
