from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hoistbook.auth.authentication import (
    AuthenticatedMember,
    AuthenticatedUser,
    authenticate_member,
    authenticate_user,
)
from hoistbook.auth.session_tokens import SessionClaims, decode_session_token
from hoistbook.database import connect_in_autocommit
from hoistbook.dependencies import Context, get_context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.shops.write_access import require_route_access

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def decode_bearer_token(
    request: Request, bearer: BearerCredentials
) -> SessionClaims:
    if bearer is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Missing bearer token")
    context = await get_context(request)
    return decode_session_token(bearer.credentials, context.settings.session_secret)


# The token's signature is valid, but its session may be expired or revoked.
TokenClaims = Annotated[SessionClaims, Depends(decode_bearer_token)]


def load_current_user(context: Context, claims: TokenClaims) -> AuthenticatedUser:
    with connect_in_autocommit(context.engine) as connection:
        return authenticate_user(connection, claims, context.adapters.clock())


CurrentUser = Annotated[AuthenticatedUser, Depends(load_current_user)]


def load_current_member(
    context: Context, request: Request, claims: TokenClaims
) -> AuthenticatedMember:
    with connect_in_autocommit(context.engine) as connection:
        member = authenticate_member(connection, claims, context.adapters.clock())
    require_route_access(context, request, shop_id=member.shop_id, member_id=member.id)
    return member


CurrentMember = Annotated[AuthenticatedMember, Depends(load_current_member)]
