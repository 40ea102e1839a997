import asyncio
import json
from uuid import uuid4

import pytest
from pydantic_core import to_json

from hoistbook.body_limits import (
    MAX_BODY_BYTE_COUNT,
    BodyTooLargeError,
    limit_body_size,
)
from hoistbook.error_handlers import MAX_VALIDATION_MESSAGE_LENGTH
from hoistbook.invoices.emails import MAX_PDF_BYTE_COUNT
from hoistbook.photos.images import MAX_BYTE_COUNT as MAX_IMAGE_BYTE_COUNT
from hoistbook.shops.models import Plan
from hoistbook.sync.router import MAX_PAGE_SIZE
from hoistbook.sync.schemas import MAX_PUSH_MUTATION_COUNT
from tests.support.builders.customers import build_create_customer
from tests.support.builders.photos import build_image
from tests.support.errors import get_error
from tests.support.photos import post_photo
from tests.support.shops import set_shop_fields
from tests.support.sync import get_error_codes, push_mutations

JSON_HEADERS = {"Content-Type": "application/json"}
MAX_APP_BATCH_BYTE_COUNT = 1024 * 1024


def build_empty_push(byte_count):
    return json.dumps({"mutations": []}).encode().ljust(byte_count)


def post_push(client, content):
    return client.post("/sync/push", content=content, headers=JSON_HEADERS)


def test_body_at_limit_is_accepted(admin_client):
    assert post_push(admin_client, build_empty_push(MAX_BODY_BYTE_COUNT)).is_success


@pytest.mark.parametrize("path", ["/sync/push", "/auth/apple", "/shops"])
def test_body_over_limit_is_refused(anonymous_client, path):
    response = anonymous_client.post(path, content=bytes(MAX_BODY_BYTE_COUNT + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_body_over_limit_is_refused(admin_client):
    chunks = iter([build_empty_push(MAX_BODY_BYTE_COUNT), b" "])

    assert get_error(post_push(admin_client, chunks)) == (413, "payload_too_large")


def test_refusal_states_limit(admin_client):
    response = post_push(admin_client, bytes(MAX_BODY_BYTE_COUNT + 1))

    assert str(MAX_BODY_BYTE_COUNT) in response.json()["message"]


def test_declared_length_is_refused_before_body_is_read():
    scope = {"headers": [(b"content-length", b"%d" % (MAX_BODY_BYTE_COUNT + 1))]}
    receive = limit_body_size(scope, lambda: pytest.fail("receive was called"))

    with pytest.raises(BodyTooLargeError):
        asyncio.run(receive())


def test_photo_route_accepts_largest_image(mechanic_client, photo):
    content = build_image().ljust(MAX_IMAGE_BYTE_COUNT)

    assert post_photo(mechanic_client, photo.id, content).is_success


def test_invoice_route_accepts_largest_pdf(admin_client, invoice):
    set_shop_fields(admin_client, plan=Plan.PRO)

    response = admin_client.post(
        f"/invoices/{invoice.id}/send",
        data={
            "emailId": uuid4().hex,
            "recipient": "a@example.com",
            "fileName": "1.pdf",
        },
        files={"file": b"%PDF-".ljust(MAX_PDF_BYTE_COUNT)},
    )

    assert response.is_success


def test_largest_app_batch_is_accepted(admin_client):
    mutations = [
        build_create_customer(address="車" * 300)
        for _ in range(MAX_PUSH_MUTATION_COUNT)
    ]
    content = to_json({"mutations": mutations})
    assert len(content) > MAX_APP_BATCH_BYTE_COUNT

    assert set(get_error_codes(post_push(admin_client, content))) == {None}


def test_batch_over_limit_is_refused(admin_client):
    mutations = [build_create_customer()] * (MAX_PUSH_MUTATION_COUNT + 1)

    response = push_mutations(admin_client, mutations)

    assert get_error(response) == (422, "invalid_request")
    assert f"at most {MAX_PUSH_MUTATION_COUNT}" in response.json()["message"]


def test_page_over_limit_is_refused(admin_client):
    response = admin_client.get("/sync/pull", params={"limit": MAX_PAGE_SIZE + 1})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("name", "max_length"), [("name", 200), ("address", 5000)])
def test_text_over_limit_rejects_only_its_mutation(admin_client, name, max_length):
    mutations = [
        build_create_customer(**{name: "🔧" * length})
        for length in (max_length + 1, max_length)
    ]

    response = push_mutations(admin_client, mutations)

    assert get_error_codes(response) == ["invalid_request", None]


def test_validation_message_is_truncated(admin_client):
    response = admin_client.post("/sync/push", json={"a" * 100_000: 1})

    assert len(response.json()["message"]) == MAX_VALIDATION_MESSAGE_LENGTH
