"""These routes authenticate inside the endpoint instead of through `CurrentMember`,
whose extra switch to a worker thread would delay every live update.
"""

from collections.abc import Iterable
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from hoistbook.auth.authentication import authenticate_member
from hoistbook.auth.dependencies import TokenClaims
from hoistbook.database import connect_in_autocommit
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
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

ExpectedMemberId = Annotated[
    UUID | None,
    Header(alias="X-Member-ID", description="The member whose data the device holds."),
]

router = APIRouter(prefix="/sync", tags=["sync"])


def require_expected_member(member_id: UUID | None, expected_id: UUID | None) -> None:
    """Refuse a device that was offline while its user moved to another shop."""
    if expected_id and member_id != expected_id:
        message = f"X-Member-ID={expected_id} is not the caller's active membership"
        raise ApiError(ErrorCode.NOT_A_MEMBER, message)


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
    expected_member_id: ExpectedMemberId = None,
) -> Response:
    """Apply queued mutations in order. A rejected one does not affect the others.

    If the cursor `since` requires a reset, nothing is applied.
    """
    with open_push_transaction(context, claims, since=since) as transaction:
        require_expected_member(transaction.actor_id, expected_member_id)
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
    expected_member_id: ExpectedMemberId = None,
) -> Response:
    """Return the records changed after the cursor `since`, or all without one."""
    now = context.adapters.clock()
    with connect_in_autocommit(context.engine) as connection:
        member = authenticate_member(connection, claims, now)
        require_expected_member(member.id, expected_member_id)
        record_member_sync(connection, member, now)
        body = build_pull_response(
            context, connection, member, since=since, limit=limit
        )
    return Response(body, media_type=JSON_MEDIA_TYPE)
