from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.builders.shops import build_shop_request
from tests.support.errors import get_error
from tests.support.sync import pull_page, pull_record


def test_creator_becomes_admin(admin_client):
    assert pull_record(admin_client, admin_client.member_id).role == "admin"


def test_new_shop_is_on_free_plan(admin_client):
    assert pull_record(admin_client, admin_client.shop_id).plan == "free"


@pytest.mark.parametrize(
    ("currency", "expected_digits"), [("AUD", 2), ("JPY", 0), ("KWD", 3)]
)
def test_shop_stores_currency_digits(user_client, currency, expected_digits):
    user_client.post("/shops", json=build_shop_request(currency=currency))

    assert pull_page(user_client).changes.shops[0].currency_digits == expected_digits


def test_member_cannot_create_second_shop(admin_client):
    response = admin_client.post("/shops", json=build_shop_request())

    assert get_error(response) == (409, "already_a_member")


def test_concurrent_requests_create_one_shop(user_client):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(user_client.post, "/shops", json=build_shop_request())
            for _ in range(3)
        ]

    assert sorted(future.result().status_code for future in futures) == [201, 409, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"country": "ZZ"},
        {"country": "EU"},
        {"currency": "ABC"},
        {"time_zone": "Sydney"},
        {"tax_rate": "10"},
        {"labour_rate": "-1"},
        {"plan": "pro"},
    ],
    ids=str,
)
def test_shop_creation_rejects_invalid_field(user_client, fields):
    response = user_client.post("/shops", json=build_shop_request(**fields))

    assert get_error(response) == (422, "invalid_request")
