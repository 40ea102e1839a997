from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hoistbook.activity.queries import read_activity_page
from hoistbook.activity.schemas import ActivityPage
from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context

MAX_PAGE_SIZE = 50

router = APIRouter(tags=["activity"])


@router.get("/jobs/{job_id}/activity")
def list_job_activity(
    context: Context,
    member: CurrentMember,
    job_id: UUID,
    before: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> ActivityPage:
    """List who changed what on the job, by the time that they made each change."""
    with context.session_factory() as session:
        return read_activity_page(
            session, shop_id=member.shop_id, job_id=job_id, before=before, limit=limit
        )
