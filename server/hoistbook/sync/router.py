"""These routes authenticate inside the endpoint instead of through `CurrentMember`,
whose extra switch to a worker thread would delay every live update.
"""

from collections.abc import Iterable
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response

from hoistbook.auth.authentication import authenticate_member
from hoistbook.auth.dependencies import TokenClaims
from hoistbook.database import connect_in_autocommit
from hoistbook.dependencies import Context
from hoistbook.errors import ErrorCode
from hoistbook.members.sync_status import record_member_sync
from hoistbook.sync.pull import build_pull_response
from hoistbook.sync.push import apply_mutations
from hoistbook.sync.push_transaction import open_push_transaction
from hoistbook.sync.schemas import (
    MutationResult,
    PullResponse,
    PushRequest,
    PushResponse,
)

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
    claims: TokenClaims,
    body: PushRequest,
    since: str | None = None,
) -> Response:
    """Apply queued mutations in order. A rejected one does not affect the others.

    If the cursor `since` requires a reset, nothing is applied.
    """
    with open_push_transaction(context, claims, since=since) as transaction:
        results = apply_mutations(transaction, body.mutations)
    return Response(
        PushResponse(results=results).model_dump_json(),
        status_code=get_push_status(results),
        media_type=JSON_MEDIA_TYPE,
    )


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    context: Context,
    claims: TokenClaims,
    since: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> Response:
    """Return the records changed after the cursor `since`, or all without one."""
    now = context.adapters.clock()
    with connect_in_autocommit(context.engine) as connection:
        member = authenticate_member(connection, claims, now)
        record_member_sync(connection, member, now)
        body = build_pull_response(
            context, connection, member, since=since, limit=limit
        )
    return Response(body, media_type=JSON_MEDIA_TYPE)
