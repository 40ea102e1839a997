from collections.abc import Iterable
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.errors import ErrorCode
from hoistbook.members.sync_status import record_member_sync
from hoistbook.sms.tasks import request_sms_scan
from hoistbook.sync.models import SyncCounter
from hoistbook.sync.pull import read_change_page, resolve_cursor
from hoistbook.sync.push import apply_mutations
from hoistbook.sync.schemas import (
    MutationResult,
    PullResponse,
    PushRequest,
    PushResponse,
)
from hoistbook.sync.transaction import open_shop_transaction

JSON_MEDIA_TYPE = "application/json"
MAX_PAGE_SIZE = 2000

router = APIRouter(prefix="/sync", tags=["sync"])


def get_push_status(results: Iterable[MutationResult]) -> HTTPStatus:
    error_codes = {result.error.code for result in results if result.error}
    if ErrorCode.JOB_INVOICED in error_codes:
        return HTTPStatus.CONFLICT
    if ErrorCode.FORBIDDEN in error_codes:
        return HTTPStatus.FORBIDDEN
    return HTTPStatus.OK


@router.post(
    "/push",
    response_model=PushResponse,
    responses={
        403: {"model": PushResponse, "description": "A result is `forbidden`"},
        409: {"model": PushResponse, "description": "A result is `job_invoiced`"},
    },
)
def push_mutations(
    context: Context,
    member: CurrentMember,
    body: PushRequest,
    since: str | None = None,
) -> Response:
    """Apply queued mutations in order. A rejected one does not affect the others.

    If the cursor `since` requires a reset, nothing is applied.
    """
    with open_shop_transaction(
        context, shop_id=member.shop_id, actor_id=member.id
    ) as transaction:
        if since:
            counter = transaction.session.get_one(SyncCounter, member.shop_id)
            resolve_cursor(
                since,
                epoch=counter.epoch,
                sync_version=counter.sync_version,
                role=member.role,
            )
        results = apply_mutations(transaction, body.mutations)
    request_sms_scan(context, body.mutations)
    return Response(
        PushResponse(results=results).model_dump_json(),
        status_code=get_push_status(results),
        media_type=JSON_MEDIA_TYPE,
    )


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    context: Context,
    member: CurrentMember,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Return the records changed after the cursor `since`, or all without one."""
    record_member_sync(context, member)
    # Commit although nothing is written: a rollback discards prepared statements.
    with context.session_factory.begin() as session:
        connection = session.connection(
            execution_options={"isolation_level": "REPEATABLE READ"}
        )
        page_json = read_change_page(
            connection,
            shop_id=member.shop_id,
            role=member.role,
            since=since,
            limit=limit,
            now=context.adapters.clock(),
        )
    return Response(page_json, media_type=JSON_MEDIA_TYPE)
