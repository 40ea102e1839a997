import re
from typing import Annotated

import httpx2
from pydantic import AfterValidator, Field

from hoistbook.schemas import ApiModel, DecimalText, ShortText, Text

# An address copied from a browser often includes InvenTree's API or web app path.
APPLICATION_PATH_PATTERN = r"/(api|web|platform)(/.*)?$"
MAX_PORT = 65535


def normalise_base_url(text: str) -> str:
    try:
        url = httpx2.URL(text)
    except httpx2.InvalidURL as error:
        raise ValueError("expected a URL") from error
    if url.scheme != "https" or not url.host or url.userinfo:
        raise ValueError("expected an https URL with a host and no credentials")
    if url.port is not None and not 1 <= url.port <= MAX_PORT:
        raise ValueError(f"port={url.port}; expected 1 to {MAX_PORT}")
    encoded_path = url.raw_path.decode().partition("?")[0]
    path = re.sub(APPLICATION_PATH_PATTERN, "", encoded_path).rstrip("/")
    return f"https://{url.netloc.decode()}{path}"


class ConnectCatalogueRequest(ApiModel):
    base_url: Annotated[ShortText, AfterValidator(normalise_base_url)]
    api_key: Annotated[Text, Field(max_length=200, pattern=r"^[!-~]+$")]


class CatalogueStatus(ApiModel):
    part_count: int = Field(description="The number of active parts.")


class CatalogueMatch(ApiModel):
    id: str
    name: str
    part_no: str | None
    stock_qty: DecimalText | None


class CatalogueSearchResponse(ApiModel):
    parts: list[CatalogueMatch]
    total_count: int = Field(description="Includes the matches beyond `parts`.")
