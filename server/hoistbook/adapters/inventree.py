"""Searches InvenTree's part list. Its prices are costs, so they are never read."""

import ssl
from decimal import Decimal
from http import HTTPStatus

import httpx2
from pydantic import BaseModel, Field, FiniteFloat, ValidationError

from hoistbook.adapters.guarded_http import (
    ForbiddenUrlError,
    GuardedHttpClient,
    RequestFailedError,
    resolve_host,
)
from hoistbook.adapters.parts_catalogue import (
    CatalogueConnection,
    CataloguePage,
    CataloguePart,
)
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.settings import EnvironmentSettings


class CatalogueSettings(EnvironmentSettings):
    catalogue_allow_private_addresses: bool = False
    catalogue_timeout_seconds: float = Field(default=5, gt=0)


class InvenTreePart(BaseModel):
    pk: int
    name: str
    ipn: str | None = Field(default=None, alias="IPN")
    total_in_stock: FiniteFloat | None = None


class InvenTreePage(BaseModel):
    """The part list has this envelope only when the request has a `limit`."""

    count: int
    results: list[InvenTreePart]


def get_error_code(response: httpx2.Response) -> ErrorCode:
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        return ErrorCode.CATALOGUE_KEY_INVALID
    if response.status_code == HTTPStatus.FORBIDDEN:
        return ErrorCode.CATALOGUE_KEY_FORBIDDEN
    if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return ErrorCode.CATALOGUE_UNAVAILABLE
    return ErrorCode.CATALOGUE_RESPONSE_INVALID


def convert_part(part: InvenTreePart) -> CataloguePart:
    stock_qty = part.total_in_stock
    return CataloguePart(
        id=str(part.pk),
        name=part.name,
        part_no=part.ipn or None,
        stock_qty=None if stock_qty is None else Decimal(f"{stock_qty:.3f}"),
    )


def parse_page(response: httpx2.Response) -> CataloguePage:
    if response.status_code != HTTPStatus.OK:
        message = f"status_code={response.status_code}; expected 200"
        raise ApiError(get_error_code(response), message)
    try:
        page = InvenTreePage.model_validate_json(response.content)
    except ValidationError as error:
        message = "The response body is not an InvenTree part list"
        raise ApiError(ErrorCode.CATALOGUE_RESPONSE_INVALID, message) from error
    parts = [convert_part(part) for part in page.results]
    return CataloguePage(parts=parts, total_count=page.count)


class InvenTreeCatalogue:
    def __init__(self, http_client: GuardedHttpClient):
        self._http_client = http_client

    async def search_parts(
        self, connection: CatalogueConnection, *, query: str, limit: int
    ) -> CataloguePage:
        url = httpx2.URL(
            f"{connection.base_url}/api/part/",
            params={"search": query, "active": True, "limit": limit},
        )
        headers = {
            "Accept": "application/json",
            "Authorization": f"Token {connection.api_key}",
        }
        try:
            response = await self._http_client.fetch_url(url, headers)
        except ForbiddenUrlError as error:
            raise ApiError(ErrorCode.CATALOGUE_URL_FORBIDDEN, str(error)) from error
        except RequestFailedError as error:
            raise ApiError(ErrorCode.CATALOGUE_UNAVAILABLE, str(error)) from error
        return parse_page(response)


def create_inventree_catalogue(settings: CatalogueSettings) -> InvenTreeCatalogue:
    http_client = GuardedHttpClient(
        resolver=resolve_host,
        ssl_context=ssl.create_default_context(),
        allow_private_addresses=settings.catalogue_allow_private_addresses,
        timeout_seconds=settings.catalogue_timeout_seconds,
    )
    return InvenTreeCatalogue(http_client)
