"""HTTPS requests to a URL that a user supplied, guarded against request forgery."""

import asyncio
import socket
import ssl
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address

import httpx2

IpAddress = IPv4Address | IPv6Address
Resolver = Callable[[str], Awaitable[list[IpAddress]]]

MAX_RESPONSE_BYTES = 1_000_000


class ForbiddenUrlError(Exception):
    """The URL is not HTTPS, or its host has an address that is not public."""


class RequestFailedError(Exception):
    """No complete response arrived within the time and size limits."""


async def resolve_host(host: str) -> list[IpAddress]:
    loop = asyncio.get_running_loop()
    results = await loop.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in results]


def is_public_address(address: IpAddress) -> bool:
    # The reserved IPv6 ranges include NAT64, which can reach private IPv4 hosts.
    return address.is_global and not (address.is_multicast or address.is_reserved)


async def read_body(response: httpx2.Response) -> bytes:
    """Read without decompressing, so that the size limit also bounds memory."""
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise RequestFailedError(f"body exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(body)


class GuardedHttpClient:
    """Follows no redirect. It is asynchronous, so a slow host occupies no thread."""

    def __init__(
        self,
        *,
        resolver: Resolver,
        ssl_context: ssl.SSLContext,
        allow_private_addresses: bool,
        timeout_seconds: float,
    ):
        self._resolver = resolver
        self._ssl_context = ssl_context
        self._allow_private_addresses = allow_private_addresses
        self._timeout_seconds = timeout_seconds

    async def fetch_url(
        self, url: httpx2.URL, headers: dict[str, str]
    ) -> httpx2.Response:
        if url.scheme != "https":
            raise ForbiddenUrlError(f"scheme={url.scheme}; expected https")
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await self._send_request(url, headers)
        # TimeoutError is an OSError. An overlong DNS label raises UnicodeError.
        except (httpx2.HTTPError, OSError, UnicodeError) as error:
            message = f"request to host={url.host} raised {type(error).__name__}"
            raise RequestFailedError(message) from error

    async def _resolve_address(self, host: str) -> IpAddress:
        addresses = await self._resolver(host)
        if self._allow_private_addresses or all(map(is_public_address, addresses)):
            return addresses[0]
        raise ForbiddenUrlError(f"host={host} has an address that is not public")

    async def _send_request(
        self, url: httpx2.URL, headers: dict[str, str]
    ) -> httpx2.Response:
        host = url.raw_host.decode()
        # Connect to the checked address: a second lookup could return another one.
        address = await self._resolve_address(host)
        async with (
            httpx2.AsyncClient(
                verify=self._ssl_context, trust_env=False, timeout=None
            ) as client,
            client.stream(
                "GET",
                url.copy_with(host=str(address)),
                headers={
                    **headers,
                    "Host": url.netloc.decode(),
                    "Accept-Encoding": "identity",
                },
                extensions={"sni_hostname": host},
            ) as response,
        ):
            body = await read_body(response)
        return httpx2.Response(response.status_code, content=body)
