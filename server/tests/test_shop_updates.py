from datetime import timedelta
from decimal import Decimal

import pytest

from hoistbook.shops.models import Plan
from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME
from tests.support.shops import set_shop_fields
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_record,
    push_mutations,
)


def commit_shop_update(client, **fields):
    return commit_mutation(
        client, build_mutation("shop.update", client.shop_id, **fields)
    )


def get_update_error_code(client, **fields) -> str | None:
    mutation = build_mutation("shop.update", client.shop_id, **fields)
    [error_code] = get_error_codes(push_mutations(client, [mutation]))
    return error_code


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "Harbour Tyre & Auto"),
        ("address", "2 Quay Street\nHobart"),
        ("phone", "+61355500142"),
        ("email", "service@harbour.example"),
        ("country", "NZ"),
        ("time_zone", "Pacific/Auckland"),
        ("distance_unit", "mi"),
        ("power_unit", "hp"),
        ("tax_name", "VAT"),
        ("tax_number", "12 345 678 901"),
        ("tax_rate", Decimal("0.08875")),
        ("tax_rate", Decimal("0")),
        ("labour_rate", Decimal("132.50")),
        ("payment_instructions", "Due on collection"),
        ("invoice_prefix", "Nº 27/"),
        ("invoice_prefix", ""),
        ("next_invoice_no", 1042),
    ],
)
def test_admin_updates_field_on_free_plan(admin_client, field_name, value):
    shop = commit_shop_update(admin_client, **{field_name: value})

    assert getattr(shop, field_name) == value


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": None},
        {"phone": "5550 0142"},
        {"email": "service"},
        {"country": "ZZ"},
        {"currency": "ABC"},
        {"time_zone": "Mars/Olympus"},
        {"tax_rate": "1.01"},
        {"tax_rate": "-0.1"},
        {"labour_rate": "-1"},
        {"brand_color": "yellow"},
        {"invoice_prefix": "<b>"},
        {"invoice_prefix": "A" * 13},
        {"next_invoice_no": 0},
        {"reminder_hours": 0},
    ],
    ids=str,
)
def test_invalid_value_is_refused(admin_client, fields):
    assert get_update_error_code(admin_client, **fields) == "invalid_request"


@pytest.mark.parametrize(
    "fields",
    [{"plan": "pro"}, {"currency_digits": 0}, {"catalogue_url": "https://a.invalid"}],
    ids=str,
)
def test_server_owned_field_is_refused(admin_client, fields):
    assert get_update_error_code(admin_client, **fields) == "invalid_request"


def test_optional_field_can_be_cleared(admin_client):
    commit_shop_update(admin_client, address="2 Quay Street")

    assert commit_shop_update(admin_client, address=None).address is None


def test_currency_sets_its_minor_unit(admin_client):
    assert commit_shop_update(admin_client, currency="JPY").currency_digits == 0


def test_earlier_edit_loses_only_conflicting_field(admin_client):
    commit_shop_update(admin_client, name="Later")
    earlier_time = START_TIME - timedelta(minutes=1)

    shop = commit_shop_update(
        admin_client, updated_at=earlier_time, name="Earlier", tax_name="VAT"
    )

    assert (shop.name, shop.tax_name) == ("Later", "VAT")


def test_only_admin_updates_shop(front_desk_client, mechanic_client):
    set_shop_fields(front_desk_client, plan=Plan.PRO)

    assert get_update_error_code(front_desk_client, name="Mine") == "forbidden"
    assert get_update_error_code(mechanic_client, name="Mine") == "forbidden"


def test_another_shop_cannot_be_updated(admin_client, other_shop_client):
    mutation = build_mutation("shop.update", admin_client.shop_id, name="Mine")

    response = push_mutations(other_shop_client, [mutation])

    assert get_error_codes(response) == ["not_found"]


def test_brand_color_reaches_another_member(admin_client, mechanic_client):
    set_shop_fields(admin_client, plan=Plan.PRO)

    commit_shop_update(admin_client, brand_color="#FACC15")

    assert pull_record(mechanic_client, admin_client.shop_id).brand_color == "#FACC15"


@pytest.mark.parametrize(
    "fields",
    [{"brand_color": "#FACC15"}, {"logo_key": "logo.png"}, {"sms_addon": True}],
    ids=str,
)
def test_free_shop_cannot_set_pro_field(admin_client, fields):
    assert get_update_error_code(admin_client, **fields) == "pro_plan_required"


def test_free_shop_can_clear_pro_fields(admin_client):
    assert get_update_error_code(admin_client, logo_key=None, sms_addon=False) is None
