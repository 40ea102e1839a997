"""Every host resolves to loopback, and every port belongs to a server of the test."""

import asyncio
import socket
import ssl
from decimal import Decimal
from ipaddress import ip_address
from unittest.mock import AsyncMock

import pytest

from hoistbook.adapters.guarded_http import MAX_RESPONSE_BYTES, GuardedHttpClient
from hoistbook.adapters.inventree import CatalogueSettings, InvenTreeCatalogue
from hoistbook.adapters.parts_catalogue import CatalogueConnection, CataloguePart
from hoistbook.errors import ApiError
from tests.support.inventree import (
    API_KEY,
    API_KEY_WITHOUT_ROLE,
    HOST,
    InvenTreeServer,
    build_part,
    write_certificate,
)


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    write_certificate(path)
    return path


@pytest.fixture
def inventree(certificate_path):
    with InvenTreeServer(certificate_path) as server:
        yield server


@pytest.fixture
def resolver():
    return AsyncMock(return_value=[ip_address("127.0.0.1")])


@pytest.fixture
def search_parts(inventree, certificate_path, resolver):
    def run_search(query="", *, base_url=inventree.url, api_key=API_KEY, **options):
        defaults = {"allow_private_addresses": True, "timeout_seconds": 30}
        http_client = GuardedHttpClient(
            resolver=resolver,
            ssl_context=ssl.create_default_context(cafile=certificate_path),
            **(defaults | options),
        )
        catalogue = InvenTreeCatalogue(http_client)
        connection = CatalogueConnection(base_url=base_url, api_key=api_key)
        return asyncio.run(catalogue.search_parts(connection, query=query, limit=2))

    return run_search


def expect_error(code: str):
    return pytest.raises(ApiError, check=lambda error: error.body.code == code)


def test_search_returns_matching_part_with_stock(inventree, search_parts):
    inventree.parts.append(build_part(pk=8, name="Wiper blade"))

    assert search_parts("oil fil").parts == [
        CataloguePart(
            id="7", name="Oil filter", part_no="OF-1182", stock_qty=Decimal("12.5")
        )
    ]


def test_search_counts_matches_beyond_limit(inventree, search_parts):
    inventree.parts = [build_part(pk=index) for index in range(3)]

    page = search_parts()

    assert (len(page.parts), page.total_count) == (2, 3)


def test_search_omits_inactive_parts(inventree, search_parts):
    inventree.parts = [build_part(active=False)]

    assert search_parts().parts == []


@pytest.mark.parametrize("ipn", [None, ""])
def test_part_may_lack_number_and_stock(inventree, search_parts, ipn):
    inventree.parts = [build_part(IPN=ipn, total_in_stock=None)]

    [part] = search_parts().parts

    assert (part.part_no, part.stock_qty) == (None, None)


def test_wrong_key_is_reported(search_parts):
    with expect_error("catalogue_key_invalid"):
        search_parts(api_key="inv-wrong-key")


def test_key_without_part_role_is_reported(search_parts):
    with expect_error("catalogue_key_forbidden"):
        search_parts(api_key=API_KEY_WITHOUT_ROLE)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (200, "catalogue_response_invalid"),
        (404, "catalogue_response_invalid"),
        (429, "catalogue_unavailable"),
        (503, "catalogue_unavailable"),
    ],
)
def test_unexpected_response_is_reported(
    inventree, search_parts, status, expected_code
):
    inventree.forced_response = (status, "<html></html>")

    with expect_error(expected_code):
        search_parts()


def test_oversized_response_is_refused(inventree, search_parts):
    inventree.parts = [build_part(description="x" * MAX_RESPONSE_BYTES)]

    with expect_error("catalogue_unavailable"):
        search_parts()


def test_unresponsive_server_times_out(search_parts):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"https://{HOST}:{listener.getsockname()[1]}"

        with expect_error("catalogue_unavailable"):
            search_parts(base_url=base_url, timeout_seconds=0.05)


def test_unknown_host_is_unavailable(resolver, search_parts):
    resolver.side_effect = socket.gaierror

    with expect_error("catalogue_unavailable"):
        search_parts()


def test_redirect_is_not_followed(inventree, search_parts):
    inventree.forced_response = (302, None)

    with expect_error("catalogue_response_invalid"):
        search_parts()

    assert len(inventree.request_hosts) == 1


@pytest.mark.parametrize("address", ["127.0.0.1", "::ffff:127.0.0.1"])
def test_private_address_gets_no_request(inventree, resolver, search_parts, address):
    resolver.return_value = [ip_address(address)]

    with expect_error("catalogue_url_forbidden"):
        search_parts(allow_private_addresses=False)

    assert inventree.request_hosts == []


def test_private_addresses_are_refused_by_default():
    assert not CatalogueSettings().catalogue_allow_private_addresses


def test_plain_http_is_refused(inventree, search_parts):
    with expect_error("catalogue_url_forbidden"):
        search_parts(base_url=inventree.url.replace("https", "http"))


def test_request_goes_to_resolved_address_with_original_host(
    inventree, resolver, search_parts
):
    search_parts()

    resolver.assert_awaited_once_with(HOST)
    assert inventree.request_hosts == [f"{HOST}:{inventree.server_port}"]


def test_certificate_must_match_host(inventree, search_parts):
    with expect_error("catalogue_unavailable"):
        search_parts(base_url=inventree.url.replace(HOST, "other.invalid"))

    assert inventree.request_hosts == []
