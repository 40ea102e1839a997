"""Routes that call the catalogue are asynchronous, so a slow one cannot stall sync."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from hoistbook.adapters.parts_catalogue import CatalogueConnection
from hoistbook.auth.dependencies import CurrentMember
from hoistbook.catalogue.schemas import (
    CatalogueSearchResponse,
    CatalogueStatus,
    ConnectCatalogueRequest,
)
from hoistbook.catalogue.service import (
    delete_connection,
    load_connection,
    save_connection,
)
from hoistbook.dependencies import Context
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.schemas import ShortText
from hoistbook.shops.plan_limits import require_pro_shop

MAX_MATCH_COUNT = 5

router = APIRouter(prefix="/catalogue", tags=["catalogue"])


async def fetch_status(
    context: Context, connection: CatalogueConnection
) -> CatalogueStatus:
    catalogue = context.adapters.parts_catalogue
    page = await catalogue.search_parts(connection, query="", limit=1)
    return CatalogueStatus(part_count=page.total_count)


@router.put("")
async def connect_catalogue(
    context: Context, member: CurrentMember, body: ConnectCatalogueRequest
) -> CatalogueStatus:
    """Test the address and key, and save them only if the catalogue accepts them."""
    require_role(member.role, Role.ADMIN)
    await run_in_threadpool(require_pro_shop, context, shop_id=member.shop_id)
    connection = CatalogueConnection(base_url=body.base_url, api_key=body.api_key)
    status = await fetch_status(context, connection)
    await run_in_threadpool(
        save_connection, context, member=member, connection=connection
    )
    return status


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def disconnect_catalogue(context: Context, member: CurrentMember) -> None:
    """Delete the address and key, on any plan."""
    delete_connection(context, member=member)


@router.get("/status")
async def get_catalogue_status(
    context: Context, member: CurrentMember
) -> CatalogueStatus:
    """Test the saved address and key."""
    require_role(member.role, Role.ADMIN)
    connection = await run_in_threadpool(
        load_connection, context, shop_id=member.shop_id
    )
    return await fetch_status(context, connection)


@router.get("/parts")
async def search_catalogue(
    context: Context, member: CurrentMember, query: Annotated[ShortText, Query()]
) -> CatalogueSearchResponse:
    """Return the first active parts that match `query`."""
    connection = await run_in_threadpool(
        load_connection, context, shop_id=member.shop_id
    )
    page = await context.adapters.parts_catalogue.search_parts(
        connection, query=query, limit=MAX_MATCH_COUNT
    )
    return CatalogueSearchResponse.model_validate(page)
