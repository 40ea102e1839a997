import pytest

from tests.support.builders.customers import build_create_customer
from tests.support.builders.mutations import build_mutation
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def test_front_desk_creates_customer(front_desk_client):
    customer = commit_mutation(front_desk_client, build_create_customer(name=" Zoë "))

    assert customer.name == "Zoë"


def test_front_desk_updates_customer(front_desk_client, customer):
    mutation = build_mutation("customer.update", customer.id, phone="+61491570156")

    assert commit_mutation(front_desk_client, mutation).phone == "+61491570156"


def test_mechanic_cannot_write_customers(mechanic_client, customer):
    mutations = [
        build_create_customer(),
        build_mutation("customer.update", customer.id, name="Sam"),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["forbidden", "forbidden"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": None},
        {"name": "a\x00b"},
        pytest.param({"name": "a" * 201}, id="long name"),
        {"phone": "0491 570 156"},
        {"email": "priya"},
    ],
    ids=str,
)
def test_customer_rejects_invalid_field(admin_client, fields):
    response = push_mutations(admin_client, [build_create_customer(**fields)])

    assert get_error_codes(response) == ["invalid_request"]
